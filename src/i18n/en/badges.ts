import { badgeCriteria, badgeDescriptions } from './badgeCriteria';
import { badgeTitles } from './badgeTitles';

export const badges = {
  titles: badgeTitles,
  criteria: badgeCriteria,
  descriptions: badgeDescriptions,
  categories: {
    milestones: 'Milestones',
    streaks: 'Streaks',
    speed: 'Speed',
    mastery: 'Mastery',
    bulk: 'Bulk',
    unsubscribe: 'Unsubscribe',
    accounts: 'Accounts',
    inboxZero: 'Inbox Zero',
  },
  fraction: '{{value, number}} of {{total, number}}',
  totalLabel: '{{value}} of {{total}} badges earned',
  earnedLabel: '{{title}}, earned',
  lockedLabel: '{{title}}, locked, {{value, number}} of {{total, number}}',
  earnedOn: 'Earned {{date}}',
  locked: 'Locked',
  nextBadge: 'Next up',
  done: 'Done',
} as const;
