import { toBase64url } from '@exodus/bytes/base64.js';
import type { SignInService } from '../../../src/types/services';

const CLOSE_POLL_INTERVAL_MS = 500;
const CODE_VERIFIER_BYTES = 32;

const computeCodeChallenge = async (codeVerifier: string): Promise<string> => {
  const bytes = new TextEncoder().encode(codeVerifier);
  const digest = await crypto.subtle.digest('SHA-256', bytes);
  return toBase64url(new Uint8Array(digest));
};

/** Resolves to the code that sign-in-callback.html reports, or to null on a cancel. */
const waitForCode = (popup: Window, state: string): Promise<string | null> =>
  new Promise(resolve => {
    const channel = new BroadcastChannel('sign-in');
    const finishSignIn = (code: string | null): void => {
      clearInterval(closePoll);
      channel.close();
      resolve(code);
    };

    // The callback page closes itself, so its message gets one more interval to arrive.
    let wasClosed = false;
    const closePoll = setInterval(() => {
      if (wasClosed) {
        finishSignIn(null);
      }
      wasClosed = popup.closed;
    }, CLOSE_POLL_INTERVAL_MS);

    channel.onmessage = (event: MessageEvent<string>) => {
      const response = new URLSearchParams(event.data);
      if (response.get('state') === state) {
        finishSignIn(response.get('code'));
      }
    };
  });

export const createPopupSignIn = (authorizationUrl: string): SignInService => ({
  requestAuthorization: async loginHint => {
    const codeVerifier = toBase64url(
      crypto.getRandomValues(new Uint8Array(CODE_VERIFIER_BYTES)),
    );
    const state = crypto.randomUUID();
    const query = new URLSearchParams({
      state,
      code_challenge: await computeCodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
      ...(loginHint && { login_hint: loginHint }),
    });
    const popup = window.open(
      `${authorizationUrl}?${query}`,
      '_blank',
      'width=480,height=760',
    );
    if (!popup) {
      throw new Error('The browser blocked the sign-in popup');
    }
    const code = await waitForCode(popup, state);
    return code === null ? null : { code, codeVerifier };
  },
});
