import type { BadgeCategory } from '../../game/badgeDefinition';
import { colors } from '../../theme/tokens';

export const BADGE_COLORS: Record<BadgeCategory, string> = {
  milestones: colors.archive,
  streaks: colors.warning,
  speed: colors.points,
  mastery: colors.primary,
  bulk: colors.delete,
  unsubscribe: colors.unsubscribe,
  accounts: colors.archive,
  inboxZero: colors.keep,
};
