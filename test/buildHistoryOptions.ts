import { buildAction, completeAction } from '../dev/players/buildAction';
import { HistoryRepository } from '../src/repositories/HistoryRepository';
import type { Action } from '../src/types/action';
import { splitIntoChunks } from '../src/utils/splitIntoChunks';
import type { TestRuntimeOptions } from './TestRuntime';

export const HISTORY_ACCOUNT = { id: 'account-1', email: 'owner@example.com' };

/** Options that store `actionCount` done actions, a multiple of 100. */
export const buildHistoryOptions = (
  actionCount: number,
  getFields: (sequence: number) => Partial<Action> = () => ({}),
): TestRuntimeOptions => {
  const rows = Array.from({ length: actionCount }, (_, sequence) =>
    completeAction(buildAction({ sequence, ...getFields(sequence) })),
  );
  return {
    accounts: [HISTORY_ACCOUNT],
    editState: ({ actions }) => {
      actions.byId = Object.fromEntries(
        rows.slice(-100).map(row => [row.id, row]),
      );
      actions.nextSequence = actionCount;
    },
    beforeLaunch: async ({ storage }) => {
      for (const pageRows of splitIntoChunks(rows.slice(0, -100), 100)) {
        await new HistoryRepository(storage).saveRows(pageRows);
      }
    },
  };
};
