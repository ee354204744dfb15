import { authorize, type AuthorizeResult } from 'react-native-app-auth';
import { createSignInService } from './SignInService';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const IOS_SESSION_DOMAIN =
  'com.apple.AuthenticationServices.WebAuthenticationSession';

const service = createSignInService({
  serverUrl: 'https://server.example',
  redirectUrl: 'https://server.example/app/oauth',
});

const resolveAuthorization = (authorizationCode: string) =>
  jest.mocked(authorize).mockResolvedValue({
    authorizationCode,
    codeVerifier: 'verifier',
  } as AuthorizeResult);

const rejectAuthorization = (properties: object) =>
  jest
    .mocked(authorize)
    .mockRejectedValue(Object.assign(new Error(), properties));

const buildIosSessionError = (code: string) => ({
  code: 'authentication_failed',
  userInfo: { NSUnderlyingError: { domain: IOS_SESSION_DOMAIN, code } },
});

beforeEach(() => {
  resolveAuthorization('code');
});

test('returns the code and its PKCE verifier', async () => {
  expect(await service.requestAuthorization()).toEqual({
    code: 'code',
    codeVerifier: 'verifier',
  });
});

test('authorizes at the server and leaves the exchange to it', async () => {
  await service.requestAuthorization();

  expect(jest.mocked(authorize).mock.lastCall?.[0]).toMatchObject({
    serviceConfiguration: {
      authorizationEndpoint: 'https://server.example/auth/google/start',
    },
    skipCodeExchange: true,
  });
});

test('passes the login hint of a reconnect', async () => {
  await service.requestAuthorization('player@mail.example');

  expect(
    jest.mocked(authorize).mock.lastCall?.[0].additionalParameters,
  ).toEqual({ login_hint: 'player@mail.example' });
});

test.each([
  ['denied consent', { code: 'access_denied' }],
  ['a closed sheet on iOS', buildIosSessionError('1')],
  [
    'a closed tab on Android',
    {
      code: 'authentication_error',
      message: 'User cancelled flow',
      userInfo: null,
    },
  ],
  [
    'a return through the launcher on Android',
    { code: 'authentication_error', message: 'Data intent is null' },
  ],
])('resolves to null after %s', async (_description, properties) => {
  rejectAuthorization(properties);

  expect(await service.requestAuthorization()).toBeNull();
});

test.each([
  ['a sheet that iOS cannot present', buildIosSessionError('3'), 'unexpected'],
  [
    'a state mismatch on Android',
    {
      code: 'authentication_error',
      message: 'Response state param did not match request state',
    },
    'unexpected',
  ],
  ['a missing browser', { code: 'browser_not_found' }, 'unexpected'],
  ['an outage', { code: 'temporarily_unavailable' }, 'auth_unavailable'],
])('rejects after %s', async (_description, properties, kind) => {
  rejectAuthorization(properties);

  await expect(service.requestAuthorization()).rejects.toMatchObject({ kind });
});

test('drops the native message, which can quote the authorization code', async () => {
  rejectAuthorization({
    code: 'authentication_failed',
    message: 'State mismatch, authorizationCode: secret',
  });

  await expect(service.requestAuthorization()).rejects.toHaveProperty(
    'message',
    'Authorization failed with code authentication_failed.',
  );
});

test('rejects a redirect without a code', async () => {
  resolveAuthorization('');

  await expect(service.requestAuthorization()).rejects.toMatchObject({
    kind: 'invalid_response',
  });
});
