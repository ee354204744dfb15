import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import { SWIPE_TYPES } from '../../theme/actionStyles';
import type { Card } from '../../types/deck';
import { describeCard, getSwipeLabel } from './cardText';
import type { CardInput } from './useCardGesture';

/** Presents `card` as one button with a custom action for each gesture. */
export const useCardAccessibility = (
  card: Card,
  { isEnabled, onSwipe, onTap, onLongPress }: CardInput,
): ViewProps => {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const actions: { name: string; label?: string; perform: () => void }[] = [
    { name: 'activate', perform: onTap },
    ...SWIPE_TYPES.map(type => ({
      name: type,
      label: getSwipeLabel(card.mode, type, t),
      perform: () => onSwipe(type),
    })),
  ];
  if (card.mode === 'bulk') {
    actions.push({
      name: 'longpress',
      label: t('swipe.card.moreLabel'),
      perform: onLongPress,
    });
  }
  const enabledActions = isEnabled ? actions : [];
  return {
    accessible: true,
    accessibilityRole: 'button',
    accessibilityLabel: describeCard(card, clock.now(), t),
    accessibilityHint: t('swipe.card.hint'),
    'aria-disabled': !isEnabled,
    accessibilityActions: enabledActions.map(({ name, label }) => ({
      name,
      label,
    })),
    onAccessibilityAction: ({ nativeEvent }) =>
      enabledActions
        .find(({ name }) => name === nativeEvent.actionName)
        ?.perform(),
  };
};
