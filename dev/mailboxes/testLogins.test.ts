import { createFakeGoogle } from '../fakeGoogle/createFakeGoogle';
import { buildPayload } from '../fakeGoogle/gmail/messageParts';
import { createVirtualClock } from '../fakeGoogle/virtualClock';
import { buildTestLogin, type TestLoginName } from './testLogins';

const searchLogin = (name: TestLoginName, query = '') => {
  const clock = createVirtualClock();
  const { mailbox } = createFakeGoogle({ clock }).addAccount(
    buildTestLogin(name, clock.now()),
  );
  return mailbox.searchMessages({ labelIds: ['INBOX'], query }, Infinity);
};

it.each([
  ['small', 120],
  ['large', 2000],
  ['huge', 20_000],
  ['empty', 0],
] as const)('the %s inbox holds %d messages', (name, count) => {
  expect(searchLogin(name)).toHaveLength(count);
});

describe('the small inbox', () => {
  it('has 25 senders', () => {
    expect(
      new Set(searchLogin('small').map(message => message.fromAddress)).size,
    ).toBe(25);
  });

  it('has a sender with exactly 12 unstarred messages', () => {
    expect(
      searchLogin('small', 'from:hello@pixelweekly.example -is:starred'),
    ).toHaveLength(12);
  });

  it.each([
    'is:starred',
    'is:unread',
    'has:attachment',
    'category:promotions',
    'category:social',
    'older_than:1y',
    'larger:5M',
  ])('is narrowed but not emptied by %s', query => {
    const { length } = searchLogin('small', query);
    expect(length).toBeGreaterThan(0);
    expect(length).toBeLessThan(120);
  });

  it('has two addresses that differ only by a prefix', () => {
    const addresses = searchLogin('small', 'from:news@kettle.example').map(
      message => message.fromAddress,
    );
    expect(new Set(addresses)).toEqual(
      new Set(['news@kettle.example', 'payments-news@kettle.example']),
    );
  });

  it('offers every unsubscribe method, and none', () => {
    const methods = searchLogin('small').map(({ spec }) => spec.unsubscribe);
    expect(new Set(methods)).toEqual(
      new Set(['one-click', 'web', 'mailto', undefined]),
    );
  });

  it('has a conversation', () => {
    const threadIds = searchLogin('small').map(message => message.threadId);
    expect(new Set(threadIds).size).toBeLessThan(threadIds.length);
  });
});

it.each([
  ['annual@trailpost.example', 1],
  ['cron@homeserver.example', 8],
])('the unusual inbox has a body from %s of %d MB', (address, megabytes) => {
  const sizes = searchLogin('unusual', `from:${address}`).map(
    ({ spec }) => buildPayload(spec).body.size / 2 ** 20,
  );
  expect(sizes).toEqual([expect.closeTo(megabytes, 1)]);
});
