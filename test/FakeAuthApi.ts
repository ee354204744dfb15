import type { GoogleState } from '../dev/fakeGoogle/GoogleState';
import { ACCESS_TOKEN_LIFETIME_MS } from '../dev/fakeGoogle/oauth/TokenStore';
import type {
  AuthApi,
  ExchangeRequest,
  ExchangeResponse,
  RefreshResponse,
} from '../src/api/AuthApi';
import { AppError } from '../src/types/failure';
import { FakeServerApi } from './FakeServerApi';

/**
 * Issues tokens that fake Google accepts. An authorization code is the address
 * of the account, and `google.revokeGrant` makes the next refresh fail.
 */
export class FakeAuthApi extends FakeServerApi implements AuthApi {
  constructor(
    private readonly google: GoogleState,
    network?: { isOnline: boolean },
  ) {
    super(network);
  }

  async exchangeCode(request: ExchangeRequest): Promise<ExchangeResponse> {
    this.receiveRequest('exchange', request);
    const grant = { email: request.code, scopes: [] };
    return {
      ...this.issueAccessToken(grant.email),
      refreshHandle: this.google.refreshTokens.issueToken(grant),
    };
  }

  async refreshAccessToken(refreshHandle: string): Promise<RefreshResponse> {
    this.receiveRequest('refresh', { refreshHandle });
    const grant = this.google.refreshTokens.findGrant(refreshHandle);
    if (!grant) {
      throw new AppError('unauthorized', 'refreshHandle is unknown or revoked');
    }
    return this.issueAccessToken(grant.email);
  }

  async revokeGrant(refreshHandle: string): Promise<void> {
    this.receiveRequest('revoke', { refreshHandle });
    const grant = this.google.refreshTokens.findGrant(refreshHandle);
    if (grant) {
      this.google.revokeGrant(grant.email);
    }
  }

  private issueAccessToken(email: string): RefreshResponse {
    return {
      accessToken: this.google.issueAccessToken(email),
      expiresInSeconds: ACCESS_TOKEN_LIFETIME_MS / 1000,
    };
  }
}
