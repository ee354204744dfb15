import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectActionProgress } from '../../store/selectors/actionSelectors';
import { ACTION_STYLES, type IconName } from '../../theme/actionStyles';
import { colors, spacing } from '../../theme/tokens';
import type { Action } from '../../types/action';
import { formatActionSender } from '../../utils/formatActionSender';
import { formatTime } from '../../utils/formatDate';
import { formatPoints } from '../../utils/formatNumber';
import { BodyText } from '../ui/BodyText';
import { Icon } from '../ui/Icon';
import { PixelText } from '../ui/PixelText';
import { SegmentedBar } from '../ui/SegmentedBar';
import { SenderPanel } from '../ui/SenderPanel';
import { ActionButtons } from './ActionButtons';
import { describeAction } from './describeAction';

const getAppearance = (
  action: Action,
): { icon: IconName; color: string; borderColor: string } => {
  const { icon, color } = ACTION_STYLES[action.type];
  if (action.state === 'failed') {
    return {
      icon: 'alert-circle',
      color: colors.delete,
      borderColor: colors.delete,
    };
  }
  return action.isUndoRequested
    ? {
        icon,
        color: colors.textLowEmphasis,
        borderColor: colors.surfaceElevated,
      }
    : { icon, color, borderColor: colors.border };
};

interface ActionRowProps {
  action: Action;
}

export const ActionRow = memo(({ action }: ActionRowProps): ReactElement => {
  const { t } = useTranslation();
  const progress = useAppSelector(state => selectActionProgress(state, action));
  const { headline, notes } = describeAction(action, progress, t);
  const { icon, color, borderColor } = getAppearance(action);
  const { state } = action;
  const senderLabel = formatActionSender(action, t);
  const time = formatTime(action.createdAt);
  return (
    <SenderPanel
      address={action.senderAddress ?? action.senderName}
      name={senderLabel}
      borderColor={borderColor}
      buttons={<ActionButtons action={action} senderLabel={senderLabel} />}
    >
      <View style={styles.headlineRow}>
        <Icon name={icon} size={14} color={color} />
        <BodyText
          size={13}
          color={color}
          style={[styles.text, state === 'undone' && styles.undone]}
        >
          {headline}
        </BodyText>
      </View>
      {notes.filter(Boolean).map((note, index) => (
        <BodyText key={index} size={12} color={colors.textMediumEmphasis}>
          {note}
        </BodyText>
      ))}
      <View style={styles.statusRow}>
        <BodyText size={12} color={colors.textLowEmphasis}>
          {state === 'undoing' || state === 'undone'
            ? time
            : t('history.timeAndState', {
                time,
                state: t(`history.state.${state}`),
              })}
        </BodyText>
        {(state === 'pending' || state === 'done') && (
          <PixelText size={8} color={colors.points}>
            {formatPoints(action.points)}
          </PixelText>
        )}
      </View>
      {progress.messageCount > 1 && (
        <SegmentedBar
          progress={progress.processedCount / progress.messageCount}
          color={color}
          height={6}
          style={styles.progress}
        />
      )}
    </SenderPanel>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1 },
  headlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  undone: { textDecorationLine: 'line-through' },
  progress: { marginTop: spacing.xs },
});
