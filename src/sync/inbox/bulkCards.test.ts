import {
  buildMail,
  createTestScanner,
  scanInbox,
} from '../../../test/createTestScanner';

describe('BULK cards', () => {
  it('hold the senders with two or more messages, largest first', async () => {
    const inbox = await scanInbox([
      buildMail('bank'),
      buildMail('news', 2),
      buildMail('deals', 9),
    ]);

    expect(inbox.getCardNames()).toEqual(['deals', 'news']);
    expect(inbox.getDeck()).toMatchObject({
      bulkSenderCount: 2,
      bulkMessageCount: 11,
      soloMessageCount: 1,
    });
  });

  it('group addresses that differ only in case', async () => {
    const inbox = await scanInbox([
      { from: 'News@Shop.example' },
      { from: 'news@shop.example' },
    ]);

    expect(inbox.getTopCard()).toMatchObject({
      key: 'news@shop.example',
      messageIds: inbox.mailbox.getInboxIds(),
    });
  });

  it('show the dates of the newest and the oldest message', async () => {
    const newest = '2026-12-01T00:00:00.000Z';
    const oldest = '2024-03-01T00:00:00.000Z';
    const inbox = await scanInbox([
      buildMail('news', 1, { date: newest }),
      buildMail('news', 60, { date: '2025-06-01T00:00:00.000Z' }),
      buildMail('news', 1, { date: oldest }),
    ]);

    expect(inbox.getTopCard()).toMatchObject({ newest, oldest });
  });

  it('list three subjects, the newest first', async () => {
    const inbox = await scanInbox([buildMail('news', 4)]);

    expect(inbox.getTopCard()).toMatchObject({
      previews: [1, 2, 3].map(number => ({ subject: `Message ${number}` })),
    });
  });

  it('take the unsubscribe method from an older message if the newest has none', async () => {
    const inbox = await scanInbox([
      buildMail('news'),
      buildMail('news', 1, { unsubscribe: 'mailto' }),
    ]);

    expect(inbox.getTopCard()).toMatchObject({
      unsubscribeMethods: [{ method: 'mailto' }],
    });
  });

  it('show the domain when one address uses several display names', async () => {
    const inbox = await scanInbox([
      { from: 'Chess Club <notify@groups.example>' },
      { from: 'Book Club <notify@groups.example>' },
    ]);

    expect(inbox.getCardNames()).toEqual(['groups.example']);
  });

  it('leave out starred and kept mail, and say how much stays', async () => {
    const inbox = createTestScanner([
      buildMail('news', 5),
      buildMail('news', 1, { labelIds: ['INBOX', 'STARRED'] }),
    ]);
    const ids = inbox.mailbox.getInboxIds();
    ids.slice(0, 2).forEach(id => inbox.keptIds.add(id));

    await inbox.finishScan();

    expect(inbox.getTopCard()).toMatchObject({
      messageIds: ids.slice(2, 5),
      starredCount: 1,
      keptCount: 2,
    });
  });

  it('group an address that cannot be quoted by its headers alone', async () => {
    const inbox = await scanInbox([
      { from: 'Odd <-odd@shop.example>', count: 12 },
    ]);

    expect(inbox.getTopCard().messageIds).toEqual(inbox.mailbox.getInboxIds());
    expect(
      inbox.google.requests.filter(({ url }) => url.includes('odd')),
    ).toEqual([]);
  });

  it('cost about one header read per sender', async () => {
    const inbox = await scanInbox(
      Array.from({ length: 40 }, (_, index) => buildMail(`shop${index}`, 20)),
    );

    expect(inbox.getDeck().bulkMessageCount).toBe(800);
    expect(inbox.google.getRequests('messages.get').length).toBeLessThan(80);
  });
});
