import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { PixelText } from './PixelText';

export const HEADER_HEIGHT = 56;

interface ScreenHeaderProps {
  title: string;
  /** Adds a back button and centres the title. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export const ScreenHeader = ({
  title,
  onBack,
  trailing,
}: ScreenHeaderProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          accessibilityLabel={t('common.back')}
          onPress={onBack}
        />
      )}
      <PixelText
        accessibilityRole="header"
        size={16}
        shadowColor={colors.border}
        align={onBack && 'center'}
        style={styles.title}
      >
        {title}
      </PixelText>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  headerWithBack: { paddingHorizontal: spacing.sm },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end' },
});
