import type { MailApi } from '../../api/MailApi';
import type { ActionLedger } from '../../repositories/ActionLedger';
import type { BlockedSenderRepository } from '../../repositories/BlockedSenderRepository';
import type { KeptMessageRepository } from '../../repositories/KeptMessageRepository';
import type { PersistentStore } from '../../store/createStore';
import type { Action } from '../../types/action';
import type { Clock } from '../../types/services';
import type { InboxCache } from '../inbox/InboxCache';

/** What all actions of one account share. */
export interface AccountContext {
  store: PersistentStore;
  clock: Clock;
  cache: InboxCache;
  keptMessages: KeptMessageRepository;
  blockedSenders: BlockedSenderRepository;
}

/** What one attempt to perform or undo an action works with. */
export interface ActionContext extends AccountContext {
  /** The row as it was when the attempt started. */
  action: Action;
  ledger: ActionLedger;
  /** Aborts when the attempt must stop; later requests then reject. */
  signal: AbortSignal;
  /** Has the interactive priority. */
  mailApi: MailApi;
  /** Runs `request` at the verification pace, when it is this action's turn. */
  runPaced<Result>(
    request: (mailApi: MailApi) => Promise<Result>,
  ): Promise<Result>;
}
