import { createVirtualClock } from '../virtualClock';
import { Mailbox } from './Mailbox';
import type { MessageSpec } from './types';

const from = 'news@shop.example';
const NOW_MS = Date.UTC(2027, 0, 12);

const createMailbox = (...specs: MessageSpec[]) =>
  new Mailbox('player@example.com', specs, createVirtualClock(NOW_MS));

const searchIds = (mailbox: Mailbox, query: string, includeSpamTrash = false) =>
  mailbox
    .searchMessages({ query, includeSpamTrash }, Infinity)
    .map(({ id }) => id);

describe('search', () => {
  it.each([
    'Shop <NEWS@shop.example>',
    'payments-news@shop.example',
    'big.news@shop.example',
    'news@shop.example.au',
    'news+weekly@shop.example',
    '"news@shop.example" <other@mailer.example>',
  ])('from:news@shop.example matches %s, quoted or not', header => {
    const mailbox = createMailbox(
      { from: header, id: 'match' },
      { from: 'help@shop.example' },
    );
    expect(searchIds(mailbox, `from:${from}`)).toEqual(['match']);
    expect(searchIds(mailbox, `from:"${from}"`)).toEqual(['match']);
  });

  it.each<[string, Partial<MessageSpec>]>([
    ['is:starred', { labelIds: ['STARRED'] }],
    ['is:unread', { labelIds: ['UNREAD'] }],
    ['category:promotions', { labelIds: ['CATEGORY_PROMOTIONS'] }],
    ['category:social', { labelIds: ['CATEGORY_SOCIAL'] }],
    ['has:attachment', { attachments: [{ filename: 'a.pdf', sizeBytes: 1 }] }],
    ['older_than:1y', { date: '2026-01-11T00:00:00Z' }],
    ['larger:5M', { sizeBytes: 6_000_000 }],
    [`after:${NOW_MS / 1000 - 1}`, { date: NOW_MS }],
    ['from:"help@shop.example"', { from: 'help@shop.example' }],
  ])('%s and its negation split the mailbox', (term, spec) => {
    const mailbox = createMailbox(
      { from, id: 'match', ...spec },
      { from, id: 'other' },
    );
    expect(searchIds(mailbox, term)).toEqual(['match']);
    expect(searchIds(mailbox, `-${term}`)).toEqual(['other']);
  });

  it('binds OR tighter than AND', () => {
    const mailbox = createMailbox(
      { from: 'a@one.example', id: 'match', labelIds: ['UNREAD'] },
      { from: 'b@two.example' },
    );
    expect(searchIds(mailbox, 'is:unread from:one OR from:two')).toEqual([
      'match',
    ]);
  });

  it('lists Trash only with includeSpamTrash', () => {
    const mailbox = createMailbox({ from, id: 'deleted', labelIds: ['TRASH'] });
    expect(searchIds(mailbox, '')).toEqual([]);
    expect(searchIds(mailbox, '', true)).toEqual(['deleted']);
  });

  it('no longer finds a purged message', () => {
    const mailbox = createMailbox({ from, id: 'purged' });
    mailbox.purgeMessages(['purged']);
    expect(searchIds(mailbox, `from:${from}`)).toEqual([]);
  });

  it.each(['subject:sale', 'sale', 'from:"open', 'from:a OR'])(
    'throws for %s',
    query => {
      expect(() => searchIds(createMailbox(), query)).toThrow(
        'does not implement the search term',
      );
    },
  );
});

describe('a filter', () => {
  it('makes new mail of the sender skip the inbox', () => {
    const mailbox = createMailbox({ from, id: 'old' });
    mailbox.addFilter({ from });
    mailbox.deliverMail({ from }, { from: 'help@shop.example', id: 'other' });
    expect(mailbox.getInboxIds()).toEqual(['other', 'old']);
  });

  it('also matches a similar address', () => {
    const mailbox = createMailbox();
    mailbox.addFilter({ from });
    mailbox.deliverMail({ from: `payments-${from}` });
    expect(mailbox.getInboxIds()).toEqual([]);
  });

  it('spares the addresses in negatedQuery', () => {
    const mailbox = createMailbox();
    mailbox.addFilter({
      from,
      negatedQuery: `from:"big.${from}" OR from:"payments-${from}"`,
    });
    mailbox.deliverMail({ from }, { from: `payments-${from}`, id: 'spared' });
    expect(mailbox.getInboxIds()).toEqual(['spared']);
  });
});
