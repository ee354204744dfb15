import { memo, type ReactElement } from 'react';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import sprites from '../../assets/sprites.json';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { Sprite } from './Sprite';

const HOP_PERIOD_MS = 1100;
const HOP_KEYFRAMES = [0, 0.1, 0.2, 0.3, 0.4, 0.48, 0.56, 1];
const HOP_HEIGHTS_IN_PIXELS = [0, 1.8, 2.4, 1.8, 0, 0.6, 0, 0];

const { body, headgearByLevel, palette } = sprites.mascot;
const ROWS_BY_LEVEL = Object.values(headgearByLevel).map(headgear => [
  ...headgear,
  ...body,
]);

interface MascotProps {
  /** From 1 to 6; selects the headgear. */
  level?: number;
  /** The sprite is 20 by 18 pixels. */
  scale: number;
  isHopping?: boolean;
}

export const Mascot = memo(
  ({ level = 1, scale, isHopping = false }: MascotProps): ReactElement => {
    const progress = useLoopProgress(HOP_PERIOD_MS, isHopping);
    const hopStyle = useAnimatedStyle(() => ({
      transform: [
        {
          translateY:
            -scale *
            interpolate(progress.get(), HOP_KEYFRAMES, HOP_HEIGHTS_IN_PIXELS),
        },
      ],
    }));
    return (
      <Animated.View style={hopStyle}>
        <Sprite
          rows={ROWS_BY_LEVEL[level - 1] ?? body}
          palette={palette}
          scale={scale}
        />
      </Animated.View>
    );
  },
);
