import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { getDragState } from '../../components/cards/swipeThreshold';
import { Icon } from '../../components/ui/Icon';
import { PixelText } from '../../components/ui/PixelText';
import { ACTION_STYLES } from '../../theme/actionStyles';
import { colors, radii, spacing } from '../../theme/tokens';
import type { SwipeType } from '../../types/action';

export type DragState = ReturnType<typeof getDragState>;

interface SwipeCueLabelProps {
  type: SwipeType;
  dragState: SharedValue<DragState>;
}

/** Fades in over the cue bar as a drag of `type` nears its threshold. */
export const SwipeCueLabel = ({
  type,
  dragState,
}: SwipeCueLabelProps): ReactElement => {
  const { t } = useTranslation();
  const { color, icon } = ACTION_STYLES[type];
  const fadeStyle = useAnimatedStyle(() => {
    const drag = dragState.get();
    return { opacity: drag.type === type ? drag.progress : 0 };
  });
  return (
    <Animated.View
      aria-hidden
      style={[styles.label, { backgroundColor: color }, fadeStyle]}
    >
      <Icon name={icon} size={18} color={colors.onAccent} />
      <PixelText size={12} color={colors.onAccent}>
        {t(`common.action.${type}`)}
      </PixelText>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: spacing.xs,
    right: 0,
    bottom: spacing.xs,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.tile,
    pointerEvents: 'none',
  },
});
