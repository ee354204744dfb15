import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  getDragState,
  getReleasedSwipe,
} from '../../components/cards/swipeThreshold';
import { BodyText } from '../../components/ui/BodyText';
import { Icon } from '../../components/ui/Icon';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useGestureCue } from '../../hooks/useGestureCue';
import { selectConnectionProblem } from '../../store/selectors/statusSelectors';
import { SWIPE_TYPES } from '../../theme/actionStyles';
import {
  colors,
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../theme/tokens';
import type { SwipeType } from '../../types/action';
import { SwipeCueLabel, type DragState } from './SwipeCueLabel';

const IDLE_DRAG_STATE: DragState = { type: null, progress: 0 };

const HAND_DISTANCE = 5;

interface SwipeCueBarProps {
  isDisabled: boolean;
  onSwipe: (type: SwipeType) => void;
}

/** Only this bar takes the gesture, so scrolling the body never acts on mail. */
export const SwipeCueBar = ({
  isDisabled,
  onSwipe,
}: SwipeCueBarProps): ReactElement => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const problem = useAppSelector(selectConnectionProblem);
  const dragState = useSharedValue(IDLE_DRAG_STATE);
  const cueFrame = useGestureCue();

  const handDistance = isDisabled ? 0 : HAND_DISTANCE;
  const handStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: cueFrame.get().x * handDistance },
      { translateY: cueFrame.get().y * handDistance },
    ],
  }));

  const pan = Gesture.Pan()
    .withTestId('pan:cue-bar')
    .enabled(!isDisabled)
    .onUpdate(event => dragState.set(getDragState(event, width)))
    .onEnd((event, isSuccessful) => {
      const type = getReleasedSwipe(event, width);
      if (isSuccessful && type) {
        scheduleOnRN(onSwipe, type);
      }
    })
    .onFinalize(() => dragState.set(IDLE_DRAG_STATE));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={styles.bar}>
        <Animated.View style={handStyle}>
          <Icon
            name={problem ? 'pause-circle-outline' : 'gesture-swipe'}
            color={problem ? colors.warning : colors.primary}
          />
        </Animated.View>
        <BodyText
          size={13}
          color={problem ? colors.warning : colors.textLowEmphasis}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.hint}
        >
          {t(`detail.cue.${problem ?? 'ready'}`)}
        </BodyText>
        {SWIPE_TYPES.map(type => (
          <SwipeCueLabel key={type} type={type} dragState={dragState} />
        ))}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hint: { flexShrink: 1 },
});
