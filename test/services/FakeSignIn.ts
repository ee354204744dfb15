import type { ExchangeRequest } from '../../src/api/AuthApi';
import type { SignInService } from '../../src/types/services';

const CODE_VERIFIER = 'v'.repeat(43);

export class FakeSignIn implements SignInService {
  /** The account that the user picks on the consent page; null cancels. */
  selectedEmail: string | null = null;

  async requestAuthorization(): Promise<ExchangeRequest | null> {
    return this.selectedEmail === null
      ? null
      : { code: this.selectedEmail, codeVerifier: CODE_VERIFIER };
  }
}
