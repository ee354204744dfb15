import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BodyText } from '../../components/ui/BodyText';
import { Icon } from '../../components/ui/Icon';
import { Panel } from '../../components/ui/Panel';
import { SmallButton } from '../../components/ui/SmallButton';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { colors, COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';

interface RemoteContentBarProps {
  onShow: () => void;
}

export const RemoteContentBar = ({
  onShow,
}: RemoteContentBarProps): ReactElement => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <Panel style={styles.bar}>
      <Icon name="eye-off-outline" size={18} color={colors.keep} />
      <BodyText
        size={isNarrow ? 12 : 13}
        color={colors.textMediumEmphasis}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {t('detail.remoteContent.message')}
      </BodyText>
      <SmallButton
        variant="text"
        label={t('detail.remoteContent.show')}
        accessibilityLabel={t('detail.remoteContent.showLabel')}
        onPress={onShow}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 0,
    paddingRight: spacing.sm,
  },
  message: { flex: 1 },
});
