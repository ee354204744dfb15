import { colors } from '../../theme/tokens';

const ACCOUNT_COLORS = [
  colors.primary,
  colors.archive,
  colors.keep,
  colors.points,
];

/** `index` is the account's position in the list of accounts. */
export const getAccountColor = (index: number): string =>
  ACCOUNT_COLORS[index % ACCOUNT_COLORS.length] ?? colors.primary;
