import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { createApis } from './createApis';

/** A status and body, or the code of an error without a response. */
type Outcome =
  | { status: number; data?: unknown; responseURL?: string }
  | 'ETIMEDOUT'
  | 'ERR_NETWORK';

const TOKENS = { accessToken: 'token', expiresInSeconds: 3600 };
const LEAVE_URL = 'https://shop.example/leave';

const createFixture = (...outcomes: Outcome[]) => {
  const requests: InternalAxiosRequestConfig[] = [];
  const apis = createApis({
    serverUrl: 'https://server.test',
    gmailUrl: 'https://gmail.test',
    userInfoUrl: 'https://userinfo.test/',
    adapter: async config => {
      requests.push(config);
      const outcome = outcomes.shift() ?? { status: 204 };
      if (typeof outcome === 'string') {
        throw new AxiosError(config.url, outcome, config);
      }
      const { status, data, responseURL } = outcome;
      const response = {
        status,
        data,
        statusText: '',
        headers: {},
        config,
        request: { responseURL },
      };
      if (!config.validateStatus?.(status)) {
        throw new AxiosError(config.url, undefined, config, {}, response);
      }
      return response;
    },
  });
  const mailApi = apis.createMailApi({
    getAccessToken: async () => 'secret-token',
    renewAccessToken: async () => 'secret-token',
  });
  return { ...apis, mailApi, requests };
};

describe('authApi', () => {
  test('exchanges a code for tokens', async () => {
    const data = { ...TOKENS, refreshHandle: 'handle' };
    const { authApi } = createFixture({ status: 200, data });

    expect(
      await authApi.exchangeCode({ code: 'code', codeVerifier: 'verifier' }),
    ).toEqual(data);
  });

  test.each(['ETIMEDOUT', 'ERR_NETWORK'] as const)(
    'retries after %s',
    async code => {
      const { authApi } = createFixture(code, { status: 200, data: TOKENS });

      expect(await authApi.refreshAccessToken('handle')).toEqual(TOKENS);
    },
  );

  test('times out after two attempts of 15 s', async () => {
    const { authApi, requests } = createFixture('ETIMEDOUT', 'ETIMEDOUT');

    await expect(authApi.revokeGrant('handle')).rejects.toMatchObject({
      kind: 'timeout',
    });
    expect(requests.map(({ timeout }) => timeout)).toEqual([15_000, 15_000]);
  });

  test.each([
    [401, 'unauthorized'],
    [403, 'scope_denied'],
    [422, 'invalid_request'],
    [429, 'rate_limited'],
    [502, 'server_error'],
  ])('reports %i as %s', async (status, kind) => {
    const { authApi } = createFixture({ status });

    await expect(authApi.refreshAccessToken('handle')).rejects.toMatchObject({
      kind,
    });
  });

  test('names the invalid field of a response', async () => {
    const { authApi } = createFixture({ status: 200, data: {} });

    await expect(authApi.refreshAccessToken('handle')).rejects.toMatchObject({
      kind: 'invalid_response',
      message: expect.stringContaining('body.accessToken'),
    });
  });
});

describe('unsubscribeApi', () => {
  test.each([
    [LEAVE_URL, false],
    ['https://shop.example/confirm', true],
  ])(
    'reports a response from %s as isRedirected %s',
    async (responseURL, isRedirected) => {
      const { unsubscribeApi } = createFixture({ status: 200, responseURL });

      expect(await unsubscribeApi.postOneClick(LEAVE_URL)).toEqual({
        isRedirected,
      });
    },
  );

  test('posts the one-click form and accepts any 2xx', async () => {
    const { unsubscribeApi, requests } = createFixture({ status: 202 });

    await unsubscribeApi.postOneClick(LEAVE_URL);

    expect(requests).toMatchObject([
      {
        method: 'post',
        url: LEAVE_URL,
        data: 'List-Unsubscribe=One-Click',
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        withCredentials: false,
      },
    ]);
  });

  test("does not take a site's 401 for a refused grant", async () => {
    const { unsubscribeApi } = createFixture({ status: 401 });

    await expect(unsubscribeApi.postOneClick(LEAVE_URL)).rejects.toMatchObject({
      kind: 'invalid_request',
    });
  });

  test('sends nothing to a host on the local network', async () => {
    const { unsubscribeApi, requests } = createFixture();

    await expect(
      unsubscribeApi.postOneClick('https://printer.local/'),
    ).rejects.toThrow('public host name');
    expect(requests).toEqual([]);
  });
});

test('a profile without a name is named by its address', async () => {
  const email = 'owner@example.com';
  const { profileApi } = createFixture({
    status: 200,
    data: { sub: '1', email },
  });

  expect(await profileApi.getProfile('token')).toEqual({
    id: '1',
    email,
    displayName: email,
  });
});

test('usage counts are not sent again after a lost response', async () => {
  const { telemetryApi } = createFixture('ERR_NETWORK');

  await expect(telemetryApi.sendUsage({ counters: [] })).rejects.toMatchObject({
    kind: 'network',
  });
});

test.each([
  ['criterion', { subject: 'Sale' }, {}],
  ['action', {}, { addLabelIds: ['STARRED'] }],
])('a filter with another %s is no block', async (_kind, criteria, action) => {
  const filter = {
    id: '1',
    criteria: { from: 'news@shop.example', ...criteria },
    action: { removeLabelIds: ['INBOX'], ...action },
  };
  const { mailApi } = createFixture({
    status: 200,
    data: { filter: [filter] },
  });

  expect(await mailApi.listFilters()).toEqual([
    { id: '1', blockCriteria: null },
  ]);
});

test('only Gmail receives the access token', async () => {
  const { requests, ...apis } = createFixture();

  await apis.mailApi.trashMessage('1');
  await apis.authApi.revokeGrant('handle');
  await apis.telemetryApi.sendUsage({ counters: [] });
  await apis.unsubscribeApi.postOneClick(LEAVE_URL);

  expect(
    requests.filter(request => JSON.stringify(request).includes('secret')),
  ).toMatchObject([{ baseURL: 'https://gmail.test/gmail/v1/users/me' }]);
});

test('an error holds nothing from the request or the response', async () => {
  const { mailApi } = createFixture({
    status: 400,
    data: { error: { message: 'Invalid secret' } },
  });

  const error = await mailApi.trashMessage('secret').catch(cause => cause);

  expect(error.message + JSON.stringify(error)).not.toContain('secret');
});
