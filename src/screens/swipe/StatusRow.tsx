import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BodyText, MaxFontScaleContext } from '../../components/ui/BodyText';
import { Icon } from '../../components/ui/Icon';
import { PixelText } from '../../components/ui/PixelText';
import { Touchable } from '../../components/ui/Touchable';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useMaxRowFontScale } from '../../hooks/useMaxRowFontScale';
import {
  selectIsQueueArchivedEarly,
  selectQueueProgress,
  type Progress,
} from '../../store/selectors/actionSelectors';
import { selectDeck } from '../../store/selectors/deckSelectors';
import {
  selectDeckActivity,
  type DeckActivity,
} from '../../store/selectors/swipeSelectors';
import { colors, spacing } from '../../theme/tokens';
import type { Deck } from '../../types/deck';

const describeActivity = (
  activity: DeckActivity,
  deck: Deck,
  queue: Progress,
  t: TFunction,
): string => {
  switch (activity) {
    case 'paused':
    case 'waitingForQuota':
      return t(`swipe.status.${activity}`);
    case 'moving':
      return t('swipe.status.moving', {
        done: queue.processedCount,
        total: queue.messageCount,
      });
    case 'scanning':
      return deck.attributedCount < deck.listedCount
        ? t('swipe.status.scanning', {
            done: deck.attributedCount,
            total: deck.listedCount,
          })
        : t('swipe.status.starting');
    case 'idle':
      return deck.inboxTotal === null
        ? ''
        : t('swipe.status.inboxTotal', { count: deck.inboxTotal });
  }
};

interface StatusRowProps {
  onOpenQueue: () => void;
}

export const StatusRow = ({
  onOpenQueue,
}: StatusRowProps): ReactElement | null => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const maxFontScale = useMaxRowFontScale();
  const deck = useAppSelector(selectDeck);
  const activity = useAppSelector(selectDeckActivity);
  const queue = useAppSelector(selectQueueProgress);
  const isArchivedEarly = useAppSelector(selectIsQueueArchivedEarly);
  if (!deck) {
    return null;
  }

  const count =
    deck.mode === 'bulk' ? deck.bulkSenderCount : deck.soloMessageCount;
  const isMoving = activity === 'moving';
  const status =
    isMoving && isArchivedEarly
      ? t('swipe.status.checking', { count: queue.messageCount })
      : describeActivity(activity, deck, queue, t);
  const mode = t(`common.mode.${deck.mode}`);
  const cardsLeft = t(`swipe.status.left.${deck.mode}`, { count });
  return (
    <MaxFontScaleContext value={maxFontScale}>
      <Touchable
        accessibilityLabel={t('swipe.status.progressLabel', {
          status,
          mode,
          cardsLeft,
        })}
        onPress={onOpenQueue}
        style={styles.row}
      >
        <PixelText size={10} color={colors.primary}>
          {mode}
        </PixelText>
        {count > 0 && (
          <BodyText size={13} color={colors.textMediumEmphasis}>
            {isNarrow ? t('swipe.status.leftShort', { count }) : cardsLeft}
          </BodyText>
        )}
        <BodyText
          size={13}
          color={isMoving ? colors.archive : colors.textLowEmphasis}
          align="right"
          numberOfLines={1}
          style={styles.status}
        >
          {status}
        </BodyText>
        {isMoving && (
          <Icon name="chevron-right" size={16} color={colors.archive} />
        )}
      </Touchable>
    </MaxFontScaleContext>
  );
};

const styles = StyleSheet.create({
  // The touch target overlaps the score bar, so the row takes less height.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
    paddingTop: spacing.sm,
  },
  status: { flex: 1 },
});
