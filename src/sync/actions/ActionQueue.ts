import { ActionLedger } from '../../repositories/ActionLedger';
import { actionDiscarded, actionSubmitted } from '../../store/events';
import {
  selectRecentAction,
  selectRecentActions,
} from '../../store/selectors/actionSelectors';
import { selectAccountProblem } from '../../store/selectors/statusSelectors';
import { noticePosted } from '../../store/slices/noticesSlice';
import type { Action } from '../../types/action';
import { isUnsettled } from '../../utils/actionState';
import { ActionProcessor, type ProcessorDependencies } from './ActionProcessor';
import { getClaimedIds } from './resolveOverlap';

interface Run {
  /** The run is restarted when `getRunMode` gives another value. */
  mode: RunMode;
  controller: AbortController;
  completion: Promise<void>;
}

type RunMode = 'none' | 'perform' | 'performEarly' | 'undo';

/**
 * One account's queue. The stored unsettled actions are its entries: it keeps
 * their messages off the cards, and runs each of them whenever it can run.
 */
export class ActionQueue {
  private readonly processor: ActionProcessor;
  private readonly runByActionId = new Map<string, Run>();
  private readonly claimingIds = new Set<string>();
  private readonly writeByActionId = new Map<string, Promise<boolean>>();
  private isPaused = false;

  constructor(
    private readonly accountId: string,
    private readonly dependencies: ProcessorDependencies,
  ) {
    this.processor = new ActionProcessor(dependencies);
  }

  async loadLedgers(): Promise<void> {
    await Promise.all(
      this.getActions()
        .filter(action => isUnsettled(action) || action.state === 'failed')
        .map(action => this.loadLedger(action)),
    );
  }

  /** Returns those of `ids` that a new action may take. */
  filterAvailableIds(ids: string[], senderAddress: string | null): string[] {
    const claimedIds = new Set(
      this.getActions()
        .filter(
          action =>
            isUnsettled(action) && action.senderAddress === senderAddress,
        )
        .flatMap(
          ({ id }) =>
            this.processor.ledgerByActionId.get(id)?.getOwnedIds() ?? [],
        ),
    );
    return this.isPaused
      ? []
      : ids.filter(
          id =>
            !claimedIds.has(id) && !this.dependencies.keptMessages.isKept(id),
        );
  }

  /** The card leaves at once. Resolves to whether the action could be stored. */
  submitAction(action: Action, messageIds: string[]): Promise<boolean> {
    const ledger = ActionLedger.create(
      this.dependencies.storage,
      action,
      messageIds,
    );
    const write = this.storeAction(action.id, ledger);
    this.writeByActionId.set(action.id, write);
    this.processor.ledgerByActionId.set(action.id, ledger);
    this.dependencies.store.dispatch(actionSubmitted(action));
    return write;
  }

  /** Brings claims and runs in line with the store. */
  syncWithStore(): void {
    for (const action of this.getActions()) {
      this.syncClaim(action);
      this.syncRun(action.id);
    }
  }

  /** Resolves when no request or write is in flight. */
  async pause(): Promise<void> {
    this.isPaused = true;
    this.syncWithStore();
    await Promise.all([
      ...this.writeByActionId.values(),
      ...[...this.runByActionId.values()].map(run => run.completion),
    ]);
  }

  /** Also releases the messages of actions that were removed during the pause. */
  resume(): void {
    for (const actionId of [...this.processor.ledgerByActionId.keys()]) {
      if (!this.getAction(actionId)) {
        this.releaseAction(actionId);
      }
    }
    this.isPaused = false;
    this.syncWithStore();
  }

  /** Resolves to whether all mail that was archived early is back in the inbox. */
  async revertEarlyArchives(): Promise<boolean> {
    try {
      for (const action of this.getActions().filter(isUnsettled)) {
        await this.processor.revertEarlyArchive(action);
      }
      return true;
    } catch {
      return false;
    }
  }

  /** A row can reach the disk without its ledger; that action was never stored. */
  private async loadLedger(action: Action): Promise<void> {
    const ledger = await this.processor.loadLedger(action);
    if (action.state === 'pending' && ledger.isEmpty()) {
      this.releaseAction(action.id);
      this.dependencies.store.dispatch(actionDiscarded(action));
    }
  }

  private async storeAction(
    actionId: string,
    ledger: ActionLedger,
  ): Promise<boolean> {
    const { store } = this.dependencies;
    try {
      await ledger.saveEntries();
      await store.saveState();
      return true;
    } catch {
      this.releaseAction(actionId);
      const action = this.getAction(actionId);
      if (action) {
        store.dispatch(actionDiscarded(action));
      }
      store.dispatch(noticePosted({ kind: 'actionNotStored' }));
      // If its row did reach the disk, the action must find nothing to move.
      await ledger.removeEntries().catch(() => undefined);
      return false;
    } finally {
      this.writeByActionId.delete(actionId);
      this.syncRun(actionId);
    }
  }

  private releaseAction(actionId: string): void {
    this.processor.ledgerByActionId.delete(actionId);
    this.claimingIds.delete(actionId);
    this.dependencies.cache.releaseMessages(actionId);
  }

  private syncClaim(action: Action): void {
    const ledger = this.processor.ledgerByActionId.get(action.id);
    if (!isUnsettled(action)) {
      this.claimingIds.delete(action.id);
    } else if (ledger && !this.claimingIds.has(action.id)) {
      this.claimingIds.add(action.id);
      this.dependencies.cache.claimMessages(
        action.id,
        getClaimedIds({ action, ledger }),
      );
    }
  }

  private syncRun(actionId: string): void {
    const run = this.runByActionId.get(actionId);
    const mode = this.getRunMode(actionId);
    if (run && run.mode !== mode) {
      run.controller.abort();
    } else if (!run && mode !== 'none') {
      const controller = new AbortController();
      const completion = this.processor
        .processAction(actionId, controller.signal)
        .then(() => {
          this.runByActionId.delete(actionId);
          this.syncRun(actionId);
        });
      this.runByActionId.set(actionId, { mode, controller, completion });
    }
  }

  private getRunMode(actionId: string): RunMode {
    const state = this.dependencies.store.getState();
    const action = this.getAction(actionId);
    if (
      !action ||
      !isUnsettled(action) ||
      this.isPaused ||
      this.writeByActionId.has(actionId)
    ) {
      return 'none';
    }
    if (action.type !== 'keep' && selectAccountProblem(state, this.accountId)) {
      return 'none';
    }
    if (action.isUndoRequested) {
      return 'undo';
    }
    return state.settings.earlyArchive === 'on' ? 'performEarly' : 'perform';
  }

  private getAction(actionId: string): Action | undefined {
    return selectRecentAction(this.dependencies.store.getState(), actionId);
  }

  private getActions(): Action[] {
    return selectRecentActions(this.dependencies.store.getState()).filter(
      ({ accountId }) => accountId === this.accountId,
    );
  }
}
