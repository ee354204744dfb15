import { TEST_LOGINS } from '../mailboxes/testLogins';
import { createDevelopmentApp } from './createDevelopmentApp';
import { createVirtualClock } from './virtualClock';

const PREVIEW_URL = 'http://localhost:5173';
const MAILBOX_PATH = `/control/accounts/${TEST_LOGINS.empty}`;

const app = createDevelopmentApp({ clock: createVirtualClock() });

const postJson = (path: string, body = {}) =>
  app.request(path, { method: 'POST', body: JSON.stringify(body) });

const readMailbox = async () => (await app.request(MAILBOX_PATH)).json();

describe('control routes', () => {
  afterEach(() => postJson('/control/reset'));

  it('deliver mail', async () => {
    await postJson(`${MAILBOX_PATH}/messages`, {
      from: 'Shop <news@shop.example>',
    });
    expect(await readMailbox()).toMatchObject({
      messages: [{ fromAddress: 'news@shop.example', labelIds: ['INBOX'] }],
    });
  });

  it('reset the mailboxes', async () => {
    await postJson(`${MAILBOX_PATH}/messages`, { from: 'news@shop.example' });
    await postJson('/control/reset');
    expect(await readMailbox()).toMatchObject({ messages: [] });
  });

  it('switch a fault on', async () => {
    await postJson('/control/faults', { kind: 'tooManyRequests' });
    expect((await app.request('/gmail/v1/users/me/messages')).status).toBe(429);
  });

  it('refuse an unknown fault', async () => {
    expect(
      (await postJson('/control/faults', { kind: 'unknown' })).status,
    ).toBe(400);
  });
});

it.each([
  [PREVIEW_URL, PREVIEW_URL],
  ['https://shop.example', null],
])(
  'answers a preflight from %s with allowed origin %s',
  async (origin, expected) => {
    const response = await app.request('/gmail/v1/users/me/messages', {
      method: 'OPTIONS',
      headers: { origin },
    });
    expect(response.headers.get('access-control-allow-origin')).toBe(expected);
  },
);
