import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GreyscaleContext } from '../../hooks/useColorFilter';
import type { IconName } from '../../theme/actionStyles';
import { colors, spacing } from '../../theme/tokens';
import { BodyText } from './BodyText';
import { Icon } from './Icon';
import { RaisedPressable } from './RaisedPressable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outline';
  color?: string;
  icon?: IconName;
  isDisabled?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** The optional button of a banner, a toast or an empty state. */
export type ButtonAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;

export const Button = ({
  label,
  onPress,
  variant = 'filled',
  color = variant === 'filled' ? colors.points : colors.primary,
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement => {
  const isFilled = variant === 'filled';
  const labelColor = isFilled ? colors.onAccent : color;
  return (
    <GreyscaleContext value={isDisabled}>
      <RaisedPressable
        accessibilityLabel={accessibilityLabel}
        aria-busy={isBusy}
        disabled={isDisabled || isBusy}
        onPress={() => onPress()}
        color={color}
        fillColor={isFilled ? color : colors.surface}
        style={[isDisabled && styles.disabled, style]}
        contentStyle={styles.content}
      >
        {isBusy && <ActivityIndicator aria-hidden color={labelColor} />}
        {!isBusy && icon && <Icon name={icon} color={labelColor} />}
        <BodyText
          isBold
          size={16}
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </BodyText>
      </RaisedPressable>
    </GreyscaleContext>
  );
};

const styles = StyleSheet.create({
  content: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.6 },
});
