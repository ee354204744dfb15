import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '../../components/ui/BodyText';
import { Icon } from '../../components/ui/Icon';
import { PixelText } from '../../components/ui/PixelText';
import { RaisedPressable } from '../../components/ui/RaisedPressable';
import { SenderSprite } from '../../components/ui/SenderSprite';
import { colors, spacing } from '../../theme/tokens';
import type { Mode } from '../../types/deck';

/** Each seed selects one sprite. */
const ILLUSTRATIONS: Record<Mode, { seeds: string[]; scale: number }> = {
  bulk: { seeds: ['deals', 'digest', 'alerts', 'offers'], scale: 3 },
  solo: { seeds: ['note'], scale: 5 },
};

interface ModeCardProps {
  mode: Mode;
  description: string;
  countLabel: string;
  isSelected: boolean;
  onSelect: (mode: Mode) => void;
}

export const ModeCard = ({
  mode,
  description,
  countLabel,
  isSelected,
  onSelect,
}: ModeCardProps): ReactElement => {
  const { t } = useTranslation();
  const { seeds, scale } = ILLUSTRATIONS[mode];
  return (
    <RaisedPressable
      accessibilityRole="radio"
      aria-checked={isSelected}
      accessibilityLabel={t(`common.mode.${mode}`)}
      accessibilityHint={`${description}. ${countLabel}`}
      color={isSelected ? colors.points : colors.border}
      fillColor={isSelected ? colors.surfaceElevated : colors.surface}
      contentStyle={styles.card}
      onPress={() => onSelect(mode)}
    >
      <View style={styles.illustration}>
        {seeds.map(seed => (
          <SenderSprite key={seed} address={seed} scale={scale} />
        ))}
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <PixelText size={16} color={isSelected ? colors.points : colors.text}>
            {t(`common.mode.${mode}`)}
          </PixelText>
          {isSelected && (
            <Icon name="check-bold" size={18} color={colors.points} />
          )}
        </View>
        <BodyText size={13} color={colors.textMediumEmphasis}>
          {description}
        </BodyText>
        <BodyText size={12} isBold>
          {countLabel}
        </BodyText>
      </View>
    </RaisedPressable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  illustration: {
    width: 70,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  text: { flex: 1, gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
