import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorFilter } from '../../hooks/useColorFilter';
import type { IconName } from '../../theme/actionStyles';
import { applyOpacity } from '../../theme/colorUtils';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme/tokens';
import { BodyText } from './BodyText';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  color?: string;
  maxLineCount?: number;
}

export const Chip = ({
  label,
  icon,
  trailingIcon,
  color = colors.textMediumEmphasis,
  maxLineCount = 1,
}: ChipProps): ReactElement => {
  const filterColor = useColorFilter();
  const backgroundColor = applyOpacity(filterColor(color), 0.13);
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <BodyText
        isBold
        size={12}
        color={color}
        numberOfLines={maxLineCount}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </BodyText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: 28,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
