import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTimeout } from '../../hooks/useTimeout';
import { SWIPE_TYPES } from '../../theme/actionStyles';
import { BORDER_WIDTH, spacing } from '../../theme/tokens';
import type { SwipeType } from '../../types/action';
import type { Card } from '../../types/deck';
import { SmallButton } from '../ui/SmallButton';
import { BulkCard } from './BulkCard';
import type { CardLayout } from './cardLayout';
import { SoloCard } from './SoloCard';
import { SwipeStamp } from './SwipeStamp';
import { useCardAccessibility } from './useCardAccessibility';
import { useCardGesture } from './useCardGesture';
import { EXIT_DURATION_MS, useCardMotion } from './useCardMotion';
import type { DeckEntry } from './useDeckEntries';

const MAX_TILT_DEGREES = 10;
const NEXT_CARD_SCALE = 0.94;

export interface CardHandlers {
  /** Resolves to false if the action was refused. */
  onSwipe: (card: Card, type: SwipeType) => Promise<boolean>;
  onOpenDetail: (card: Card) => void;
  onOpenSheet: (card: Card) => void;
}

interface SwipeableCardProps extends CardHandlers {
  entry: DeckEntry;
  layout: CardLayout;
  /** Shared by the deck: the top card writes it and the next card reads it. */
  dragProgress: SharedValue<number>;
  isDisabled: boolean;
  onExited: () => void;
}

export const SwipeableCard = ({
  entry: { id, card, position, swipeType },
  layout,
  dragProgress,
  isDisabled,
  onSwipe,
  onOpenDetail,
  onOpenSheet,
  onExited,
}: SwipeableCardProps): ReactElement => {
  const { t } = useTranslation();
  const isTop = position === 'top';
  const exitType = position === 'exiting' ? swipeType : null;
  const motion = useCardMotion(layout.width, isTop ? swipeType : null);
  const { translationX, translationY, opacity, animateExit, animateReturn } =
    motion;

  useEffect(
    () => (exitType ? animateExit(exitType) : animateReturn()),
    [animateExit, animateReturn, exitType],
  );
  useTimeout(onExited, exitType ? EXIT_DURATION_MS : null);

  const input = {
    isEnabled: isTop && !isDisabled,
    onSwipe: async (type: SwipeType): Promise<void> => {
      if (!(await onSwipe(card, type))) {
        animateReturn();
      }
    },
    onTap: () => onOpenDetail(card),
    onLongPress: () => onOpenSheet(card),
  };
  const accessibilityProps = useCardAccessibility(card, input);
  const gesture = useCardGesture({
    ...input,
    cardId: id,
    cardWidth: layout.width,
    motion,
    dragProgress,
    hasLongPress: card.mode === 'bulk',
  });

  const isMotionReduced = useReducedMotion();
  const minScale = isMotionReduced ? 1 : NEXT_CARD_SCALE;
  const maxTiltDegrees = isMotionReduced ? 0 : MAX_TILT_DEGREES;
  const promotion = useDerivedValue(() =>
    withTiming(position === 'next' ? 0 : 1, { duration: EXIT_DURATION_MS }),
  );
  const motionStyle = useAnimatedStyle(() => {
    const growth = Math.max(promotion.get(), dragProgress.get());
    const tilt = interpolate(
      translationX.get() / layout.width,
      [-0.6, 0.6],
      [-maxTiltDegrees, maxTiltDegrees],
      'clamp',
    );
    return {
      opacity: opacity.get(),
      transform: [
        { translateX: translationX.get() },
        { translateY: translationY.get() },
        { rotate: `${tilt}deg` },
        { scale: interpolate(growth, [0, 1], [minScale, 1]) },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden={!isTop}
      style={[StyleSheet.absoluteFill, !isTop && styles.inert, motionStyle]}
    >
      <GestureDetector gesture={gesture}>
        <View
          testID={`card:${id}`}
          collapsable={false}
          style={styles.face}
          {...accessibilityProps}
        >
          {card.mode === 'bulk' ? (
            <BulkCard group={card} layout={layout} />
          ) : (
            <SoloCard card={card} layout={layout} />
          )}
        </View>
      </GestureDetector>
      <View style={[styles.cornerButton, { right: layout.padding }]}>
        {card.mode === 'bulk' ? (
          <SmallButton
            variant="text"
            label={t('swipe.card.more')}
            accessibilityLabel={t('swipe.card.moreLabel')}
            trailingIcon="dots-vertical"
            isDisabled={isDisabled}
            onPress={input.onLongPress}
          />
        ) : (
          <SmallButton
            variant="text"
            label={t('swipe.card.read')}
            trailingIcon="chevron-right"
            isDisabled={isDisabled}
            onPress={input.onTap}
          />
        )}
      </View>
      {SWIPE_TYPES.map(type => (
        <SwipeStamp key={type} type={type} drag={motion.drag} />
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  face: { flex: 1 },
  cornerButton: { position: 'absolute', bottom: BORDER_WIDTH + spacing.xs },
});
