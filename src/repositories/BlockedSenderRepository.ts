import type { UnsubscribeResult } from '../types/action';
import type { BlockedSender } from '../types/blockedSender';
import type { KeyValueStorage } from '../types/services';
import { Mutex } from '../utils/Mutex';
import { getAccountPrefix } from './storageKeys';

/** One account's blocked senders. Gmail's 1,000-filter limit bounds the list. */
export class BlockedSenderRepository {
  private readonly mutex = new Mutex();
  private readonly key: string;

  constructor(private readonly storage: KeyValueStorage, accountId: string) {
    this.key = `${getAccountPrefix(accountId)}blocked`;
  }

  async readSenders(): Promise<BlockedSender[]> {
    return JSON.parse((await this.storage.getItem(this.key)) ?? '[]');
  }

  saveSender(sender: BlockedSender): Promise<void> {
    return this.updateSenders(senders => [
      sender,
      ...senders.filter(({ actionId }) => actionId !== sender.actionId),
    ]);
  }

  removeSender(actionId: string): Promise<void> {
    return this.updateSenders(senders =>
      senders.filter(sender => sender.actionId !== actionId),
    );
  }

  saveUnsubscribeResult(
    actionId: string,
    unsubscribeResult: UnsubscribeResult,
  ): Promise<void> {
    return this.updateSenders(senders =>
      senders.map(sender =>
        sender.actionId === actionId
          ? { ...sender, unsubscribeResult }
          : sender,
      ),
    );
  }

  private updateSenders(
    transformSenders: (senders: BlockedSender[]) => BlockedSender[],
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const senders = transformSenders(await this.readSenders());
      await this.storage.setItem(this.key, JSON.stringify(senders));
    });
  }
}
