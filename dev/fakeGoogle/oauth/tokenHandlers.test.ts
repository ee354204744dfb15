import { createFakeGoogle, type FakeGoogle } from '../createFakeGoogle';
import { createVirtualClock } from '../virtualClock';
import { MODIFY_SCOPE } from './scopes';

const EMAIL = 'player@example.com';
const REDIRECT_URI = 'http://localhost:8000/auth/google/callback';
// The example pair of RFC 7636.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

let google: FakeGoogle;

beforeEach(() => {
  google = createFakeGoogle({
    clock: createVirtualClock(),
    client: { id: 'client', secret: 'secret' },
  });
  google.addAccount({ email: 'first@example.com' });
  google.addAccount({ email: EMAIL, id: '42', displayName: 'Player' });
});

const buildConsentPath = (overrides = {}) =>
  `/o/oauth2/v2/auth?${new URLSearchParams({
    client_id: 'client',
    redirect_uri: REDIRECT_URI,
    response_type: 'code',
    scope: `openid ${MODIFY_SCOPE}`,
    code_challenge: CODE_CHALLENGE,
    code_challenge_method: 'S256',
    access_type: 'offline',
    state: 'app-state',
    ...overrides,
  })}`;

const postForm = (path: string, form: Record<string, string>) =>
  google.app.request(path, { method: 'POST', body: new URLSearchParams(form) });

const submitConsent = async (decision: string, query = {}) => {
  const response = await postForm(buildConsentPath(query), {
    decision,
    email: EMAIL,
    scope: 'openid',
  });
  return Object.fromEntries(
    new URL(response.headers.get('location')!).searchParams,
  );
};

const requestTokens = async (form: object) => {
  const response = await postForm('/token', {
    client_id: 'client',
    client_secret: 'secret',
    ...form,
  });
  return (await response.json()) as Record<string, string>;
};

const exchangeCode = (code?: string, overrides = {}) =>
  requestTokens({
    grant_type: 'authorization_code',
    code,
    code_verifier: CODE_VERIFIER,
    redirect_uri: REDIRECT_URI,
    ...overrides,
  });

const signIn = async (query = {}) =>
  exchangeCode((await submitConsent('allow', query)).code);

const refreshTokens = (token?: string) =>
  requestTokens({ grant_type: 'refresh_token', refresh_token: token });

describe('consent page', () => {
  it('preselects the account of login_hint', async () => {
    const response = await google.app.request(
      buildConsentPath({ login_hint: EMAIL }),
    );
    expect(await response.text()).toMatch(
      /value="player@example.com"\s+checked/,
    );
  });

  it('refuses a request without an S256 challenge', async () => {
    const response = await google.app.request(
      buildConsentPath({ code_challenge_method: 'plain' }),
    );
    expect(response.status).toBe(400);
  });

  it('redirects Cancel with access_denied', async () => {
    expect(await submitConsent('cancel')).toEqual({
      error: 'access_denied',
      state: 'app-state',
    });
  });
});

describe('code exchange', () => {
  it('issues a token for the chosen account', async () => {
    const tokens = await signIn();
    const response = await google.app.request('/v1/userinfo', {
      headers: { Authorization: `Bearer ${tokens.access_token}` },
    });
    expect(await response.json()).toMatchObject({
      sub: '42',
      email: EMAIL,
      name: 'Player',
    });
  });

  it('grants only the ticked scopes', async () => {
    expect((await signIn()).scope).toBe('openid');
  });

  it.each([
    [{ code_verifier: 'x'.repeat(43) }, 'invalid_grant'],
    [{ client_secret: 'wrong' }, 'invalid_client'],
    [{ redirect_uri: 'http://localhost:8000/other' }, 'redirect_uri_mismatch'],
  ])('refuses %j with %s', async (overrides, error) => {
    const { code } = await submitConsent('allow');
    expect(await exchangeCode(code, overrides)).toMatchObject({ error });
  });

  it('accepts a code only once', async () => {
    const { code } = await submitConsent('allow');
    await exchangeCode(code);
    expect((await exchangeCode(code)).error).toBe('invalid_grant');
  });

  it('repeats a refresh token only with prompt=consent', async () => {
    await signIn();
    expect(await signIn()).not.toHaveProperty('refresh_token');
    expect(await signIn({ prompt: 'consent' })).toHaveProperty('refresh_token');
  });
});

describe('refresh token', () => {
  it('renews the access token', async () => {
    const tokens = await signIn();
    expect(await refreshTokens(tokens.refresh_token)).toHaveProperty(
      'access_token',
    );
  });

  it('ends when another device revokes the grant', async () => {
    const phoneTokens = await signIn();
    const tabletTokens = await signIn({ prompt: 'consent' });
    await postForm('/revoke', { token: tabletTokens.refresh_token! });
    expect((await refreshTokens(phoneTokens.refresh_token)).error).toBe(
      'invalid_grant',
    );
  });
});
