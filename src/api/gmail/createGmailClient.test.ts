import { createFakeGoogle } from '../../../dev/fakeGoogle/createFakeGoogle';
import { createInProcessAdapter } from '../../../dev/fakeGoogle/createInProcessAdapter';
import type { MessageSpec } from '../../../dev/fakeGoogle/mailbox/types';
import { createVirtualClock } from '../../../dev/fakeGoogle/virtualClock';
import { AppError } from '../../types/failure';
import { createGmailClient } from './createGmailClient';

const EMAIL = 'owner@example.com';
const SENDER = 'news+eu@shop.example';

const createFixture = (spec: Partial<MessageSpec> = {}) => {
  const google = createFakeGoogle({ clock: createVirtualClock() });
  const { mailbox } = google.addAccount({
    email: EMAIL,
    messages: [
      { id: 'a1', from: `Shop <${SENDER}>`, ...spec },
      { from: 'desk@bank.example', count: 2 },
    ],
  });
  const tokenSource = {
    getAccessToken: async () => google.issueAccessToken(EMAIL),
    renewAccessToken: jest.fn(async () => google.issueAccessToken(EMAIL)),
  };
  const client = createGmailClient(
    'https://gmail.test',
    tokenSource,
    createInProcessAdapter(google),
  );
  return { google, mailbox, tokenSource, client };
};

describe('reading', () => {
  test('lists the messages that match every label and the query', async () => {
    const { client } = createFixture({ labelIds: ['INBOX', 'STARRED'] });

    const page = await client.listMessages({
      labelIds: ['INBOX', 'STARRED'],
      query: `from:"${SENDER}"`,
      pageSize: 10,
    });

    expect(page.messages).toMatchObject([{ id: 'a1' }]);
  });

  test('continues a list from its page token', async () => {
    const { client } = createFixture();
    const { nextPageToken } = await client.listMessages({ pageSize: 2 });

    const page = await client.listMessages({
      pageSize: 2,
      pageToken: nextPageToken,
    });

    expect(page).toEqual({ messages: [expect.anything()] });
  });

  test('returns an empty page when nothing matches', async () => {
    const { client } = createFixture();

    expect(
      await client.listMessages({ labelIds: ['STARRED'], pageSize: 10 }),
    ).toEqual({ messages: [] });
  });

  test('reads a summary from the headers', async () => {
    const { client } = createFixture({
      subject: '=?UTF-8?Q?Caf=C3=A9?=',
      snippet: "It's <new>",
      date: '2026-03-04T05:06:07.000Z',
      sizeBytes: 1234,
      headers: { 'LIST-UNSUBSCRIBE': '<https://shop.example/leave>' },
    });

    expect(await client.getMessageSummary('a1')).toMatchObject({
      labelIds: ['INBOX'],
      fromName: 'Shop',
      fromAddress: SENDER,
      subject: 'Café',
      snippet: "It's <new>",
      date: '2026-03-04T05:06:07.000Z',
      sizeBytes: 1234,
      listUnsubscribe: '<https://shop.example/leave>',
      listUnsubscribePost: null,
    });
  });

  test('reads a message without a sender, a subject or labels', async () => {
    const { client } = createFixture({
      from: null,
      subject: null,
      labelIds: [],
    });

    expect(await client.getMessageSummary('a1')).toMatchObject({
      fromAddress: null,
      subject: '',
      labelIds: [],
    });
  });

  test('reads the inbox total', async () => {
    expect(await createFixture().client.getInboxTotal()).toBe(3);
  });
});

describe('writing', () => {
  test('changes the labels of one message', async () => {
    const { client, mailbox } = createFixture();

    await client.modifyMessage('a1', { removeLabelIds: ['INBOX'] });

    expect(mailbox.getLabels('a1')).toEqual([]);
  });

  test('changes the labels of several messages', async () => {
    const { client, mailbox } = createFixture();

    await client.modifyMessages(mailbox.getInboxIds(), {
      addLabelIds: ['TRASH'],
      removeLabelIds: ['INBOX'],
    });

    expect(mailbox.getTrashIds()).toHaveLength(3);
  });

  test('trashes a message', async () => {
    const { client, mailbox } = createFixture();

    await client.trashMessage('a1');

    expect(mailbox.getTrashIds()).toEqual(['a1']);
  });

  test('untrashes a message', async () => {
    const { client, mailbox } = createFixture({ labelIds: ['TRASH'] });

    await client.untrashMessage('a1');

    expect(mailbox.getTrashIds()).toEqual([]);
  });

  test('sends a message', async () => {
    const { client, mailbox } = createFixture();

    await client.sendMessage({ from: EMAIL, to: SENDER, subject: 'stop' });

    expect(mailbox.sentMail).toMatchObject([
      { recipients: [SENDER], subject: 'stop' },
    ]);
  });
});

describe('filters', () => {
  test('lists a created filter with its criteria', async () => {
    const { client } = createFixture();
    const blockCriteria = { from: SENDER, negatedQuery: 'from:"a@b.example"' };

    const id = await client.createFilter(blockCriteria);

    expect(await client.listFilters()).toEqual([{ id, blockCriteria }]);
  });

  test('deletes a filter', async () => {
    const { client } = createFixture();

    await client.deleteFilter(await client.createFilter({ from: SENDER }));

    expect(await client.listFilters()).toEqual([]);
  });

  test('accepts the deletion of a filter that is gone', async () => {
    const { client } = createFixture();

    await expect(client.deleteFilter('unknown')).resolves.toBeUndefined();
  });

  test('reports a duplicate filter', async () => {
    const { client } = createFixture();
    await client.createFilter({ from: SENDER });

    await expect(client.createFilter({ from: SENDER })).rejects.toMatchObject({
      kind: 'duplicate_filter',
    });
  });
});

describe('failures', () => {
  test.each([
    ['quotaExceeded', 'rate_limited'],
    ['tooManyRequests', 'rate_limited'],
    ['forbidden', 'forbidden'],
    ['scopeDenied', 'scope_denied'],
    ['serverError', 'server_error'],
    ['preconditionFailed', 'server_error'],
    ['noMailbox', 'no_mailbox'],
    ['connectionDropped', 'network'],
  ] as const)('reports %s as %s without a retry', async (fault, kind) => {
    const { client, google } = createFixture();
    google.faults.add({ kind: fault, count: 1 });

    await expect(client.getInboxTotal()).rejects.toMatchObject({ kind });
  });

  test('reports a purged message as not found', async () => {
    const { client, mailbox } = createFixture();
    mailbox.purgeMessages(['a1']);

    await expect(client.getFullMessage('a1')).rejects.toMatchObject({
      kind: 'not_found',
    });
  });

  test('repeats a request with a renewed token after a 401', async () => {
    const { client, tokenSource } = createFixture();
    tokenSource.getAccessToken = async () => 'expired';

    expect(await client.getInboxTotal()).toBe(3);
    expect(tokenSource.renewAccessToken).toHaveBeenCalledWith('expired');
  });

  test('gives up when the renewed token is refused too', async () => {
    const { client, google } = createFixture();
    google.faults.add({ kind: 'unauthorized', count: 2 });

    await expect(client.getInboxTotal()).rejects.toMatchObject({
      kind: 'unauthorized',
    });
  });

  test('does not report an outage during renewal as a refusal', async () => {
    const { client, google, tokenSource } = createFixture();
    const outage = new AppError('auth_unavailable', 'No token');
    google.faults.add({ kind: 'unauthorized' });
    tokenSource.renewAccessToken.mockRejectedValue(outage);

    await expect(client.getInboxTotal()).rejects.toBe(outage);
  });
});
