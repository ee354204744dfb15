import { Buffer } from 'node:buffer';
import { gmail, type gmail_v1 } from '@googleapis/gmail';
import { createFakeGoogle } from '../createFakeGoogle';
import type { MessageSpec } from '../mailbox/types';
import { MODIFY_SCOPE } from '../oauth/scopes';
import { serveOnLoopback, type LoopbackServer } from '../serveOnLoopback';
import { createVirtualClock } from '../virtualClock';

const EMAIL = 'player@example.com';
const from = 'news@shop.example';
const id = 'first';
const userId = 'me';
const BLOCK_FILTER = {
  criteria: { from },
  action: { removeLabelIds: ['INBOX'] },
};

let server: LoopbackServer;

afterEach(() => server.close());

/** Points Google's own client at the fake. */
const setUp = async (
  message: Partial<MessageSpec> = { id },
  scopes?: string[],
) => {
  const clock = createVirtualClock();
  const google = createFakeGoogle({ clock });
  const { mailbox } = google.addAccount({
    email: EMAIL,
    messages: [{ from, ...message }],
  });
  server = await serveOnLoopback(google.app);
  const { messages, labels, settings } = gmail({
    version: 'v1',
    rootUrl: server.url,
    headers: {
      Authorization: `Bearer ${google.issueAccessToken(EMAIL, { scopes })}`,
    },
    noProxy: [server.url],
    retry: false,
  }).users;
  return {
    clock,
    google,
    mailbox,
    messages,
    labels,
    filters: settings.filters,
  };
};

const decodeBody = (body?: gmail_v1.Schema$MessagePartBody) =>
  Buffer.from(body?.data ?? '', 'base64url').toString();

describe('messages.list', () => {
  it('pages through every id, newest first', async () => {
    const { messages, mailbox } = await setUp({ count: 150 });
    const first = await messages.list({ userId });
    const second = await messages.list({
      userId,
      pageToken: first.data.nextPageToken!,
    });
    const ids = [...first.data.messages!, ...second.data.messages!].map(
      message => message.id,
    );
    expect(ids).toEqual(mailbox.getInboxIds());
    expect(second.data.nextPageToken).toBeUndefined();
  });

  it('returns at most 500 ids', async () => {
    const { messages } = await setUp({ count: 501 });
    const { data } = await messages.list({ userId, maxResults: 1000 });
    expect(data.messages).toHaveLength(500);
  });

  it('omits messages from an empty list', async () => {
    const { messages } = await setUp();
    const { data } = await messages.list({
      userId,
      labelIds: ['INBOX', 'STARRED'],
    });
    expect(data).toEqual({ resultSizeEstimate: 0 });
  });

  it('responds with 204 when fields selects nothing', async () => {
    const { messages } = await setUp();
    const { status } = await messages.list({
      userId,
      q: 'is:starred',
      fields: 'messages(id),nextPageToken',
    });
    expect(status).toBe(204);
  });
});

describe('messages.get', () => {
  const attachments = [{ filename: 'Invoice.pdf', sizeBytes: 900 }];

  it('gives the requested headers and no parts in metadata', async () => {
    const { messages } = await setUp({ id, attachments });
    const { data } = await messages.get({
      userId,
      id,
      format: 'metadata',
      metadataHeaders: ['From', 'Cc'],
    });
    expect(data.payload).toEqual({ headers: [{ name: 'From', value: from }] });
  });

  it('escapes the snippet', async () => {
    const { messages } = await setUp({ id, text: 'Fish & chips' });
    const { data } = await messages.get({ userId, id, format: 'minimal' });
    expect(data.snippet).toBe('Fish &amp; chips');
  });

  it('gives the MIME tree in full', async () => {
    const { messages } = await setUp({ id, text: 'Grüße', attachments });
    const { data } = await messages.get({ userId, id });
    const [textPart, attachmentPart] = data.payload!.parts!;
    expect(decodeBody(textPart?.body)).toBe('Grüße');
    expect(attachmentPart).toMatchObject({
      filename: 'Invoice.pdf',
      body: { size: 900 },
    });
  });

  it('serves a body by attachment id', async () => {
    const { messages } = await setUp({
      id,
      body: { mimeType: 'text/plain', content: 'Hello', hasAttachmentId: true },
    });
    const { data } = await messages.get({ userId, id });
    const attachment = await messages.attachments.get({
      userId,
      messageId: id,
      id: data.payload!.body!.attachmentId!,
    });
    expect(decodeBody(attachment.data)).toBe('Hello');
  });

  it.each([
    ['metadata', 20],
    ['full', 60],
  ])('charges format %s %d units', async (format, units) => {
    const { messages, google } = await setUp();
    await messages.get({ userId, id, format });
    expect(google.quota.spentUnits).toBe(units);
  });
});

