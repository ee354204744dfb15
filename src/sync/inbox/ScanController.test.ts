import {
  buildMail,
  createTestScanner,
  scanInbox,
} from '../../../test/createTestScanner';

const MESSAGES = [buildMail('deals', 9), buildMail('news', 5)];

describe('a disabled scanner', () => {
  it('keeps its cards and sends nothing', async () => {
    const inbox = await scanInbox(MESSAGES);
    const requestCount = inbox.google.requests.length;

    inbox.changeSettings({ isEnabled: false });
    inbox.scanner.rescan();
    await inbox.clock.advanceBy(60_000);

    expect(inbox.getCardNames()).toEqual(['deals', 'news']);
    expect(inbox.getDeck().scanStatus).toBe('paused');
    expect(inbox.google.requests).toHaveLength(requestCount);
  });

  it('lists the inbox again when it is enabled', async () => {
    const inbox = await scanInbox(MESSAGES);
    inbox.changeSettings({ isEnabled: false });
    inbox.mailbox.deliverMail(buildMail('club', 2));

    inbox.changeSettings({ isEnabled: true });
    await inbox.finishScan();

    expect(inbox.getCardNames()).toEqual(['deals', 'news', 'club']);
  });
});

describe('a scan', () => {
  it('retries by itself after a lost connection', async () => {
    const inbox = createTestScanner(MESSAGES);
    const removeFault = inbox.google.faults.add({ kind: 'connectionDropped' });
    await inbox.clock.advanceBy(20_000);
    expect(inbox.getDeck()).toMatchObject({
      scanStatus: 'paused',
      scanFailure: 'network',
    });

    removeFault();
    await inbox.finishScan();

    expect(inbox.getDeck()).toMatchObject({
      bulkMessageCount: 14,
      scanFailure: null,
    });
  });

  it('stays failed after another error, and is no inbox zero', async () => {
    const inbox = createTestScanner([]);
    inbox.google.faults.add({
      kind: 'forbidden',
      method: 'messages.list',
      count: 1,
    });

    await inbox.clock.advanceBy(120_000);

    expect(inbox.getDeck()).toMatchObject({
      scanStatus: 'failed',
      scanFailure: 'forbidden',
      isExhausted: false,
    });
  });

  it('recovers from a failure on a rescan', async () => {
    const inbox = createTestScanner(MESSAGES);
    inbox.google.faults.add({
      kind: 'forbidden',
      method: 'messages.get',
      count: 1,
    });
    await inbox.advanceUntil(() => inbox.getDeck().scanStatus === 'failed');

    await inbox.rescanInbox();

    expect(inbox.getCardNames()).toEqual(['deals', 'news']);
  });

  it('waits out a quota error and drops no message', async () => {
    const inbox = createTestScanner(MESSAGES);
    const removeFault = inbox.google.faults.add({
      kind: 'quotaExceeded',
      method: 'messages.get',
    });
    await inbox.clock.advanceBy(30_000);
    expect(inbox.getDeck().scanStatus).toBe('waitingForQuota');

    removeFault();
    await inbox.finishScan();

    expect(inbox.getDeck().bulkMessageCount).toBe(14);
  });

  it('stops at 4,000 units a minute while the deck is full', async () => {
    const inbox = createTestScanner(
      Array.from({ length: 300 }, (_, index) => buildMail(`shop${index}`, 2)),
    );

    await inbox.clock.advanceBy(60_000);

    expect(inbox.getDeck().scanStatus).toBe('waitingForQuota');
    expect(inbox.google.quota.spentUnits).toBeLessThanOrEqual(4000);
  });

  it('skips a message that was purged after the list', async () => {
    const inbox = createTestScanner([buildMail('bank'), buildMail('club')], {
      mode: 'solo',
    });
    await inbox.clock.advanceBy(50);
    inbox.mailbox.purgeMessages(inbox.mailbox.getInboxIds('bank@shop.example'));

    await inbox.finishScan();

    expect(inbox.getCardNames()).toEqual(['club']);
  });

  it('sends and publishes nothing after stop', async () => {
    const inbox = createTestScanner(MESSAGES);
    await inbox.clock.advanceBy(150);
    const requestCount = inbox.google.requests.length;
    const deckCount = inbox.publishedDecks.length;

    inbox.scanner.stop();
    await inbox.clock.advanceBy(60_000);

    expect(inbox.google.requests).toHaveLength(requestCount);
    expect(inbox.publishedDecks).toHaveLength(deckCount);
  });
});
