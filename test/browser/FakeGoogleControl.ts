import type { APIRequestContext, APIResponse } from '@playwright/test';
import type { MailboxSnapshot } from '../../dev/fakeGoogle/createControlRoutes';
import type { Fault } from '../../dev/fakeGoogle/FaultInjector';
import type {
  AccountSpec,
  FakeGoogleOptions,
} from '../../dev/fakeGoogle/GoogleState';
import { getLocalUrl } from '../../dev/stack/services';
import { STACK_SETTINGS } from './settings';

const CONTROL_URL = `${getLocalUrl(STACK_SETTINGS.ports.fakeGoogle)}/control`;

/** A client for the /control/ routes of the fake Google process. */
export class FakeGoogleControl {
  constructor(private readonly request: APIRequestContext) {}

  async reset() {
    await this.sendRequest('POST', '/reset');
  }

  /** `account` travels as JSON, so it cannot hold functions. */
  async addAccount(account: AccountSpec) {
    await this.sendRequest('POST', '/accounts', account);
  }

  async addFault(fault: Fault) {
    await this.sendRequest('POST', '/faults', fault);
  }

  async clearFaults() {
    await this.sendRequest('DELETE', '/faults');
  }

  async changeSettings(
    settings: Pick<FakeGoogleOptions, 'isQuotaEnforced' | 'latencyMs'>,
  ) {
    await this.sendRequest('PATCH', '/settings', settings);
  }

  async revokeGrant(email: string) {
    await this.sendRequest('DELETE', `/accounts/${email}/grant`);
  }

  async getMailbox(email: string): Promise<MailboxSnapshot> {
    return (await this.sendRequest('GET', `/accounts/${email}`)).json();
  }

  async countMessages(email: string, labelId: string) {
    return (await this.getLabelledMessages(email, labelId)).length;
  }

  /** The distinct addresses of the messages that have `labelId`. */
  async getSenders(email: string, labelId: string) {
    const messages = await this.getLabelledMessages(email, labelId);
    return [...new Set(messages.map(({ fromAddress }) => fromAddress))];
  }

  private async getLabelledMessages(email: string, labelId: string) {
    const { messages } = await this.getMailbox(email);
    return messages.filter(({ labelIds }) => labelIds.includes(labelId));
  }

  private sendRequest(
    method: string,
    path: string,
    data?: object,
  ): Promise<APIResponse> {
    return this.request.fetch(CONTROL_URL + path, {
      method,
      data,
      failOnStatusCode: true,
    });
  }
}
