import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import sprites from '../../assets/sprites.json';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createScatterPoints } from './createScatterPoints';

const BURST_DURATION_MS = 1400;
const ARC_HEIGHT = 70;
const PARTICLES = createScatterPoints(32);
const PARTICLE_COLORS = sprites.sender.colors;
/** Particles end outside this share of the half width, clear of the mascot. */
const INNER_RADIUS_RATIO = 0.52;

interface ParticleProps {
  progress: SharedValue<number>;
  endX: number;
  endY: number;
  index: number;
}

const Particle = ({
  progress,
  endX,
  endY,
  index,
}: ParticleProps): ReactElement => {
  const size = index % 5 < 2 ? 8 : 4;
  const backgroundColor =
    PARTICLE_COLORS[Math.floor(index / 2) % PARTICLE_COLORS.length];
  const motionStyle = useAnimatedStyle(() => {
    const arcOffset = ARC_HEIGHT * Math.sin(Math.PI * progress.get());
    return {
      transform: [
        { translateX: endX * progress.get() },
        { translateY: endY * progress.get() - arcOffset },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        styles.particle,
        { width: size, height: size, backgroundColor },
        motionStyle,
      ]}
    />
  );
};

interface ConfettiProps {
  /** Vertical extent of the particles at rest. */
  height?: number;
}

/** Bursts once from the centre of its parent, across the window's width. */
export const Confetti = ({ height = 220 }: ConfettiProps): ReactElement => {
  const { width } = useWindowDimensions();
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: BURST_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [progress]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {PARTICLES.map(({ x, y }, index) => {
        const offsetRatio = 2 * x - 1;
        const innerRatio =
          offsetRatio < 0 ? -INNER_RADIUS_RATIO : INNER_RADIUS_RATIO;
        const endRatio = innerRatio + offsetRatio * (0.92 - INNER_RADIUS_RATIO);
        return (
          <Particle
            key={index}
            index={index}
            progress={progress}
            endX={(endRatio * width) / 2}
            endY={(y - 0.5) * height}
          />
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  particle: { position: 'absolute' },
});
