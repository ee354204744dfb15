import { useState } from 'react';
import type { AccessibilityProps } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { CHART_DAY_COUNT } from '../../game/dailyTotals';
import type { ChartLayout } from './chartLayout';

const TODAY_INDEX = CHART_DAY_COUNT - 1;
/** A drag selects bars only once it is horizontal, so the screen can scroll. */
const DRAG_THRESHOLD = 8;

interface BarSelection {
  selectedIndex: number;
  gesture: ComposedGesture;
  accessibilityProps: AccessibilityProps;
}

/** Selects a bar by a tap, a horizontal drag or a screen reader's adjust actions. */
export const useBarSelection = ({
  plotLeft,
  columnWidth,
}: ChartLayout): BarSelection => {
  const [selectedIndex, setSelectedIndex] = useState(TODAY_INDEX);
  const selectBar = (index: number) =>
    setSelectedIndex(clamp(index, 0, TODAY_INDEX));
  const selectTouchedBar = ({ x }: { x: number }) =>
    selectBar(Math.floor((x - plotLeft) / columnWidth));

  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .onStart(selectTouchedBar);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(selectTouchedBar);

  return {
    selectedIndex,
    gesture: Gesture.Race(drag, tap),
    accessibilityProps: {
      accessible: true,
      accessibilityRole: 'adjustable',
      accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
      onAccessibilityAction: ({ nativeEvent }) =>
        selectBar(
          selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
        ),
    },
  };
};
