import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { Icon } from '../../components/ui/Icon';
import { PixelText } from '../../components/ui/PixelText';
import type { GestureCueFrame } from '../../hooks/useGestureCue';
import { ACTION_STYLES, SWIPE_DIRECTIONS } from '../../theme/actionStyles';
import type { SwipeType } from '../../types/action';

const DIMMED_OPACITY = 0.55;

interface GestureCueLabelProps {
  type: SwipeType;
  frame: DerivedValue<GestureCueFrame>;
}

/** Dims while `frame` demonstrates another swipe. */
export const GestureCueLabel = ({
  type,
  frame,
}: GestureCueLabelProps): ReactElement => {
  const { t } = useTranslation();
  const { color } = ACTION_STYLES[type];
  const dimStyle = useAnimatedStyle(() => ({
    opacity:
      frame.get().type === type
        ? 1
        : interpolate(frame.get().distance, [0, 1], [1, DIMMED_OPACITY]),
  }));
  return (
    <Animated.View style={[styles.label, dimStyle]}>
      <Icon name={SWIPE_DIRECTIONS[type].icon} size={38} color={color} />
      <PixelText size={10} color={color} allowFontScaling={false}>
        {t(`common.action.${type}`)}
      </PixelText>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  label: { minWidth: 72, alignItems: 'center' },
});
