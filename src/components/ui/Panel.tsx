import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { BORDER_WIDTH, colors, radii, spacing } from '../../theme/tokens';

interface PanelProps extends ViewProps {
  borderColor?: string;
  isElevated?: boolean;
}

export const Panel = ({
  borderColor = colors.border,
  isElevated = false,
  style,
  ...viewProps
}: PanelProps): ReactElement => (
  <View
    style={[
      styles.panel,
      isElevated && styles.elevated,
      { borderColor },
      style,
    ]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  panel: {
    padding: spacing.md,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  elevated: { backgroundColor: colors.surfaceElevated },
});
