import {
  BADGE_CATEGORIES,
  type BadgeCategory,
} from '../../game/badgeDefinition';
import type { BadgeStatus } from '../../game/badges';

interface BadgeSection {
  key: BadgeCategory;
  statuses: BadgeStatus[];
  /** `statuses` in rows of the grid. */
  data: BadgeStatus[][];
}

export const countEarnedBadges = (
  statuses: BadgeStatus[],
): { value: number; total: number } => ({
  value: statuses.filter(({ earnedAt }) => earnedAt !== null).length,
  total: statuses.length,
});

export const buildBadgeSections = (
  allStatuses: BadgeStatus[],
  columnCount: number,
): BadgeSection[] =>
  BADGE_CATEGORIES.map(category => {
    const statuses = allStatuses.filter(
      ({ badge }) => badge.category === category,
    );
    const rowCount = Math.ceil(statuses.length / columnCount);
    const data = Array.from({ length: rowCount }, (_, rowIndex) =>
      statuses.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    );
    return { key: category, statuses, data };
  });
