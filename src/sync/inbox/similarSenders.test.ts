import {
  buildMail,
  createTestScanner,
  scanInbox,
} from '../../../test/createTestScanner';

const SEEDS = [1, 2, 3, 4, 5];
const NEWS = 'news@shop.example';

describe('a sender that the search for another address finds too', () => {
  describe.each([
    ['a prefix', 'Other', 'payments-news@shop.example'],
    ['a plus tag', 'Other', 'news+bills@shop.example'],
    ['the address as its name', `"${NEWS}"`, 'a@b.example'],
  ])('because of %s', (_, name, address) => {
    it.each(SEEDS)(
      'has its own card once a header is read (seed %i)',
      async seed => {
        const similarMail = { from: `${name} <${address}>`, count: 2 };
        const { getDeck, mailbox } = await scanInbox(
          [
            buildMail('news', 20),
            similarMail,
            buildMail('news', 20),
            similarMail,
          ],
          { seed },
        );

        expect(getDeck().cards.map(card => card.messageIds)).toEqual([
          mailbox.getInboxIds(NEWS),
          mailbox.getInboxIds(address),
        ]);
      },
    );
  });

  it.each(SEEDS)(
    'lends no card its subject or unsubscribe link (seed %i)',
    async seed => {
      const invoices = buildMail('payments-news', 5, {
        subject: 'Invoice',
        unsubscribe: 'one-click',
      });
      const inbox = await scanInbox(
        [invoices, buildMail('news', 20), invoices],
        { seed },
      );

      const newsCards = inbox.publishedDecks
        .flatMap(deck => deck.cards)
        .filter(card => card.key === NEWS);
      expect(newsCards).not.toEqual([]);
      expect(JSON.stringify(newsCards)).not.toMatch(/Invoice|one-click/);
    },
  );

  it('holds up no other card when it has a new plus tag for each message', async () => {
    const inbox = createTestScanner([
      buildMail('news', 300),
      ...Array.from({ length: 200 }, (_, index) => buildMail(`news+${index}`)),
      buildMail('deals', 200),
    ]);

    await inbox.clock.advanceBy(2000);

    expect(inbox.getCardNames()).toContain('deals');
  });

  it('gets all of its mail once verification reports one header', async () => {
    const inbox = await scanInbox([
      buildMail('deals', 500),
      buildMail('news', 200),
      buildMail('payments-news', 3),
      buildMail('news', 200),
    ]);
    expect(inbox.getCardNames()).toEqual(['deals', 'news']);
    const [id = ''] = inbox.mailbox.getInboxIds('payments-news@shop.example');
    const client = inbox.gateway.createClient({
      getPriority: () => 'verification',
    });

    inbox.cache.recordSummary(
      await inbox.advanceUntilSettled(client.getMessageSummary(id)),
    );
    await inbox.finishScan();

    expect(inbox.getDeck().cards.map(card => card.messageIds.length)).toEqual([
      500, 400, 3,
    ]);
  });

  it('keeps its new mail when a rescan searches the other address again', async () => {
    const inbox = createTestScanner([
      buildMail('deals', 500),
      buildMail('news', 10),
      buildMail('payments-news', 2),
    ]);
    await inbox.finishScan();
    inbox.mailbox.deliverMail(
      buildMail('news', 80),
      buildMail('payments-news'),
    );

    await inbox.rescanInbox();

    expect(inbox.getDeck().cards.map(card => card.messageIds.length)).toEqual([
      500, 90, 3,
    ]);
  });
});
