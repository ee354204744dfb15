import { BADGE_CATALOG, type CatalogBadge } from './badgeCatalog';
import { calculateBadgeMetrics } from './badgeMetrics';
import type { GameState } from './gameState';

export interface BadgeStatus {
  badge: CatalogBadge;
  /** Null while the badge is locked. */
  earnedAt: string | null;
  /** The value of the badge's metric, capped at its threshold. */
  metricValue: number;
}

/** The status of every badge, in catalog order. */
export const listBadgeStatuses = (game: GameState): BadgeStatus[] => {
  const metrics = calculateBadgeMetrics(game);
  const earnedAtByBadgeId = new Map(
    game.earnedBadges.map(({ badgeId, earnedAt }) => [badgeId, earnedAt]),
  );
  return BADGE_CATALOG.map(badge => {
    const { metric, threshold } = badge.criterion;
    return {
      badge,
      earnedAt: earnedAtByBadgeId.get(badge.id) ?? null,
      metricValue: Math.min(metrics[metric], threshold),
    };
  });
};

const isAwardable = ({ badge, earnedAt, metricValue }: BadgeStatus): boolean =>
  earnedAt === null && metricValue >= badge.criterion.threshold;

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
