import {
  buildMail,
  createTestScanner,
  scanInbox,
} from '../../../test/createTestScanner';

const MESSAGES = [
  buildMail('deals', 9),
  buildMail('news', 5),
  buildMail('bank'),
];

describe('a rescan', () => {
  it('reads the headers of new mail only', async () => {
    const inbox = await scanInbox(MESSAGES);
    const readCount = inbox.google.getRequests('messages.get').length;
    inbox.mailbox.deliverMail(buildMail('club'));

    await inbox.rescanInbox();

    expect(inbox.getDeck().soloMessageCount).toBe(2);
    expect(inbox.google.getRequests('messages.get')).toHaveLength(
      readCount + 1,
    );
  });

  it('adds new mail to every card but the top one', async () => {
    const inbox = await scanInbox(MESSAGES);
    inbox.mailbox.deliverMail(buildMail('deals'), buildMail('news'));

    await inbox.rescanInbox();

    expect(inbox.getDeck().cards.map(card => card.messageIds.length)).toEqual([
      9, 6,
    ]);
  });

  it('drops the top card when its mail has left the inbox', async () => {
    const inbox = await scanInbox(MESSAGES);
    inbox.mailbox.trashMessages(inbox.getTopCard().messageIds);

    await inbox.rescanInbox();

    expect(inbox.getCardNames()).toEqual(['news']);
  });

  it('moves a newly starred message to SOLO', async () => {
    const inbox = await scanInbox(MESSAGES);
    inbox.mailbox.starMessages(inbox.getTopCard().messageIds.slice(0, 1));

    await inbox.rescanInbox();

    expect(inbox.getTopCard().messageIds).toHaveLength(8);
    expect(inbox.getDeck().soloMessageCount).toBe(2);
  });

  it('shows mail that is no longer kept', async () => {
    const inbox = createTestScanner(MESSAGES);
    inbox.mailbox.getInboxIds().forEach(id => inbox.keptIds.add(id));
    await inbox.finishScan();
    inbox.keptIds.clear();

    await inbox.rescanInbox();

    expect(inbox.getCardNames()).toEqual(['deals', 'news']);
  });

  it('follows a change of mode', async () => {
    const inbox = await scanInbox(MESSAGES);
    inbox.mailbox.deliverMail(buildMail('club'));

    inbox.changeSettings({ mode: 'solo' });
    await inbox.finishScan();

    expect(inbox.getCardNames()).toContain('club');
  });

  it('does not follow settings that are unchanged', async () => {
    const inbox = await scanInbox(MESSAGES);
    const requestCount = inbox.google.requests.length;

    inbox.changeSettings({});
    await inbox.finishScan();

    expect(inbox.google.requests).toHaveLength(requestCount);
  });

  it('lists once when it is requested twice in one tick', async () => {
    const inbox = await scanInbox(MESSAGES);
    const { spentUnits } = inbox.google.quota;

    inbox.scanner.rescan();
    await inbox.rescanInbox();

    expect(inbox.google.quota.spentUnits - spentUnits).toBe(16);
  });
});

describe('an inbox of more than 2,000 messages', () => {
  const LARGE_INBOX = [
    buildMail('deals', 1500),
    buildMail('news', 700),
    buildMail('club', 30),
  ];
  const SMALL_SENDERS = ['bank', 'gym', 'vet'].map(name => buildMail(name, 2));

  it('is listed up to 2,000', async () => {
    const inbox = await scanInbox([...SMALL_SENDERS, ...LARGE_INBOX]);

    expect(inbox.getDeck()).toMatchObject({
      listedCount: 2000,
      bulkSenderCount: 5,
    });
  });

  it("puts a sender's mail beyond the 2,000 on its card", async () => {
    const inbox = await scanInbox([...SMALL_SENDERS, ...LARGE_INBOX]);

    expect(inbox.getDeck().cards[1]?.messageIds).toEqual(
      inbox.mailbox.getInboxIds('news@shop.example'),
    );
  });

  it('does not count kept mail toward the 2,000', async () => {
    const inbox = createTestScanner([...SMALL_SENDERS, ...LARGE_INBOX]);
    inbox.mailbox
      .getInboxIds('deals@shop.example')
      .forEach(id => inbox.keptIds.add(id));

    await inbox.finishScan();

    expect(inbox.getDeck().listedCount).toBe(736);
  });

  it('is scanned further when the cards run out', async () => {
    const inbox = await scanInbox([...SMALL_SENDERS, ...LARGE_INBOX]);

    inbox.archiveMessages(inbox.mailbox.getInboxIds().slice(0, -30));
    await inbox.finishScan();

    expect(inbox.getCardNames()).toEqual(['club']);
    expect(inbox.publishedDecks.filter(deck => deck.isExhausted)).toEqual([]);
  });

  it('switches the mode when 2,000 messages give the chosen one no card', async () => {
    const inbox = await scanInbox(LARGE_INBOX, { mode: 'solo' });

    expect(inbox.modeSwitches).toEqual(['bulk']);
  });

  it('notices that mail beyond the 2,000 has left', async () => {
    const inbox = await scanInbox([...SMALL_SENDERS, ...LARGE_INBOX]);
    inbox.mailbox.archiveMessages(
      inbox.mailbox.getInboxIds('news@shop.example').slice(-100),
    );

    await inbox.rescanInbox();

    expect(inbox.getDeck().cards[1]?.messageIds).toHaveLength(600);
  });
});
