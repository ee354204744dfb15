import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, spacing } from '../../theme/tokens';

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
}

export const PageIndicator = ({
  pageIndex,
  pageCount,
}: PageIndicatorProps): ReactElement => {
  const { t } = useTranslation();
  const label = t('onboarding.step', {
    step: pageIndex + 1,
    stepCount: pageCount,
  });
  useAnnouncement(label);
  return (
    <View accessible accessibilityLabel={label} style={styles.row}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.currentDot]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, backgroundColor: colors.border },
  currentDot: { width: 24, backgroundColor: colors.points },
});
