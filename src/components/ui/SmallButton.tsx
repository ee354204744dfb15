import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/actionStyles';
import {
  BORDER_WIDTH,
  colors,
  COMPACT_FONT_SCALE,
  radii,
  spacing,
} from '../../theme/tokens';
import { BodyText } from './BodyText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SmallButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'outline' | 'text';
  color?: string;
  borderColor?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export const SmallButton = ({
  label,
  onPress,
  variant = 'outline',
  color = colors.primary,
  borderColor = color,
  icon,
  trailingIcon,
  isDisabled = false,
  accessibilityLabel = label,
}: SmallButtonProps): ReactElement => (
  <Touchable
    accessibilityLabel={accessibilityLabel}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={[styles.target, isDisabled && styles.disabled]}
  >
    <View
      style={[
        styles.content,
        variant === 'outline' && [styles.outline, { borderColor }],
      ]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <BodyText
        isBold
        size={13}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </BodyText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  outline: {
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
