import type { ActionContext } from './ActionContext';

const getKeptIds = ({ action, ledger }: ActionContext): string[] => {
  if (action.type === 'keep') {
    return ledger.getOwnedIds();
  }
  return action.keptMessageId ? [action.keptMessageId] : [];
};

export const addKeptRecords = async (context: ActionContext): Promise<void> => {
  const ids = getKeptIds(context);
  await context.keptMessages.addRecords(
    ids,
    Date.parse(context.action.createdAt),
  );
  context.cache.refreshKeptState(ids);
};

export const removeKeptRecords = async (
  context: ActionContext,
): Promise<void> => {
  const ids = getKeptIds(context);
  await context.keptMessages.removeRecords(
    ids,
    Date.parse(context.action.createdAt),
  );
  context.cache.refreshKeptState(ids);
};
