import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SwipeButtons } from '../../components/cards/SwipeButtons';
import { UndoCard } from '../../components/cards/UndoCard';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { spacing } from '../../theme/tokens';
import type { SwipeType } from '../../types/action';
import type { Card } from '../../types/deck';
import { MessagePager } from './MessagePager';
import { MessagePane } from './MessagePane';
import { SwipeCueBar } from './SwipeCueBar';
import { useCardDetail } from './useCardDetail';

interface CardDetailProps {
  card: Card;
}

export const CardDetail = ({ card }: CardDetailProps): ReactElement => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const detail = useCardDetail(card);
  const messageCount = card.messageIds.length;

  const getButtonLabel = (type: SwipeType): string =>
    card.mode === 'bulk' && !detail.isSingleMessage
      ? t(isNarrow ? 'detail.bulkAction.narrow' : 'detail.bulkAction.regular', {
          action: t(`common.bulkAction.${type}`),
          total: messageCount,
        })
      : t(`common.action.${type}`);

  return (
    <View style={styles.content}>
      <View style={styles.message}>
        <MessagePane
          message={detail.message}
          onDismissMissing={detail.dismissMessage}
        />
        {detail.isSingleMessage && (
          <View style={styles.undo}>
            <UndoCard />
          </View>
        )}
      </View>
      {card.mode === 'bulk' && (
        <MessagePager
          index={detail.messageIndex}
          messageCount={messageCount}
          isSingleMessage={detail.isSingleMessage}
          onIndexChange={detail.setMessageIndex}
          onSingleMessageChange={detail.setIsSingleMessage}
        />
      )}
      <SwipeCueBar
        isDisabled={!detail.canSubmit}
        onSwipe={detail.submitSwipe}
      />
      <SwipeButtons
        getLabel={getButtonLabel}
        isDisabled={!detail.canSubmit}
        onPress={detail.submitSwipe}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  message: { flex: 1 },
  undo: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
