import type { TotalsByAccountId } from './accountTotals';
import { EMPTY_ACTION_TOTALS, type ActionTotals } from './actionTotals';
import type { DailyTotals } from './dailyTotals';
import type { InboxZeroLog } from './inboxZero';
import type { SessionLog } from './sessions';
import type { ShieldEvent, Streak } from './streak';

interface EarnedBadge {
  badgeId: string;
  earnedAt: string;
}

/** Plain JSON of bounded size: it is rewritten to storage at every swipe. */
export interface GameState {
  totals: ActionTotals;
  dailyTotals: DailyTotals;
  totalsByAccountId: TotalsByAccountId;
  connectedAccountCount: number;
  streak: Streak;
  streakTotals: {
    activeDayCount: number;
    consumedShieldCount: number;
  };
  sessionLog: SessionLog;
  inboxZeroLog: InboxZeroLog;
  /** The highest value that each metric has reached. */
  maxima: {
    oneMinuteActionCount: number;
    fiveMinuteActionCount: number;
    fiveMinuteCleanedCount: number;
    bulkActionSize: number;
    dailyAccountCount: number;
  };
  /** In the order earned. */
  earnedBadges: EarnedBadge[];
  /** Results that the player has yet to see, including those of background runs. */
  notices: {
    levelNumber: number | null;
    shieldEvents: ShieldEvent[];
    badgeIds: string[];
  };
}

export const INITIAL_GAME_STATE: GameState = {
  totals: EMPTY_ACTION_TOTALS,
  dailyTotals: {},
  totalsByAccountId: {},
  connectedAccountCount: 0,
  streak: {
    currentStreak: 0,
    longestStreak: 0,
    shields: 0,
    lastActiveDate: null,
  },
  streakTotals: {
    activeDayCount: 0,
    consumedShieldCount: 0,
  },
  sessionLog: { recentSessions: [], completedCount: 0 },
  inboxZeroLog: {
    count: 0,
    lastDate: null,
    currentStreak: 0,
    longestStreak: 0,
  },
  maxima: {
    oneMinuteActionCount: 0,
    fiveMinuteActionCount: 0,
    fiveMinuteCleanedCount: 0,
    bulkActionSize: 0,
    dailyAccountCount: 0,
  },
  earnedBadges: [],
  notices: { levelNumber: null, shieldEvents: [], badgeIds: [] },
};

/** Accounts stay connected through a reset, so their badges can be earned again. */
export const resetGame = ({ connectedAccountCount }: GameState): GameState => ({
  ...INITIAL_GAME_STATE,
  connectedAccountCount,
});
