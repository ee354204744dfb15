import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, spacing } from '../../theme/tokens';
import { BodyText } from './BodyText';
import { PixelText } from './PixelText';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

export const SectionHeader = ({
  title,
  detail,
  style,
}: SectionHeaderProps): ReactElement => (
  <View style={[styles.header, style]}>
    <PixelText
      accessibilityRole="header"
      size={10}
      color={colors.primary}
      style={styles.title}
    >
      {title}
    </PixelText>
    {detail !== undefined && (
      <BodyText size={13} color={colors.textLowEmphasis}>
        {detail}
      </BodyText>
    )}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
});
