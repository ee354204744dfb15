import { createTestGateway } from '../../../test/createTestGateway';
import { listAllMessages } from './listAllMessages';

describe('listAllMessages', () => {
  it('collects every page of 500', async () => {
    const { gateway, google, mailbox } = createTestGateway({
      messages: [{ from: 'news@shop.example', count: 1001 }],
    });
    const client = gateway.createClient({ getPriority: () => 'interactive' });

    const references = await listAllMessages(client, { labelIds: ['INBOX'] });

    expect(references.map(({ id }) => id)).toEqual(mailbox.getInboxIds());
    expect(google.requests).toHaveLength(3);
  });

  it('returns an id that is on two pages once', async () => {
    const [first, second] = ['1', '2'].map(id => ({ id, threadId: id }));
    const listMessages = jest
      .fn()
      .mockResolvedValueOnce({ messages: [first], nextPageToken: 'page-2' })
      .mockResolvedValueOnce({ messages: [first, second] });

    expect(await listAllMessages({ listMessages }, {})).toEqual([
      first,
      second,
    ]);
  });
});
