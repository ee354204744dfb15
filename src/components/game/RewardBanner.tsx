import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMaxRowFontScale } from '../../hooks/useMaxRowFontScale';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTimeout } from '../../hooks/useTimeout';
import { spacing } from '../../theme/tokens';
import { BodyText } from '../ui/BodyText';
import { Panel } from '../ui/Panel';
import { PixelText } from '../ui/PixelText';
import { HEADER_HEIGHT } from '../ui/ScreenHeader';
import { useRewardFeedback } from './useRewardFeedback';

const DURATION_MS = 4000;

interface RewardBannerProps {
  leading: ReactNode;
  color: string;
  title: string;
  message: string;
  onTimeout: () => void;
}

/** Covers the app bar for `DURATION_MS` and lets every touch through. */
export const RewardBanner = ({
  leading,
  color,
  title,
  message,
  onTimeout,
}: RewardBannerProps): ReactElement => {
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const maxFontScale = useMaxRowFontScale();
  useRewardFeedback(`${title}: ${message}`);
  useTimeout(onTimeout, DURATION_MS);
  return (
    <Animated.View
      entering={isMotionReduced ? FadeIn : FadeInUp}
      exiting={FadeOut}
      style={[styles.container, { top }]}
    >
      <Panel accessible isElevated borderColor={color} style={styles.panel}>
        {leading}
        <View style={styles.text}>
          <PixelText size={8} color={color}>
            {title}
          </PixelText>
          <BodyText
            isBold
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale}
          >
            {message}
          </BodyText>
        </View>
      </Panel>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
  },
  panel: {
    minHeight: HEADER_HEIGHT - spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 0,
  },
  text: { flex: 1, gap: 2, paddingTop: spacing.xs, paddingLeft: spacing.sm },
});
