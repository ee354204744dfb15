import type { components } from './generated/schema';

export type ExchangeRequest = components['schemas']['ExchangeRequest'];
export type ExchangeResponse = components['schemas']['ExchangeResponse'];
export type RefreshResponse = components['schemas']['RefreshResponse'];

/** The sign-in routes of the Sweepcade server. Methods reject with AppError. */
export interface AuthApi {
  exchangeCode(request: ExchangeRequest): Promise<ExchangeResponse>;
  refreshAccessToken(refreshHandle: string): Promise<RefreshResponse>;
  revokeGrant(refreshHandle: string): Promise<void>;
}
