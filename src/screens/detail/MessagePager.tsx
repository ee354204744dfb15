import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '../../components/ui/BodyText';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Touchable } from '../../components/ui/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme/tokens';

interface MessagePagerProps {
  index: number;
  messageCount: number;
  isSingleMessage: boolean;
  onIndexChange: (index: number) => void;
  onSingleMessageChange: (isSingleMessage: boolean) => void;
}

export const MessagePager = ({
  index,
  messageCount,
  isSingleMessage,
  onIndexChange,
  onSingleMessageChange,
}: MessagePagerProps): ReactElement => {
  const { t } = useTranslation();
  const positionLabel = t('detail.pager.position', {
    position: index + 1,
    total: messageCount,
  });
  useAnnouncement(positionLabel);
  return (
    <View style={styles.row}>
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          color={colors.primary}
          accessibilityLabel={t('detail.pager.previous')}
          isDisabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
        <BodyText isBold size={13} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {positionLabel}
        </BodyText>
        <IconButton
          icon="chevron-right"
          color={colors.primary}
          accessibilityLabel={t('detail.pager.next')}
          isDisabled={index === messageCount - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      </View>
      <Touchable
        accessibilityRole="checkbox"
        aria-checked={isSingleMessage}
        onPress={() => onSingleMessageChange(!isSingleMessage)}
        style={styles.checkbox}
      >
        <Icon
          name={isSingleMessage ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isSingleMessage ? colors.points : colors.primary}
        />
        <BodyText
          isBold
          size={13}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.checkboxLabel}
        >
          {t('detail.pager.onlyThisEmail')}
        </BodyText>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.panel,
    backgroundColor: colors.surfaceElevated,
  },
  checkbox: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  checkboxLabel: { flexShrink: 1 },
});
