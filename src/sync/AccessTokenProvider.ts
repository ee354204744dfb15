import type { AuthApi, RefreshResponse } from '../api/AuthApi';
import type { AccessTokenSource } from '../api/MailApi';
import { AppError, getFailureKind } from '../types/failure';
import type { Clock, KeychainService } from '../types/services';

/** A token is renewed this long before it expires. */
const EXPIRY_MARGIN_MS = 60_000;

export const getRefreshHandleKey = (accountId: string): string =>
  `refresh-handle/${accountId}`;

interface ProviderDependencies {
  authApi: AuthApi;
  keychain: KeychainService;
  clock: Clock;
  /** Reports whether the last refresh got an answer, be it a refusal. */
  onAvailabilityChange(isAvailable: boolean): void;
}

/** Holds one account's access token in memory. Refreshes are single-flight. */
export class AccessTokenProvider implements AccessTokenSource {
  private token: { value: string; expiresAtMs: number } | null = null;
  private refresh: Promise<string> | null = null;

  constructor(
    private readonly accountId: string,
    private readonly dependencies: ProviderDependencies,
  ) {}

  setAccessToken({ accessToken, expiresInSeconds }: RefreshResponse): void {
    this.token = {
      value: accessToken,
      expiresAtMs: this.dependencies.clock.now() + expiresInSeconds * 1000,
    };
    this.dependencies.onAvailabilityChange(true);
  }

  async getAccessToken(): Promise<string> {
    if (
      this.token &&
      this.dependencies.clock.now() < this.token.expiresAtMs - EXPIRY_MARGIN_MS
    ) {
      return this.token.value;
    }
    this.refresh ??= this.refreshToken().finally(() => {
      this.refresh = null;
    });
    return this.refresh;
  }

  renewAccessToken(rejectedToken: string): Promise<string> {
    if (this.token?.value === rejectedToken) {
      this.token = null;
    }
    return this.getAccessToken();
  }

  private async refreshToken(): Promise<string> {
    const staleToken = this.token;
    try {
      const response = await this.requestToken();
      this.setAccessToken(response);
      return response.accessToken;
    } catch (error) {
      // A reconnect finished during the request, so its error is outdated.
      if (this.token && this.token !== staleToken) {
        return this.token.value;
      }
      const kind = getFailureKind(error);
      const isGrantRefused = kind === 'unauthorized';
      this.dependencies.onAvailabilityChange(isGrantRefused);
      throw isGrantRefused
        ? error
        : new AppError('auth_unavailable', `Token refresh failed: ${kind}`);
    }
  }

  private async requestToken(): Promise<RefreshResponse> {
    const { authApi, keychain } = this.dependencies;
    // A new sign-in also replaces an entry that the phone can no longer decrypt.
    const refreshHandle = await keychain
      .getSecret(getRefreshHandleKey(this.accountId))
      .catch(() => null);
    if (refreshHandle === null) {
      throw new AppError(
        'unauthorized',
        'The keychain holds no readable refresh handle',
      );
    }
    return authApi.refreshAccessToken(refreshHandle);
  }
}
