import { buildMail, createTestScanner } from '../../../test/createTestScanner';

const STARRED = buildMail('bank', 1, { labelIds: ['INBOX', 'STARRED'] });

/** Counting them takes more than one quota window. */
const MANY_SENDERS = Array.from({ length: 300 }, (_, index) =>
  buildMail(`shop${index}`, 2),
);

describe('while the scan waits for quota', () => {
  it('a card gets a header read that the scan had queued', async () => {
    const inbox = createTestScanner(
      Array.from({ length: 300 }, (_, index) =>
        buildMail(`shop${index}`, 1, { labelIds: STARRED.labelIds }),
      ),
      { mode: 'solo' },
    );
    await inbox.clock.advanceBy(20_000);
    const readIds = inbox.mailbox
      .getInboxIds()
      .filter(id => inbox.cache.getSummary(id));

    inbox.cache.claimMessages('action', readIds);
    await inbox.clock.advanceBy(1000);

    expect(inbox.getDeck().cards).toHaveLength(3);
  });

  it('SOLO shows an older card instead of none', async () => {
    const inbox = createTestScanner([...MANY_SENDERS, STARRED], {
      mode: 'solo',
    });
    await inbox.advanceUntil(
      () => inbox.getDeck().scanStatus === 'waitingForQuota',
    );

    await inbox.clock.advanceBy(1000);

    expect(inbox.getCardNames()).toEqual(['bank']);
  });

  it('a switch to SOLO still starts with the newest card', async () => {
    const inbox = createTestScanner([
      ...MANY_SENDERS.slice(0, 30),
      buildMail('club'),
      ...MANY_SENDERS.slice(30),
      STARRED,
    ]);
    await inbox.clock.advanceBy(20_000);

    inbox.changeSettings({ mode: 'solo' });
    await inbox.clock.advanceBy(3000);

    expect(inbox.getTopCard().fromName).toBe('club');
  });
});
