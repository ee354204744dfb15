import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { ACTION_STYLES } from '../../theme/actionStyles';
import { applyOpacity } from '../../theme/colorUtils';
import { BORDER_WIDTH, colors, radii, spacing } from '../../theme/tokens';
import type { SwipeType } from '../../types/action';
import { PixelText } from '../ui/PixelText';
import type { DragState } from './swipeThreshold';

interface SwipeStampProps {
  type: SwipeType;
  drag: DerivedValue<DragState>;
}

/** The border and stamp that fade in as the card is dragged toward `type`. */
export const SwipeStamp = ({ type, drag }: SwipeStampProps): ReactElement => {
  const { t } = useTranslation();
  const { color } = ACTION_STYLES[type];
  const borderStyle = {
    borderColor: color,
    boxShadow: `0 0 24px ${applyOpacity(color, 0.35)}`,
  };
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: drag.get().type === type ? drag.get().progress : 0,
  }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.border, borderStyle, fadeStyle]}
    >
      <View style={[styles.stamp, styles[type], { borderColor: color }]}>
        <PixelText size={24} color={color}>
          {t(`common.action.${type}`)}
        </PixelText>
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  border: {
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingBottom: 64,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
  stamp: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderWidth: 2 * BORDER_WIDTH,
    backgroundColor: colors.background,
  },
  archive: { alignSelf: 'flex-end', transform: [{ rotate: '10deg' }] },
  delete: { alignSelf: 'center', transform: [{ rotate: '-4deg' }] },
  keep: { alignSelf: 'flex-start', transform: [{ rotate: '-10deg' }] },
});
