import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardDeck } from '../../components/cards/CardDeck';
import { getSwipeLabel } from '../../components/cards/cardText';
import { SwipeButtons } from '../../components/cards/SwipeButtons';
import { UNDO_CARD_HEIGHT, UndoCard } from '../../components/cards/UndoCard';
import { GameOverlays } from '../../components/game/GameOverlays';
import { ScoreBar } from '../../components/game/ScoreBar';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsCompact } from '../../hooks/useIsCompact';
import { selectShouldOfferEarlyArchive } from '../../store/selectors/actionSelectors';
import { selectIsLevelUpVisible } from '../../store/selectors/gameSelectors';
import {
  selectDeckMode,
  selectDeckPhase,
} from '../../store/selectors/swipeSelectors';
import { spacing } from '../../theme/tokens';
import { rescanInbox } from '../../usecases/rescanInbox';
import { EarlyArchiveOffer } from '../queue/EarlyArchiveOffer';
import { QueueSheet } from '../queue/QueueSheet';
import { UnsubscribeFollowUp } from '../unsubscribe/UnsubscribeFollowUp';
import { AppBar } from './AppBar';
import { DeckHint } from './DeckHint';
import { DeckPlaceholder } from './DeckPlaceholder';
import { PointsToast } from './PointsToast';
import { ProblemBanner } from './ProblemBanner';
import { SenderSheet } from './sheet/SenderSheet';
import { StatusRow } from './StatusRow';
import { useSwipeDeck } from './useSwipeDeck';

export const SwipeScreen = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  const mode = useAppSelector(selectDeckMode);
  const phase = useAppSelector(selectDeckPhase);
  const isLevelUpVisible = useAppSelector(selectIsLevelUpVisible);
  const hasEarlyArchiveOffer = useAppSelector(selectShouldOfferEarlyArchive);
  const isUndoCardInModal = isLevelUpVisible || hasEarlyArchiveOffer;
  const [isQueueOpen, setIsQueueOpen] = useState(false);
  const { cards, isDisabled, cardHandlers, sheetGroup, closeSheet } =
    useSwipeDeck();
  const [topCard] = cards;

  return (
    <View style={styles.fill}>
      <Screen hasStars hasGrid>
        <AppBar />
        <View style={[styles.content, isCompact && styles.compactContent]}>
          <ProblemBanner fallback={<ScoreBar />} />
          {phase !== 'inboxZero' && (
            <StatusRow onOpenQueue={() => setIsQueueOpen(true)} />
          )}
          <CardDeck
            cards={cards}
            isDisabled={isDisabled}
            placeholder={<DeckPlaceholder phase={phase} />}
            {...cardHandlers}
          />
          <View style={[styles.undoRow, isCompact && styles.compactUndoRow]}>
            {!isUndoCardInModal && (
              <UndoCard
                fallback={
                  <DeckHint topCard={isDisabled ? undefined : topCard} />
                }
              />
            )}
          </View>
          {phase === 'inboxZero' ? (
            <Button
              icon="radar"
              label={t('swipe.rescan')}
              onPress={() => dispatch(rescanInbox())}
            />
          ) : (
            <SwipeButtons
              getLabel={type => getSwipeLabel(mode, type, t)}
              isDisabled={isDisabled || !topCard}
              onPress={type => topCard && cardHandlers.onSwipe(topCard, type)}
            />
          )}
          <PointsToast />
        </View>
      </Screen>
      {sheetGroup && <SenderSheet group={sheetGroup} onClose={closeSheet} />}
      <QueueSheet isOpen={isQueueOpen} onClose={() => setIsQueueOpen(false)} />
      {hasEarlyArchiveOffer && !isLevelUpVisible && <EarlyArchiveOffer />}
      <UnsubscribeFollowUp />
      <GameOverlays />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flex: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  compactContent: { paddingBottom: spacing.xs },
  undoRow: {
    height: UNDO_CARD_HEIGHT,
    justifyContent: 'center',
    marginTop: spacing.xl,
    marginBottom: spacing.md,
  },
  compactUndoRow: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
