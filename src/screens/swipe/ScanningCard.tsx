import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardFrame } from '../../components/cards/CardFrame';
import { BodyText } from '../../components/ui/BodyText';
import { Button } from '../../components/ui/Button';
import { Skeleton } from '../../components/ui/Skeleton';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTimeout } from '../../hooks/useTimeout';
import { colors, COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import type { Mode } from '../../types/deck';
import { chooseMode } from '../../usecases/chooseMode';

const MODE_OFFER_DELAY_MS = 3000;
const SUBJECT_WIDTHS = ['92%', '76%', '84%'] as const;

interface ScanningCardProps {
  mode: Mode;
}

/** A skeleton card, which offers the other mode after `MODE_OFFER_DELAY_MS`. */
export const ScanningCard = ({ mode }: ScanningCardProps): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  const [isOfferVisible, setIsOfferVisible] = useState(false);
  const otherMode = mode === 'bulk' ? 'solo' : 'bulk';
  useTimeout(() => setIsOfferVisible(true), MODE_OFFER_DELAY_MS);

  return (
    <CardFrame padding={spacing.lg} borderColor={colors.border}>
      <View
        accessible
        accessibilityRole="progressbar"
        accessibilityLabel={t('swipe.scanning.label')}
        style={styles.skeleton}
      >
        <Skeleton height="auto" style={styles.hero} />
        <Skeleton width="58%" height={22} />
        {!(isCompact && isOfferVisible) && (
          <View style={styles.chips}>
            <Skeleton width="44%" height={28} />
            <Skeleton width="36%" height={28} />
          </View>
        )}
        {!isCompact &&
          !isOfferVisible &&
          SUBJECT_WIDTHS.map(width => (
            <Skeleton key={width} width={width} height={20} />
          ))}
      </View>
      {isOfferVisible && (
        <View style={styles.offer}>
          <BodyText
            size={isCompact ? 13 : 15}
            color={colors.textMediumEmphasis}
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t(`swipe.scanning.offer.${mode}`)}
          </BodyText>
          <Button
            icon="swap-horizontal"
            label={t('swipe.scanning.switchMode', {
              mode: t(`common.mode.${otherMode}`),
            })}
            onPress={() => dispatch(chooseMode(otherMode))}
          />
        </View>
      )}
    </CardFrame>
  );
};

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    gap: spacing.md,
    marginBottom: spacing.lg,
    overflow: 'hidden',
  },
  hero: { flex: 1 },
  chips: { flexDirection: 'row', gap: spacing.sm },
  offer: { gap: spacing.sm, marginBottom: spacing.md },
});
