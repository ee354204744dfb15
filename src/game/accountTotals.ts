export interface AccountTotals {
  cleanedCount: number;
  hasReachedInboxZero: boolean;
  /** The `localDate` of the account's most recently completed action. */
  lastActiveDate: string | null;
}

export type TotalsByAccountId = Record<string, AccountTotals>;

const EMPTY_ACCOUNT_TOTALS: AccountTotals = {
  cleanedCount: 0,
  hasReachedInboxZero: false,
  lastActiveDate: null,
};

export const updateAccountTotals = (
  totalsByAccountId: TotalsByAccountId,
  accountId: string,
  getChanges: (totals: AccountTotals) => Partial<AccountTotals>,
): TotalsByAccountId => {
  const totals = totalsByAccountId[accountId] ?? EMPTY_ACCOUNT_TOTALS;
  return {
    ...totalsByAccountId,
    [accountId]: { ...totals, ...getChanges(totals) },
  };
};
