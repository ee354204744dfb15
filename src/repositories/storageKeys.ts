import type { KeyValueStorage } from '../types/services';
import { splitIntoChunks } from '../utils/splitIntoChunks';

/** SQLite on older Android versions binds at most 999 values to a statement. */
const MAX_KEYS_PER_REMOVAL = 500;

export const HISTORY_PREFIX = 'history/';

export const getAccountPrefix = (accountId: string): string =>
  `account/${accountId}/`;

export const getLedgerPrefix = (accountId: string): string =>
  `${getAccountPrefix(accountId)}ledger/`;

export const removeKeysByPrefix = async (
  storage: KeyValueStorage,
  prefixes: string[],
): Promise<void> => {
  const keys = (await storage.getAllKeys()).filter(key =>
    prefixes.some(prefix => key.startsWith(prefix)),
  );
  for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_REMOVAL)) {
    await storage.removeMany(chunk);
  }
};
