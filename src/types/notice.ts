import type { Action } from './action';
import type { Mode } from './deck';

/** Something that a toast tells the user. */
export type Notice =
  /** `mode` is the mode that the deck switched to. */
  | { kind: 'modeSwitched'; mode: Mode }
  /** The action, or its undo, failed. */
  | { kind: 'actionFailed'; action: Action; canRetry: boolean }
  | { kind: 'actionNotStored' }
  | { kind: 'queueFull' }
  /** `action.unrestoredCount` messages could not be restored. */
  | { kind: 'undoIncomplete'; action: Action }
  /** No method is left; `action.unsubscribeResult` says how the last one ended. */
  | { kind: 'unsubscribeFailed'; action: Action }
  /** `action.filterResult` says why. */
  | { kind: 'filterNotCreated'; action: Action }
  /** The filter is gone, but the unsubscribe request cannot be reversed. */
  | { kind: 'unsubscribeUndone' }
  /** A reconnect signed in to another account, which was added instead. */
  | { kind: 'differentAccountConnected'; email: string };
