import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatLocalDate } from '../../game/calendar';
import { getSessionDurationMs } from '../../game/sessions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useLocalDate } from '../../hooks/useLocalDate';
import { selectLatestSession } from '../../store/selectors/gameSelectors';
import { colors, spacing } from '../../theme/tokens';
import { formatMinutesAndSeconds } from '../../utils/formatDuration';
import { formatNumber, formatPoints } from '../../utils/formatNumber';
import { BodyText } from '../ui/BodyText';
import { Panel } from '../ui/Panel';
import { PixelText } from '../ui/PixelText';

/** A session of one action would otherwise read 0:00. */
const MIN_DURATION_MS = 1000;

interface SessionTotalProps {
  value: string;
  label: string;
  color?: string;
}

const SessionTotal = ({
  value,
  label,
  color,
}: SessionTotalProps): ReactElement => {
  const isNarrow = useIsNarrow();
  return (
    <View
      accessible
      accessibilityLabel={`${value} ${label}`}
      style={styles.total}
    >
      <PixelText size={isNarrow ? 12 : 16} color={color}>
        {value}
      </PixelText>
      <BodyText size={13} color={colors.textLowEmphasis}>
        {label}
      </BodyText>
    </View>
  );
};

/** The totals of the latest session. Renders nothing unless it was today. */
export const SessionSummary = (): ReactElement | null => {
  const { t } = useTranslation();
  const session = useAppSelector(selectLatestSession);
  const currentDate = useLocalDate();
  if (
    !session ||
    formatLocalDate(Date.parse(session.lastActionAt)) < currentDate
  ) {
    return null;
  }
  const durationMs = Math.max(MIN_DURATION_MS, getSessionDurationMs(session));
  return (
    <Panel style={styles.panel}>
      <SessionTotal
        value={formatNumber(session.totals.cleanedCount)}
        label={t('game.session.cleaned')}
      />
      <SessionTotal
        value={formatPoints(session.totals.points)}
        label={t('game.session.points')}
        color={colors.points}
      />
      <SessionTotal
        value={formatMinutesAndSeconds(durationMs)}
        label={t('game.session.minutes')}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
  total: { alignItems: 'center', gap: spacing.xs },
});
