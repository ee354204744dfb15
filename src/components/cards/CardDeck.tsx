import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { GreyscaleContext } from '../../hooks/useColorFilter';
import { spacing } from '../../theme/tokens';
import type { Card } from '../../types/deck';
import { MaxFontScaleContext } from '../ui/BodyText';
import { calculateCardLayout } from './cardLayout';
import { StackEdges } from './StackEdges';
import { SwipeableCard, type CardHandlers } from './SwipeableCard';
import { useDeckEntries } from './useDeckEntries';

/** The deck's share of the window's height, until it has been measured. */
const ESTIMATED_HEIGHT_RATIO = 0.47;

interface CardDeckProps extends CardHandlers {
  cards: Card[];
  isDisabled: boolean;
  /** Shown while `cards` is empty, beneath the last card as it leaves. */
  placeholder: ReactNode;
}

export const CardDeck = ({
  cards,
  isDisabled,
  placeholder,
  ...handlers
}: CardDeckProps): ReactElement => {
  const { width, height, fontScale } = useWindowDimensions();
  const [size, setSize] = useState({
    width: width - 2 * spacing.lg,
    height: height * ESTIMATED_HEIGHT_RATIO,
  });
  const layout = useMemo(
    () => calculateCardLayout(size.width, size.height, fontScale),
    [fontScale, size.height, size.width],
  );
  const dragProgress = useSharedValue(0);
  const { entries, removeExitedCard } = useDeckEntries(cards);

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    // An inactive screen can be laid out with no size.
    if (nativeEvent.layout.width > 0) {
      setSize(nativeEvent.layout);
    }
  };

  return (
    <View onLayout={handleLayout} style={styles.deck}>
      <MaxFontScaleContext value={layout.fontScale}>
        {cards.length === 0 && placeholder}
        <GreyscaleContext value={isDisabled}>
          <StackEdges cardCount={cards.length} />
          {entries.map(entry => (
            <SwipeableCard
              key={entry.id}
              entry={entry}
              layout={layout}
              dragProgress={dragProgress}
              isDisabled={isDisabled}
              onExited={() => removeExitedCard(entry.id)}
              {...handlers}
            />
          ))}
        </GreyscaleContext>
      </MaxFontScaleContext>
    </View>
  );
};

const styles = StyleSheet.create({
  deck: { flex: 1, zIndex: 1 },
});
