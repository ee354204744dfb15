import type { MailGateway } from '../../api/quota/MailGateway';

/** Gmail's own count of inbox messages. */
export class InboxTotal {
  currentCount: number | null = null;
  initialCount: number | null = null;
  private controller?: AbortController;

  constructor(
    private readonly gateway: MailGateway,
    private readonly onChange: () => void,
  ) {}

  /** Reads the count again; an earlier read that is still running is ignored. */
  async refreshCount(): Promise<void> {
    this.cancelRefresh();
    this.controller = new AbortController();
    const { signal } = this.controller;
    // No card depends on the count, so a failure leaves the last value in use.
    const count = await this.gateway
      .createClient({ getPriority: () => 'interactive', signal })
      .getInboxTotal()
      .catch(() => null);
    if (count !== null && !signal.aborted) {
      this.currentCount = count;
      this.initialCount ??= count;
      this.onChange();
    }
  }

  cancelRefresh(): void {
    this.controller?.abort();
  }
}
