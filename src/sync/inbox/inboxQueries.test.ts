import { buildMail, scanInbox } from '../../../test/createTestScanner';
import type { MessageSpec } from '../../../dev/fakeGoogle/mailbox/types';
import type { InboxQuery, SenderGroup } from '../../types/deck';

const UNREAD = { labelIds: ['INBOX', 'UNREAD'] };

describe('an inbox query', () => {
  it.each<[InboxQuery, Partial<MessageSpec>]>([
    ['promotions', { labelIds: ['INBOX', 'CATEGORY_PROMOTIONS'] }],
    ['social', { labelIds: ['INBOX', 'CATEGORY_SOCIAL'] }],
    ['unread', UNREAD],
    ['olderThanYear', { date: '2020-01-01T00:00:00Z' }],
    ['largerThan5Mb', { sizeBytes: 6_000_000 }],
  ])(
    '%s narrows the cards and counts to its mail',
    async (query, overrides) => {
      const inbox = await scanInbox([
        buildMail('deals', 9),
        buildMail('news', 5),
        buildMail('news', 3, overrides),
      ]);

      inbox.changeSettings({ query });
      await inbox.finishScan();

      expect(inbox.getDeck().cards.map(card => card.messageIds.length)).toEqual(
        [3],
      );
      expect(inbox.getDeck()).toMatchObject({
        bulkMessageCount: 3,
        inboxTotal: 17,
      });
    },
  );

  it('gives the cards their whole mail back when it is cleared', async () => {
    const inbox = await scanInbox(
      [buildMail('news', 5), buildMail('news', 3, UNREAD)],
      { query: 'unread' },
    );

    inbox.changeSettings({ query: 'everything' });
    await inbox.finishScan();

    expect(inbox.getTopCard().messageIds).toEqual(inbox.mailbox.getInboxIds());
  });

  it('ignores the responses to the query before it', async () => {
    const inbox = await scanInbox([buildMail('news', 5)]);
    inbox.scanner.rescan();
    await inbox.clock.advanceBy(50);

    inbox.changeSettings({ query: 'unread' });
    await inbox.finishScan();

    expect(inbox.getDeck()).toMatchObject({ cards: [], isExhausted: true });
  });
});

describe('loadWholeSenderGroup', () => {
  const scanUnreadMail = async () => {
    const inbox = await scanInbox(
      [
        buildMail('news', 2, UNREAD),
        buildMail('news', 5),
        buildMail('news', 1, { labelIds: ['INBOX', 'STARRED'] }),
        buildMail('payments-news'),
      ],
      { query: 'unread' },
    );
    const loadGroup = () =>
      inbox.advanceUntilSettled(
        inbox.scanner.loadWholeSenderGroup(inbox.getTopCard() as SenderGroup),
      );
    return { ...inbox, loadGroup };
  };

  it("returns the sender's unstarred, unkept and unclaimed inbox mail", async () => {
    const inbox = await scanUnreadMail();
    const ids = inbox.mailbox.getInboxIds();
    ids.slice(5, 6).forEach(id => inbox.keptIds.add(id));
    inbox.cache.claimMessages('action', ids.slice(6, 7));

    expect(await inbox.loadGroup()).toMatchObject({
      messageIds: ids.slice(0, 5),
      starredCount: 1,
      keptCount: 1,
    });
  });

  it('leaves the filtered deck as it is', async () => {
    const inbox = await scanUnreadMail();
    await inbox.loadGroup();

    inbox.cache.claimMessages('action', inbox.getTopCard().messageIds);

    expect(inbox.getDeck().isExhausted).toBe(true);
  });
});
