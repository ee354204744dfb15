import {
  buildMail,
  createTestScanner,
  scanInbox,
} from '../../../test/createTestScanner';

const SOLO = { mode: 'solo' } as const;

describe('SOLO cards', () => {
  it('hold single, starred and addressless messages, newest first', async () => {
    const inbox = await scanInbox(
      [
        buildMail('news', 8),
        buildMail('bank', 1, { subject: 'Single' }),
        buildMail('news', 1, {
          subject: 'Starred',
          labelIds: ['INBOX', 'STARRED'],
        }),
        { from: null, subject: 'No sender' },
      ],
      SOLO,
    );

    expect(inbox.getDeck().cards).toMatchObject([
      { subject: 'Single', isStarred: false },
      { subject: 'Starred', isStarred: true },
      { subject: 'No sender', fromAddress: null },
    ]);
  });

  it('show an attachment, which a header read does not reveal', async () => {
    const attachments = [{ filename: 'bill.pdf', sizeBytes: 1000 }];
    const inbox = await scanInbox(
      [buildMail('bank', 1, { attachments }), buildMail('news')],
      SOLO,
    );

    expect(inbox.getDeck().cards).toMatchObject([
      { hasAttachment: true },
      { hasAttachment: false },
    ]);
  });

  it('show an attachment beyond the first 500', async () => {
    const attachments = [{ filename: 'bill.pdf', sizeBytes: 1000 }];
    const inbox = await scanInbox(
      [
        buildMail('bills', 600, { attachments }),
        buildMail('bank', 1, { attachments }),
      ],
      SOLO,
    );

    expect(inbox.getTopCard()).toMatchObject({ hasAttachment: true });
  });

  it('count the messages of their conversation that are still in the inbox', async () => {
    const inbox = await scanInbox(
      ['sales', 'support', 'billing'].map(name =>
        buildMail(name, 1, { threadId: 'abc' }),
      ),
      SOLO,
    );
    expect(inbox.getTopCard()).toMatchObject({ threadSiblingCount: 2 });

    inbox.archiveMessages(inbox.getTopCard().messageIds);

    expect(inbox.getTopCard()).toMatchObject({ threadSiblingCount: 1 });
  });

  it('appear before the scan has finished', async () => {
    const inbox = createTestScanner(
      Array.from({ length: 200 }, (_, index) => buildMail(`shop${index}`)),
      SOLO,
    );

    await inbox.clock.advanceBy(1000);

    expect(inbox.getCardNames()).toEqual(['shop0', 'shop1', 'shop2']);
    expect(inbox.getDeck().scanStatus).toBe('scanning');
  });

  it('hold every message with "Show every email in SOLO"', async () => {
    const inbox = await scanInbox(
      [buildMail('news', 2), buildMail('bank')],
      SOLO,
    );

    inbox.changeSettings({ isSoloInclusive: true });

    expect(inbox.getCardNames()).toEqual(['news', 'news', 'bank']);
  });

  it('start with the mail of a sender that is reviewed one by one', async () => {
    const inbox = await scanInbox([
      buildMail('bank'),
      buildMail('news', 2),
      buildMail('deals', 5),
    ]);

    inbox.scanner.reviewIndividually('news@shop.example');

    expect(inbox.getCardNames()).toEqual(['news', 'news', 'bank']);
    expect(inbox.getDeck()).toMatchObject({ mode: 'solo', bulkSenderCount: 1 });
    expect(inbox.modeSwitches).toEqual([]);
  });

  it('give that sender back when the user chooses BULK', async () => {
    const inbox = await scanInbox([buildMail('news', 3)]);
    inbox.scanner.reviewIndividually('news@shop.example');

    inbox.scanner.restoreChosenMode();

    expect(inbox.getTopCard()).toMatchObject({
      mode: 'bulk',
      fromName: 'news',
    });
  });
});

describe('the automatic mode switch', () => {
  it('waits for the scan to finish', async () => {
    const inbox = await scanInbox([buildMail('news', 300)], SOLO);

    expect(
      inbox.publishedDecks.find(deck => deck.mode === 'bulk'),
    ).toMatchObject({ attributedCount: 300 });
    expect(inbox.modeSwitches).toEqual(['bulk']);
  });

  it('happens when the user empties a mode', async () => {
    const inbox = await scanInbox([buildMail('news', 2), buildMail('bank')]);

    inbox.cache.claimMessages('action', inbox.getTopCard().messageIds);

    expect(inbox.getCardNames()).toEqual(['bank']);
    expect(inbox.modeSwitches).toEqual(['solo']);
  });

  it('is silently reverted when that swipe is undone', async () => {
    const inbox = await scanInbox([buildMail('news', 2), buildMail('bank')]);
    const { messageIds } = inbox.getTopCard();
    inbox.archiveMessages(messageIds);

    inbox.restoreMessages(messageIds);

    expect(inbox.getCardNames()).toEqual(['news']);
    expect(inbox.modeSwitches).toEqual(['solo']);
  });

  it('happens again when the user picks the empty mode again', async () => {
    const inbox = await scanInbox([buildMail('news', 2)], SOLO);

    inbox.scanner.restoreChosenMode();
    await inbox.finishScan();

    expect(inbox.modeSwitches).toEqual(['bulk', 'bulk']);
  });

  it('does not happen in an empty inbox', async () => {
    const inbox = await scanInbox([]);

    expect(inbox.getDeck()).toMatchObject({ mode: 'bulk', isExhausted: true });
    expect(inbox.modeSwitches).toEqual([]);
  });
});
