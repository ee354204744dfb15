import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/actionStyles';
import { colors, spacing } from '../../theme/tokens';
import { BodyText } from './BodyText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps {
  icon: IconName;
  iconColor?: string;
  title: string;
  subtitle?: string;
  /** Defaults to a chevron when the row has `onPress`; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to `title`; `subtitle` is read as the hint. */
  accessibilityLabel?: string;
  isSelected?: boolean;
  isExpanded?: boolean;
}

export const ListRow = ({
  icon,
  iconColor,
  title,
  subtitle,
  onPress,
  trailing = onPress && (
    <Icon name="chevron-right" color={colors.textLowEmphasis} />
  ),
  accessibilityLabel = title,
  isSelected,
  isExpanded,
}: ListRowProps): ReactElement => {
  const content = (
    <>
      <IconTile icon={icon} color={iconColor} />
      <View style={styles.text}>
        <BodyText isBold>{title}</BodyText>
        {subtitle !== undefined && (
          <BodyText size={13} color={colors.textLowEmphasis}>
            {subtitle}
          </BodyText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={subtitle}
      aria-selected={isSelected}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
