import { millisecondsInMinute } from 'date-fns/constants';
import type { Action } from '../types/action';
import { getContribution } from './actionTotals';
import { adjustCounters, type Sign } from './counters';

export const SESSION_TIMEOUT_MS = 10 * millisecondsInMinute;
const MIN_COMPLETED_ACTION_COUNT = 5;
/** Ended sessions are retained because their pending actions settle later. */
const MAX_RECENT_SESSION_COUNT = 10;

const EMPTY_SESSION_TOTALS = {
  points: 0,
  cleanedCount: 0,
  /** These three cover actions created within 1 or 5 minutes of `startedAt`. */
  oneMinuteActionCount: 0,
  fiveMinuteActionCount: 0,
  fiveMinuteCleanedCount: 0,
};

type SessionTotals = typeof EMPTY_SESSION_TOTALS;

export interface Session {
  id: string;
  startedAt: string;
  lastActionAt: string;
  endedAt: string | null;
  /** Submitted actions; neither a failure nor an undo lowers it. */
  actionCount: number;
  totals: SessionTotals;
}

export interface SessionLog {
  /** Newest first. Only the first can be open. */
  recentSessions: Session[];
  completedCount: number;
}

/** The time at which `session` times out unless another action follows. */
export const getSessionExpiryMs = (session: Session): number =>
  Date.parse(session.lastActionAt) + SESSION_TIMEOUT_MS;

/** The time from the first action of `session` to its last. */
export const getSessionDurationMs = (session: Session): number =>
  Date.parse(session.lastActionAt) - Date.parse(session.startedAt);

/** Ends the open session, if any. `endedAt` defaults to the time of its last action. */
export const endSession = (log: SessionLog, endedAt?: string): SessionLog => {
  const [session, ...olderSessions] = log.recentSessions;
  if (!session || session.endedAt !== null) {
    return log;
  }
  const isCompleted = session.actionCount >= MIN_COMPLETED_ACTION_COUNT;
  return {
    recentSessions: [
      { ...session, endedAt: endedAt ?? session.lastActionAt },
      ...olderSessions,
    ],
    completedCount: log.completedCount + Number(isCompleted),
  };
};

const startSession = (log: SessionLog, action: Action): SessionLog => {
  const session: Session = {
    id: action.sessionId,
    startedAt: action.createdAt,
    lastActionAt: action.createdAt,
    endedAt: null,
    actionCount: 1,
    totals: EMPTY_SESSION_TOTALS,
  };
  return {
    ...log,
    recentSessions: [session, ...log.recentSessions].slice(
      0,
      MAX_RECENT_SESSION_COUNT,
    ),
  };
};

/** Counts a new `action`. An unknown `sessionId` ends the open session and starts another. */
export const advanceSession = (log: SessionLog, action: Action): SessionLog => {
  const [session, ...olderSessions] = log.recentSessions;
  if (session?.id !== action.sessionId) {
    return startSession(endSession(log), action);
  }
  const advancedSession = {
    ...session,
    lastActionAt: action.createdAt,
    actionCount: session.actionCount + 1,
  };
  return { ...log, recentSessions: [advancedSession, ...olderSessions] };
};

const getSessionContribution = (
  session: Session,
  action: Action,
): SessionTotals => {
  const { points, cleanedCount, doneActionCount } = getContribution(action);
  const elapsedMinutes =
    (Date.parse(action.createdAt) - Date.parse(session.startedAt)) /
    millisecondsInMinute;
  return {
    points,
    cleanedCount,
    oneMinuteActionCount: elapsedMinutes < 1 ? doneActionCount : 0,
    fiveMinuteActionCount: elapsedMinutes < 5 ? doneActionCount : 0,
    fiveMinuteCleanedCount: elapsedMinutes < 5 ? cleanedCount : 0,
  };
};

/** Adjusts the totals of the session that `action` belongs to. */
export const adjustSessionTotals = (
  log: SessionLog,
  action: Action,
  sign: Sign,
): SessionLog => ({
  ...log,
  recentSessions: log.recentSessions.map(session => {
    if (session.id !== action.sessionId) {
      return session;
    }
    const amounts = getSessionContribution(session, action);
    return {
      ...session,
      totals: adjustCounters(session.totals, amounts, sign),
    };
  }),
});
