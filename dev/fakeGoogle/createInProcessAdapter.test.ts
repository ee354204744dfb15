import axios from 'axios';
import { createSystemClock } from '../../src/services/ClockService';
import { createFakeGoogle } from './createFakeGoogle';
import { createInProcessAdapter } from './createInProcessAdapter';
import { FAILING_SITE_HOST, HANGING_SITE_HOST } from './sites/respondAsSite';

const EMAIL = 'player@example.com';
const ONE_CLICK_BODY = 'List-Unsubscribe=One-Click';

const setUp = (options = {}) => {
  const google = createFakeGoogle({ clock: createSystemClock(), ...options });
  const { mailbox } = google.addAccount({
    email: EMAIL,
    messages: [{ from: 'news@shop.example', id: 'first' }],
  });
  const adapter = createInProcessAdapter(google);
  const gmail = axios.create({
    adapter,
    baseURL: 'https://gmail.googleapis.com/gmail/v1/users/me',
    headers: { Authorization: `Bearer ${google.issueAccessToken(EMAIL)}` },
    paramsSerializer: { indexes: null },
  });
  const getStatus = async (path = '/messages') =>
    (await gmail.get(path, { validateStatus: null })).status;
  return {
    google,
    mailbox,
    gmail,
    getStatus,
    sites: axios.create({ adapter }),
  };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('transport', () => {
  it('responds without a timer when there is no latency', async () => {
    const { gmail } = setUp();
    const { data } = await gmail.get('/messages', {
      params: { labelIds: ['INBOX'] },
    });
    expect(data.messages).toEqual([{ id: 'first', threadId: 'first' }]);
  });

  it('responds once the latency has passed on the clock', async () => {
    const { gmail } = setUp({ latencyMs: 100 });
    const onResponse = jest.fn();
    void gmail.get('/messages').then(onResponse);
    await jest.advanceTimersByTimeAsync(99);
    expect(onResponse).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResponse).toHaveBeenCalled();
  });

  it('times out a response that is slower than the timeout', async () => {
    const { google, gmail } = setUp();
    google.faults.add({ kind: 'latency', delayMs: 20_000 });
    const result = gmail
      .get('/messages', { timeout: 15_000 })
      .catch(error => error);
    await jest.advanceTimersByTimeAsync(15_000);
    expect((await result).code).toBe('ECONNABORTED');
  });

  it('cancels a request when its signal aborts', async () => {
    const { gmail } = setUp({ latencyMs: 100 });
    const controller = new AbortController();
    const result = gmail
      .get('/messages', { signal: controller.signal })
      .catch(error => error);
    await jest.advanceTimersByTimeAsync(50);
    controller.abort();
    expect(axios.isCancel(await result)).toBe(true);
  });

  it('rejects an error status with the parsed response', async () => {
    await expect(setUp().gmail.get('/messages/unknown')).rejects.toMatchObject({
      isAxiosError: true,
      response: { status: 404, data: { error: { status: 'NOT_FOUND' } } },
    });
  });
});

