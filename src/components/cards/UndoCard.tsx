import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDependencies } from '../../hooks/useDependencies';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useUndoAction } from '../../hooks/useUndoAction';
import { useUnexpiredAction } from '../../hooks/useUnexpiredAction';
import { ACTION_STYLES } from '../../theme/actionStyles';
import { colors, COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import type { Action } from '../../types/action';
import { formatActionSender } from '../../utils/formatActionSender';
import { BodyText } from '../ui/BodyText';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { PixelText } from '../ui/PixelText';
import { Touchable } from '../ui/Touchable';

export const UNDO_CARD_HEIGHT = 52;

const UNDO_DURATION_MS = 5000;

interface ActionProps {
  action: Action;
}

const CountdownBar = ({ action }: ActionProps): ReactElement => {
  const { clock } = useDependencies();
  const [remainingMs] = useState(
    () => Date.parse(action.createdAt) + UNDO_DURATION_MS - clock.now(),
  );
  const remainingRatio = useSharedValue(remainingMs / UNDO_DURATION_MS);
  useEffect(() => {
    remainingRatio.set(
      withTiming(0, { duration: remainingMs, easing: Easing.linear }),
    );
  }, [remainingMs, remainingRatio]);
  const drainStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: remainingRatio.get() }],
  }));
  return (
    <Animated.View
      style={[
        styles.bar,
        { backgroundColor: ACTION_STYLES[action.type].color },
        drainStyle,
      ]}
    />
  );
};

const UndoPanel = ({ action }: ActionProps): ReactElement => {
  const { t } = useTranslation();
  const undoAction = useUndoAction();
  const isMotionReduced = useReducedMotion();
  const { color, icon } = ACTION_STYLES[action.type];
  const verb = t(`swipe.undo.${action.type}`);
  const result =
    action.scope === 'bulk'
      ? t('swipe.undo.bulkResult', { result: verb, count: action.messageCount })
      : verb;
  const sender = formatActionSender(action, t);
  useAnnouncement(
    t('swipe.undo.announcement', { result, sender, count: action.points }),
  );
  return (
    <Panel isElevated borderColor={color} style={styles.panel}>
      <Icon name={icon} size={20} color={color} />
      <BodyText
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        <BodyText isBold maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {result}
        </BodyText>{' '}
        · {sender}
      </BodyText>
      <Touchable onPress={() => undoAction(action)} style={styles.button}>
        <PixelText size={10} color={colors.points}>
          {t('common.undo')}
        </PixelText>
      </Touchable>
      {!isMotionReduced && <CountdownBar action={action} />}
    </Panel>
  );
};

interface UndoCardProps {
  /** Shown while there is nothing to undo. */
  fallback?: ReactElement | null;
}

/** Offers to undo the last action for `UNDO_DURATION_MS`. */
export const UndoCard = ({
  fallback = null,
}: UndoCardProps): ReactElement | null => {
  const action = useUnexpiredAction(UNDO_DURATION_MS);
  return action ? <UndoPanel key={action.id} action={action} /> : fallback;
};

const styles = StyleSheet.create({
  panel: {
    height: UNDO_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingRight: 0,
    overflow: 'hidden',
  },
  text: { flex: 1, marginLeft: spacing.sm },
  button: { justifyContent: 'center', paddingHorizontal: spacing.md },
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 4,
    transformOrigin: 'left',
  },
});
