import { BADGE_CATALOG, type CatalogBadge } from './badgeCatalog';
import { calculateBadgeMetrics } from './badgeMetrics';
import type { GameState } from './gameState';

export interface BadgeStatus {
  badge: CatalogBadge;
  /** Null while the badge is locked. */
  earnedAt: string | null;
  /** The value of the badge's metric, capped at its threshold. */
  metricValue: number;
  /** `metricValue` as a fraction of the threshold, from 0 to 1. */
  progress: number;
}

/** The status of every badge, in catalog order. */
export const listBadgeStatuses = (game: GameState): BadgeStatus[] => {
  const metrics = calculateBadgeMetrics(game);
  const earnedAtByBadgeId = new Map(
    game.earnedBadges.map(({ badgeId, earnedAt }) => [badgeId, earnedAt]),
  );
  return BADGE_CATALOG.map(badge => {
    const { metric, threshold } = badge.criterion;
    const metricValue = Math.min(metrics[metric], threshold);
    return {
      badge,
      earnedAt: earnedAtByBadgeId.get(badge.id) ?? null,
      metricValue,
      progress: metricValue / threshold,
    };
  });
};

/**
 * The locked badge with the most progress, if any. The accounts category is
 * excluded because a player with one account cannot advance in most of it.
 */
export const findNextBadge = (statuses: BadgeStatus[]): BadgeStatus | null =>
  statuses
    .filter(
      ({ badge, earnedAt }) =>
        earnedAt === null && badge.category !== 'accounts',
    )
    .reduce<BadgeStatus | null>(
      (best, status) =>
        best && best.progress >= status.progress ? best : status,
      null,
    );

const isAwardable = ({ earnedAt, progress }: BadgeStatus): boolean =>
  earnedAt === null && progress === 1;

/** Appends each locked badge whose criterion is met. It never removes one. */
export const awardBadges = (game: GameState, earnedAt: string): GameState => {
  const badgeIds = listBadgeStatuses(game)
    .filter(isAwardable)
    .map(({ badge }) => badge.id);
  if (badgeIds.length === 0) {
    return game;
  }
  return {
    ...game,
    earnedBadges: [
      ...game.earnedBadges,
      ...badgeIds.map(badgeId => ({ badgeId, earnedAt })),
    ],
    notices: {
      ...game.notices,
      badgeIds: [...game.notices.badgeIds, ...badgeIds],
    },
  };
};
