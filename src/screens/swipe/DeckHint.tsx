import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyText, MaxFontScaleContext } from '../../components/ui/BodyText';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMaxRowFontScale } from '../../hooks/useMaxRowFontScale';
import { selectQueueProgress } from '../../store/selectors/actionSelectors';
import { selectDeck } from '../../store/selectors/deckSelectors';
import { selectDeckActivity } from '../../store/selectors/swipeSelectors';
import { colors } from '../../theme/tokens';
import type { Card } from '../../types/deck';
import { formatDuration } from '../../utils/formatDuration';

const getCardHint = (card: Card, t: TFunction): string =>
  card.mode === 'bulk' && card.unsubscribeMethods.length > 0
    ? t('swipe.hint.unsubscribe')
    : t(`swipe.hint.${card.mode}`);

interface DeckHintProps {
  topCard: Card | undefined;
}

/** Also shows the inbox total while progress replaces it in the status row. */
export const DeckHint = ({ topCard }: DeckHintProps): ReactElement => {
  const { t } = useTranslation();
  const maxFontScale = useMaxRowFontScale();
  const activity = useAppSelector(selectDeckActivity);
  const { remainingMs } = useAppSelector(selectQueueProgress);
  const inboxTotal = useAppSelector(
    state => selectDeck(state)?.inboxTotal ?? null,
  );
  const hint =
    activity === 'moving'
      ? t('swipe.hint.keepOpen', { duration: formatDuration(remainingMs, t) })
      : topCard && getCardHint(topCard, t);
  return (
    <MaxFontScaleContext value={maxFontScale}>
      {activity !== 'idle' && inboxTotal !== null && (
        <BodyText
          isBold
          size={13}
          color={colors.textMediumEmphasis}
          align="center"
        >
          {t('swipe.status.inboxTotal', { count: inboxTotal })}
        </BodyText>
      )}
      {hint !== undefined && (
        <BodyText
          size={13}
          color={colors.textLowEmphasis}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {hint}
        </BodyText>
      )}
    </MaxFontScaleContext>
  );
};