describe('labels', () => {
  it('counts the inbox', async () => {
    const { labels } = await setUp({ count: 3 });
    const { data } = await labels.get({ userId, id: 'INBOX' });
    expect(data.messagesTotal).toBe(3);
  });

  it('archives with modify', async () => {
    const { messages, mailbox } = await setUp();
    await messages.modify({
      userId,
      id,
      requestBody: { removeLabelIds: ['INBOX'] },
    });
    expect(mailbox.getInboxIds()).toEqual([]);
  });

  it('does not restore INBOX on untrash', async () => {
    const { messages, mailbox } = await setUp();
    await messages.trash({ userId, id });
    await messages.untrash({ userId, id });
    expect(mailbox.getLabels(id)).toEqual([]);
  });

  it('ignores unknown ids in batchModify', async () => {
    const { messages, mailbox } = await setUp();
    await messages.batchModify({
      userId,
      requestBody: { ids: ['unknown', id], addLabelIds: ['TRASH'] },
    });
    expect(mailbox.getTrashIds()).toEqual([id]);
  });

  it('refuses more than 1,000 ids in batchModify', async () => {
    const { messages } = await setUp();
    const requestBody = { ids: Array(1001).fill(id), addLabelIds: ['TRASH'] };
    await expect(
      messages.batchModify({ userId, requestBody }),
    ).rejects.toMatchObject({ status: 400 });
  });

  it('refuses to add SENT', async () => {
    const { messages } = await setUp();
    await expect(
      messages.modify({ userId, id, requestBody: { addLabelIds: ['SENT'] } }),
    ).rejects.toThrow('Invalid label: SENT');
  });
});

describe('filters', () => {
  it('lists a created filter', async () => {
    const { filters } = await setUp();
    const created = await filters.create({ userId, requestBody: BLOCK_FILTER });
    const { data } = await filters.list({ userId });
    expect(data.filter).toEqual([{ id: created.data.id, ...BLOCK_FILTER }]);
  });

  it('deletes a filter', async () => {
    const { filters, mailbox } = await setUp();
    await filters.delete({ userId, id: mailbox.addFilter({ from }).id });
    expect(mailbox.filters).toEqual([]);
  });

  it('refuses a duplicate', async () => {
    const { filters, mailbox } = await setUp();
    mailbox.addFilter({ from });
    await expect(
      filters.create({ userId, requestBody: BLOCK_FILTER }),
    ).rejects.toThrow('Filter already exists');
  });

  it('fails with 500 at 1,000 filters', async () => {
    const { filters, mailbox } = await setUp();
    for (let index = 0; index < 1000; index += 1) {
      mailbox.addFilter({ from: `sender${index}@shop.example` });
    }
    await expect(
      filters.create({ userId, requestBody: BLOCK_FILTER }),
    ).rejects.toMatchObject({ status: 500 });
  });

  it('requires the settings scope', async () => {
    const { filters } = await setUp({}, [MODIFY_SCOPE]);
    await expect(
      filters.create({ userId, requestBody: BLOCK_FILTER }),
    ).rejects.toThrow('insufficient authentication scopes');
  });
});

it('records sent mail with every recipient', async () => {
  const { messages, mailbox } = await setUp();
  const raw =
    'To: <leave@shop.example>\r\nBcc: copy@shop.example\r\nSubject: =?utf-8?B?QWRpw7Nz?=\r\n\r\nStop';
  await messages.send({
    userId,
    requestBody: { raw: Buffer.from(raw).toString('base64url') },
  });
  expect(mailbox.sentMail).toEqual([
    {
      recipients: ['leave@shop.example', 'copy@shop.example'],
      subject: 'Adiós',
      body: 'Stop',
      raw,
    },
  ]);
});

it('refuses an access token after an hour', async () => {
  const { messages, clock } = await setUp();
  await clock.advanceBy(3_600_000);
  await expect(messages.list({ userId })).rejects.toMatchObject({
    status: 401,
  });
});

it('closes the socket when the connection drops', async () => {
  const { messages, google } = await setUp();
  google.faults.add({ kind: 'connectionDropped' });
  await expect(messages.list({ userId })).rejects.toMatchObject({
    response: undefined,
  });
});
