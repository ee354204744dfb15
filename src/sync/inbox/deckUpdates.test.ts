import {
  buildMail,
  createTestScanner,
  scanInbox,
} from '../../../test/createTestScanner';

const MESSAGES = [
  buildMail('deals', 9),
  buildMail('news', 5),
  buildMail('club', 2),
];

const MANY_SENDERS = Array.from({ length: 60 }, (_, index) =>
  buildMail(`shop${index}`, index + 2),
);

describe('during a scan', () => {
  it('the top card stays the same object', async () => {
    const inbox = await scanInbox(MANY_SENDERS);

    const topCards = inbox.publishedDecks.flatMap(deck =>
      deck.cards.slice(0, 1),
    );
    expect(new Set(topCards).size).toBe(1);
    expect(inbox.getCardNames().slice(1)).toEqual(['shop59', 'shop58']);
  });

  it('progress is published about four times a second', async () => {
    const inbox = createTestScanner(MANY_SENDERS);

    await inbox.clock.advanceBy(2000);

    expect(inbox.google.requests.length).toBeGreaterThan(80);
    expect(inbox.publishedDecks.length).toBeLessThanOrEqual(10);
  });
});

describe('a claim', () => {
  it('publishes the next cards at once, as the same objects', async () => {
    const inbox = await scanInbox(MESSAGES);
    const { cards } = inbox.getDeck();

    inbox.cache.claimMessages('action', inbox.getTopCard().messageIds);

    expect(inbox.publishedDecks.at(-1)?.cards[0]).toBe(cards[1]);
    expect(inbox.publishedDecks.at(-1)?.cards[1]).toBe(cards[2]);
  });

  it('of one message takes only that message off the top card', async () => {
    const inbox = await scanInbox(MESSAGES);
    const { messageIds } = inbox.getTopCard();

    inbox.cache.claimMessages('action', messageIds.slice(0, 1));

    expect(inbox.getTopCard().messageIds).toEqual(messageIds.slice(1));
    expect(JSON.stringify(inbox.getTopCard())).not.toContain('Message 1');
  });

  it("moves a sender's last message to SOLO", async () => {
    const inbox = await scanInbox([buildMail('club', 2)]);
    const { messageIds } = inbox.getTopCard();

    inbox.cache.claimMessages('action', messageIds.slice(0, 1));

    expect(inbox.getTopCard()).toMatchObject({
      mode: 'solo',
      key: messageIds[1],
    });
  });

  it('made before the first list keeps its mail off the cards', async () => {
    const inbox = createTestScanner(MESSAGES);

    inbox.cache.claimMessages(
      'resumed',
      inbox.mailbox.getInboxIds('deals@shop.example'),
    );
    await inbox.finishScan();

    expect(inbox.getCardNames()).toEqual(['news', 'club']);
  });

  it('returns its card behind the top card when it is released', async () => {
    const inbox = await scanInbox(MESSAGES);
    inbox.cache.claimMessages('action', inbox.getTopCard().messageIds);

    inbox.cache.releaseMessages('action');

    expect(inbox.getCardNames()).toEqual(['news', 'deals', 'club']);
  });

  it("takes the sender's last message out of SOLO when it is released", async () => {
    const inbox = await scanInbox(MESSAGES);
    inbox.cache.claimMessages('action', inbox.getTopCard().messageIds.slice(1));

    inbox.cache.releaseMessages('action');

    expect(inbox.getDeck()).toMatchObject({
      bulkMessageCount: 16,
      soloMessageCount: 0,
    });
  });

  it('outlasts the release of another claim on the same mail', async () => {
    const inbox = await scanInbox(MESSAGES);
    const { messageIds } = inbox.getTopCard();
    inbox.cache.claimMessages('first', messageIds);
    inbox.cache.claimMessages('second', messageIds);

    inbox.cache.releaseMessages('second');

    expect(inbox.getCardNames()).toEqual(['news', 'club']);
  });
});

describe('a settled action', () => {
  it('hides the mail that it kept', async () => {
    const inbox = await scanInbox(MESSAGES);
    const { messageIds } = inbox.getTopCard();
    messageIds.forEach(id => inbox.keptIds.add(id));

    inbox.cache.refreshKeptState(messageIds);

    expect(inbox.getCardNames()).toEqual(['news', 'club']);
  });

  it("updates Gmail's inbox total", async () => {
    const inbox = await scanInbox(MESSAGES);

    inbox.archiveMessages(inbox.getTopCard().messageIds);
    await inbox.finishScan();

    expect(inbox.getDeck()).toMatchObject({
      initialInboxTotal: 16,
      inboxTotal: 7,
    });
  });

  it('is not reverted by a list that started earlier', async () => {
    const inbox = await scanInbox(MESSAGES);
    inbox.scanner.rescan();
    await inbox.clock.advanceBy(50);

    inbox.archiveMessages(inbox.getTopCard().messageIds);
    await inbox.finishScan();

    expect(inbox.getCardNames()).toEqual(['news', 'club']);
  });
});

describe('an undo', () => {
  it('puts its card on top, whatever its size', async () => {
    const inbox = await scanInbox(MESSAGES);
    const ids = inbox.mailbox.getInboxIds('club@shop.example');
    inbox.archiveMessages(ids);

    inbox.restoreMessages(ids);

    expect(inbox.getCardNames()).toEqual(['club', 'deals', 'news']);
  });

  it('shows mail that was archived before the app started', async () => {
    const inbox = await scanInbox([
      ...MESSAGES,
      buildMail('bank', 3, { labelIds: [] }),
    ]);

    inbox.restoreMessages(inbox.mailbox.getIds({ from: 'bank@shop.example' }));
    await inbox.finishScan();

    expect(inbox.getCardNames()).toEqual(['bank', 'deals', 'news']);
  });

  it('is not reverted by a list that started earlier', async () => {
    const inbox = await scanInbox(MESSAGES);
    const { messageIds } = inbox.getTopCard();
    inbox.archiveMessages(messageIds);
    inbox.scanner.rescan();
    await inbox.clock.advanceBy(50);

    inbox.restoreMessages(messageIds);
    await inbox.finishScan();

    expect(inbox.getTopCard().messageIds).toEqual(messageIds);
  });
});
