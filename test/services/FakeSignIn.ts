import type { ExchangeRequest } from '../../src/api/AuthApi';
import type { SignInService } from '../../src/types/services';

const CODE_VERIFIER = 'v'.repeat(43);

export class FakeSignIn implements SignInService {
  /** The account that the user picks on the consent page; null cancels. */
  selectedEmail: string | null = null;
  /** While set, opening the sign-in browser rejects with this error. */
  error: Error | null = null;
  /** One entry for each time the consent page was opened. */
  readonly loginHints: (string | undefined)[] = [];

  async requestAuthorization(
    loginHint?: string,
  ): Promise<ExchangeRequest | null> {
    this.loginHints.push(loginHint);
    if (this.error) {
      throw this.error;
    }
    return this.selectedEmail === null
      ? null
      : { code: this.selectedEmail, codeVerifier: CODE_VERIFIER };
  }
}