describe('faults', () => {
  it('leaves the mailbox unchanged when the connection drops', async () => {
    const { google, gmail, mailbox } = setUp();
    google.faults.add({ kind: 'connectionDropped' });
    await expect(gmail.post('/messages/first/trash')).rejects.toMatchObject({
      code: 'ERR_NETWORK',
    });
    expect(mailbox.getTrashIds()).toEqual([]);
  });

  it('changes the mailbox when only the response is lost', async () => {
    const { google, gmail, mailbox } = setUp();
    google.faults.add({ kind: 'responseLost' });
    await expect(gmail.post('/messages/first/trash')).rejects.toMatchObject({
      code: 'ERR_NETWORK',
    });
    expect(mailbox.getTrashIds()).toEqual(['first']);
  });

  it('can change the mailbox and still respond with 500', async () => {
    const { google, gmail, mailbox } = setUp();
    google.faults.add({ kind: 'serverErrorAfterApply' });
    await expect(gmail.post('/messages/first/trash')).rejects.toMatchObject({
      status: 500,
    });
    expect(mailbox.getTrashIds()).toEqual(['first']);
  });

  it('affects count requests after skipCount', async () => {
    const { google, getStatus } = setUp();
    google.faults.add({ kind: 'serverError', skipCount: 1, count: 2 });
    const statuses = await Promise.all([1, 2, 3, 4].map(() => getStatus()));
    expect(statuses).toEqual([200, 500, 500, 200]);
  });

  it('affects only the named method', async () => {
    const { google, getStatus } = setUp();
    google.faults.add({ kind: 'tooManyRequests', method: 'messages.get' });
    expect(await getStatus('/messages')).toBe(200);
    expect(await getStatus('/messages/first')).toBe(429);
  });

  it('affects only the named account', async () => {
    const { google, getStatus } = setUp();
    google.faults.add({ kind: 'forbidden', email: 'other@example.com' });
    expect(await getStatus()).toBe(200);
  });

  it('ends when it is removed', async () => {
    const { google, getStatus } = setUp();
    const removeFault = google.faults.add({ kind: 'unauthorized' });
    expect(await getStatus()).toBe(401);
    removeFault();
    expect(await getStatus()).toBe(200);
  });
});

describe('quota', () => {
  const setUpExhaustedQuota = async (options = {}) => {
    const context = setUp(options);
    await Promise.all(
      Array.from({ length: 100 }, () => context.gmail.get('/messages/first')),
    );
    return context;
  };

  it('refuses the request that would exceed 6,000 units a minute', async () => {
    const { google, getStatus } = await setUpExhaustedQuota();
    await jest.advanceTimersByTimeAsync(59_999);
    expect(await getStatus()).toBe(403);
    expect(google.quota).toMatchObject({
      spentUnits: 6000,
      rateLimitResponseCount: 1,
    });
  });

  it('frees units a minute after they were spent', async () => {
    const { getStatus } = await setUpExhaustedQuota();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await getStatus()).toBe(200);
  });

  it('only counts units when it is not enforced', async () => {
    const { google, getStatus } = await setUpExhaustedQuota({
      isQuotaEnforced: false,
    });
    expect(await getStatus()).toBe(200);
    expect(google.quota.spentUnits).toBe(6005);
  });

  it('refuses an eleventh concurrent request', async () => {
    const { getStatus } = setUp({ latencyMs: 100 });
    const statuses = Promise.all(Array.from({ length: 11 }, () => getStatus()));
    await jest.advanceTimersByTimeAsync(100);
    expect(await statuses).toEqual([...Array(10).fill(200), 429]);
  });
});

describe('unsubscribe sites', () => {
  it("records a one-click POST under the sender's URL", async () => {
    const { google, sites } = setUp();
    const url = 'https://shop.example/unsubscribe/news?topics=4,9';
    expect((await sites.post(url, ONE_CLICK_BODY)).status).toBe(202);
    expect(google.unsubscribeRequests).toMatchObject([
      { method: 'POST', url, body: ONE_CLICK_BODY },
    ]);
  });

  it('refuses a POST without the one-click body', async () => {
    await expect(
      setUp().sites.post('https://shop.example/leave'),
    ).rejects.toMatchObject({ status: 400 });
  });

  it('has a site that fails', async () => {
    const result = setUp().sites.post(
      `https://${FAILING_SITE_HOST}/leave`,
      ONE_CLICK_BODY,
    );
    await expect(result).rejects.toMatchObject({ status: 503 });
  });

  it('has a site that hangs', async () => {
    const result = setUp()
      .sites.post(`https://${HANGING_SITE_HOST}/leave`, ONE_CLICK_BODY, {
        timeout: 60_000,
      })
      .catch(error => error);
    await jest.advanceTimersByTimeAsync(60_000);
    expect((await result).code).toBe('ECONNABORTED');
  });
});
