import type { Action } from '../types/action';
import type { SenderGroup } from '../types/deck';
import type { AppThunk } from './AppThunk';
import { submitAction } from './submitAction';

/** Archives a sender's mail, and keeps the newest message as Keep would. */
export const archiveAllButNewest = (
  group: SenderGroup,
): AppThunk<Promise<Action | null>> => {
  const [keptMessageId, ...messageIds] = group.messageIds;
  return submitAction({ ...group, messageIds }, 'archive', { keptMessageId });
};
