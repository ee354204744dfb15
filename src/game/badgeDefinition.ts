import type { BadgeMetric } from './badgeMetrics';

export const BADGE_CATEGORIES = [
  'milestones',
  'streaks',
  'speed',
  'mastery',
  'bulk',
  'unsubscribe',
  'accounts',
  'inboxZero',
] as const;

export type BadgeCategory = (typeof BADGE_CATEGORIES)[number];

/** `Id` and `Icon` stay literal types, so the compiler checks each title key and icon name where it is rendered. */
interface Badge<Id extends string, Icon extends string> {
  id: Id;
  category: BadgeCategory;
  /** A translation key. */
  title: `badges.titles.${Id}`;
  icon: Icon;
  criterion: { metric: BadgeMetric; threshold: number };
}

/** Builds one badge for each tier of `metric`. */
export const defineBadges = <Id extends string, Icon extends string>(
  category: BadgeCategory,
  metric: BadgeMetric,
  tiers: { id: Id; icon: Icon; threshold: number }[],
): Badge<Id, Icon>[] =>
  tiers.map(({ id, icon, threshold }) => ({
    id,
    category,
    title: `badges.titles.${id}`,
    icon,
    criterion: { metric, threshold },
  }));
