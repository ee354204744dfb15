import assert from 'node:assert/strict';
import type { LoggedRequest } from '../../dev/fakeGoogle/GoogleState';
import type { RootState } from '../../src/store/rootReducer';
import {
  selectAccount,
  selectActiveAccountId,
} from '../../src/store/selectors/accountSelectors';
import { selectRecentActions } from '../../src/store/selectors/actionSelectors';
import type { Action } from '../../src/types/action';
import type { TestRuntime } from '../TestRuntime';
import { isTransitionPermitted } from './mailboxInvariants';
import { MailboxModel, type LabelTransition } from './MailboxModel';

const LABEL_METHOD_PATTERN = /modify|trash/i;

/** The running app beside a model of each mailbox. */
export class Simulation {
  readonly models: MailboxModel[];
  /** Actions that the app has confirmed as stored. */
  readonly storedActionIds: string[] = [];
  /** Collected, since the app would catch an error thrown during a request. */
  readonly forbiddenTransitions: LabelTransition[] = [];

  constructor(readonly app: TestRuntime, readonly hasEarlyArchive: boolean) {
    this.models = Array.from(
      app.google.accounts.values(),
      account => new MailboxModel(account, () => this.getActions()),
    );
    app.google.onRequest = request => this.checkRequest(request);
  }

  getState(): RootState {
    return this.app.store.getState();
  }

  getActions(): Action[] {
    return selectRecentActions(this.getState());
  }

  getActiveModel(): MailboxModel {
    const activeId = selectActiveAccountId(this.getState());
    const model = this.models.find(({ account }) => account.id === activeId);
    assert.ok(model, `activeAccountId ${activeId} is unknown`);
    return model;
  }

  /** Goes online, to the foreground, and signs in where the grant has ended. */
  async recoverConnection(): Promise<void> {
    const { app } = this;
    app.network.setOnline(true);
    app.appState.setForeground(true);
    for (const { id, email } of app.google.accounts.values()) {
      if (
        selectAccount(this.getState(), id)?.status === 'reauth_needed' ||
        app.google.refreshTokens.getAccountTokens(email).length === 0
      ) {
        await app.connectAccount(email);
      }
    }
  }

  private checkRequest({ method, email }: LoggedRequest): void {
    const model = this.models.find(({ account }) => account.email === email);
    if (!model || !LABEL_METHOD_PATTERN.test(method)) {
      return;
    }
    const { hasEarlyArchive } = this;
    const headerReads = this.app.google
      .getRequests('messages.get')
      .filter(request => request.email === email && request.status === 200);
    for (const transition of model.takeTransitions()) {
      const wasHeaderRead = headerReads.some(({ url }) =>
        url.includes(`/messages/${transition.id}?`),
      );
      if (
        !isTransitionPermitted(model, transition, {
          hasEarlyArchive,
          wasHeaderRead,
        })
      ) {
        this.forbiddenTransitions.push(transition);
      }
    }
  }
}
