import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeInUp } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMaxRowFontScale } from '../../hooks/useMaxRowFontScale';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTimeout } from '../../hooks/useTimeout';
import type { IconName } from '../../theme/actionStyles';
import { colors, spacing } from '../../theme/tokens';
import { BodyText } from './BodyText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Panel } from './Panel';
import { SmallButton } from './SmallButton';

const DURATION_MS = 5000;
const DURATION_WITH_ACTIONS_MS = 10000;

export interface ToastContent {
  icon: IconName;
  color: string;
  message: string;
  actions?: ButtonAction[];
}

interface ToastProps extends ToastContent {
  /** Called after the timeout, by the close button, and before each action. */
  onDismiss: () => void;
}

export const Toast = ({
  icon,
  color,
  message,
  actions = [],
  onDismiss,
}: ToastProps): ReactElement => {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const maxFontScale = useMaxRowFontScale();
  useAnnouncement(message);
  useTimeout(
    onDismiss,
    actions.length > 0 ? DURATION_WITH_ACTIONS_MS : DURATION_MS,
  );

  const hasButtonRow = actions.length > 1;
  const buttons = actions.map(({ label, onPress }) => (
    <SmallButton
      key={label}
      variant={hasButtonRow ? 'outline' : 'text'}
      color={colors.points}
      label={label}
      onPress={() => {
        onDismiss();
        onPress();
      }}
    />
  ));
  return (
    <Animated.View entering={isMotionReduced ? FadeIn : FadeInUp}>
      <Panel isElevated borderColor={color} style={styles.toast}>
        <View style={styles.messageRow}>
          <Icon name={icon} color={color} />
          <BodyText
            accessibilityRole="alert"
            isBold
            size={13}
            maxFontSizeMultiplier={maxFontScale}
            style={styles.message}
          >
            {message}
          </BodyText>
          {!hasButtonRow && buttons}
          <IconButton
            icon="close"
            size={18}
            color={colors.textLowEmphasis}
            accessibilityLabel={t('common.dismiss')}
            onPress={onDismiss}
          />
        </View>
        {hasButtonRow && <View style={styles.buttonRow}>{buttons}</View>}
      </Panel>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  toast: { paddingVertical: spacing.xs, paddingRight: 0 },
  messageRow: { flexDirection: 'row', alignItems: 'center' },
  message: {
    flex: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  buttonRow: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
});
