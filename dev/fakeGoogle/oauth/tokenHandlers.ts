import { createHash } from 'node:crypto';
import type { GoogleState } from '../GoogleState';
import {
  createJsonResponse,
  type HttpRequest,
  type HttpResponse,
} from '../http';
import { ACCESS_TOKEN_LIFETIME_MS, type Grant } from './TokenStore';

const CODE_VERIFIER_PATTERN = /^[\w.~-]{43,128}$/;

const createOAuthError = (
  status: number,
  error: string,
  description: string,
): HttpResponse =>
  createJsonResponse(status, { error, error_description: description });

const createTokenResponse = (
  state: GoogleState,
  grant: Grant,
  refreshToken?: string,
): HttpResponse =>
  createJsonResponse(200, {
    access_token: state.accessTokens.issueToken(grant),
    expires_in: ACCESS_TOKEN_LIFETIME_MS / 1000,
    refresh_token: refreshToken,
    scope: grant.scopes.join(' '),
    token_type: 'Bearer',
  });

const isValidVerifier = (verifier: string, codeChallenge: string): boolean =>
  CODE_VERIFIER_PATTERN.test(verifier) &&
  createHash('sha256').update(verifier).digest('base64url') === codeChallenge;

const exchangeCode = (
  state: GoogleState,
  form: URLSearchParams,
): HttpResponse => {
  const code = form.get('code') ?? '';
  const grant = state.codes.findGrant(code);
  // A failed exchange consumes the code as well.
  state.codes.revokeToken(code);
  if (!grant) {
    return createOAuthError(400, 'invalid_grant', 'Malformed auth code.');
  }
  if (form.get('redirect_uri') !== grant.redirectUri) {
    return createOAuthError(400, 'redirect_uri_mismatch', 'Bad Request');
  }
  if (!isValidVerifier(form.get('code_verifier') ?? '', grant.codeChallenge)) {
    return createOAuthError(400, 'invalid_grant', 'Invalid code verifier.');
  }
  const refreshToken = grant.hasRefreshToken
    ? state.refreshTokens.issueToken(grant)
    : undefined;
  return createTokenResponse(state, grant, refreshToken);
};

const refreshAccessToken = (
  state: GoogleState,
  form: URLSearchParams,
): HttpResponse => {
  const grant = state.refreshTokens.findGrant(form.get('refresh_token') ?? '');
  return grant
    ? createTokenResponse(state, grant)
    : createOAuthError(
        400,
        'invalid_grant',
        'Token has been expired or revoked.',
      );
};

/** Authenticates the client by `client_secret_post`, the documented method. */
export const issueTokens = (
  state: GoogleState,
  request: HttpRequest,
): HttpResponse => {
  const form = new URLSearchParams(request.body);
  if (
    form.get('client_id') !== state.client?.id ||
    form.get('client_secret') !== state.client?.secret
  ) {
    return createOAuthError(401, 'invalid_client', 'Unauthorized');
  }
  switch (form.get('grant_type')) {
    case 'authorization_code':
      return exchangeCode(state, form);
    case 'refresh_token':
      return refreshAccessToken(state, form);
    default:
      return createOAuthError(
        400,
        'unsupported_grant_type',
        'Invalid grant_type',
      );
  }
};

export const revokeGrant = (
  state: GoogleState,
  request: HttpRequest,
): HttpResponse => {
  const parameters = new URLSearchParams(request.body || request.url.search);
  const token = parameters.get('token') ?? '';
  const grant =
    state.refreshTokens.findGrant(token) ?? state.accessTokens.findGrant(token);
  if (!grant) {
    return createOAuthError(400, 'invalid_token', 'Token expired or revoked');
  }
  state.revokeGrant(grant.email);
  return createJsonResponse(200, {});
};

export const getUserInfo = (
  state: GoogleState,
  request: HttpRequest,
): HttpResponse => {
  const grant = state.findBearerGrant(request);
  if (!grant) {
    return createOAuthError(401, 'invalid_request', 'Invalid Credentials');
  }
  const { id, email, displayName } = state.getAccount(grant.email);
  return createJsonResponse(200, {
    sub: id,
    name: displayName,
    email,
    email_verified: true,
  });
};
