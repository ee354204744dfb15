import type { AccountProfile } from '../types/account';

/** Google's userinfo endpoint. */
export interface ProfileApi {
  getProfile(accessToken: string): Promise<AccountProfile>;
}
