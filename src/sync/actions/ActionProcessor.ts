import type { MailGateway } from '../../api/quota/MailGateway';
import { ActionLedger } from '../../repositories/ActionLedger';
import { selectRecentAction } from '../../store/selectors/actionSelectors';
import type { Action } from '../../types/action';
import { getFailureKind, type FailureKind } from '../../types/failure';
import type { KeyValueStorage } from '../../types/services';
import { Mutex } from '../../utils/Mutex';
import { sleep } from '../../utils/sleep';
import { getResumeDelayMs } from '../getResumeDelayMs';
import type { AccountContext, ActionContext } from './ActionContext';
import { isInterruption } from './failurePolicy';
import { performAction, revertEarlyArchive } from './performAction';
import { resolveOverlap } from './resolveOverlap';
import { reverseAction } from './reverseAction';
import { settleAction } from './settleAction';
import { updateAction } from './updateAction';
import {
  getVerificationPriority,
  VerificationScheduler,
} from './VerificationScheduler';

export interface ProcessorDependencies extends AccountContext {
  storage: KeyValueStorage;
  gateway: MailGateway;
}

/** Takes one account's unsettled actions to a settled state. */
export class ActionProcessor {
  /** The ledgers of unsettled and failed actions. */
  readonly ledgerByActionId = new Map<string, ActionLedger>();
  private readonly overlapMutex = new Mutex();
  private readonly schedulers: Record<
    'verification' | 'background',
    VerificationScheduler
  >;

  constructor(private readonly dependencies: ProcessorDependencies) {
    this.schedulers = {
      verification: new VerificationScheduler(dependencies.clock),
      background: new VerificationScheduler(dependencies.clock),
    };
  }

  async loadLedger(action: Action): Promise<ActionLedger> {
    const ledger =
      this.ledgerByActionId.get(action.id) ??
      (await ActionLedger.load(this.dependencies.storage, action));
    this.ledgerByActionId.set(action.id, ledger);
    return ledger;
  }

  /** Resolves when the action has settled, or after `signal` aborts. */
  async processAction(actionId: string, signal: AbortSignal): Promise<void> {
    for (let attemptIndex = 0; !signal.aborted; attemptIndex++) {
      // Its abort cancels the requests that an interrupted attempt left queued.
      const attempt = new AbortController();
      const abortAttempt = (): void => attempt.abort();
      signal.addEventListener('abort', abortAttempt);
      try {
        return await this.attemptAction(actionId, attempt.signal);
      } catch {
        abortAttempt();
        await sleep(
          this.dependencies.clock,
          getResumeDelayMs(attemptIndex),
          signal,
        );
      } finally {
        abortAttempt();
        signal.removeEventListener('abort', abortAttempt);
      }
    }
  }

  async revertEarlyArchive(action: Action): Promise<void> {
    await revertEarlyArchive(
      await this.createContext(action, new AbortController().signal),
    );
  }

  /** Rejects if the action must be attempted again. */
  private async attemptAction(
    actionId: string,
    signal: AbortSignal,
  ): Promise<void> {
    const action = this.getAction(actionId);
    if (!action) {
      return;
    }
    const context = await this.createContext(action, signal);
    const { store } = context;
    if (action.failure) {
      updateAction(store, actionId, { failure: null });
    }
    await store.saveState();
    let failure: FailureKind | null = null;
    try {
      await this.resolveOverlaps(context);
      await (action.isUndoRequested ? reverseAction : performAction)(context);
    } catch (error) {
      if (isInterruption(error)) {
        throw error;
      }
      failure = getFailureKind(error);
      // An action cannot end while unverified mail is out of the inbox.
      if (context.ledger.getIds('archivedEarly').length > 0) {
        updateAction(store, actionId, { failure });
        throw error;
      }
    }

    const current = this.getAction(actionId);
    if (current && !signal.aborted) {
      if (failure === null) {
        this.ledgerByActionId.delete(actionId);
      }
      settleAction(
        this.dependencies,
        { action: current, ledger: context.ledger },
        failure,
      );
    }
  }

  private async resolveOverlaps(context: ActionContext): Promise<void> {
    for (const [otherId, ledger] of [...this.ledgerByActionId]) {
      const action = this.getAction(otherId);
      if (action && otherId !== context.action.id) {
        await resolveOverlap(context, { action, ledger }, this.overlapMutex);
      }
    }
  }

  private getAction(actionId: string): Action | undefined {
    return selectRecentAction(this.dependencies.store.getState(), actionId);
  }

  private async createContext(
    action: Action,
    signal: AbortSignal,
  ): Promise<ActionContext> {
    const { gateway } = this.dependencies;
    return {
      ...this.dependencies,
      action,
      signal,
      ledger: await this.loadLedger(action),
      mailApi: gateway.createClient({
        getPriority: () => 'interactive',
        signal,
        canWaitForQuota: false,
      }),
      runPaced: request => {
        const priority = this.getAction(action.id)?.isArchivedEarly
          ? 'background'
          : 'verification';
        return this.schedulers[priority].runInTurn(action, signal, () =>
          request(
            gateway.createClient({
              getPriority: () =>
                priority === 'background'
                  ? priority
                  : getVerificationPriority(action),
              signal,
              canWaitForQuota: true,
            }),
          ),
        );
      },
    };
  }
}
