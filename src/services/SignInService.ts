import { authorize } from 'react-native-app-auth';
import type { AppAuthError } from 'react-native-app-auth';
import { SERVER_PATHS } from '../config/endpoints';
import { AppError } from '../types/failure';
import type { SignInService } from '../types/services';

interface SignInSettings {
  serverUrl: string;
  redirectUrl: string;
}

interface AuthorizationError extends AppAuthError {
  /** React Native's copy of `NSError.userInfo`, on iOS only. */
  userInfo?: { NSUnderlyingError?: { domain: string; code: string } } | null;
}

/** `ASWebAuthenticationSessionError.canceledLogin`; its message is localized. */
const IOS_CANCELLATION = {
  domain: 'com.apple.AuthenticationServices.WebAuthenticationSession',
  code: '1',
};

/**
 * Android has no code for a cancellation, only these unlocalized messages. The
 * second means that the user left the browser by reopening the app.
 */
const ANDROID_CANCELLATION_MESSAGES = [
  'User cancelled flow',
  'Data intent is null',
];

const OUTAGE_CODES = ['server_error', 'temporarily_unavailable'];

const isIosCancellation = ({ userInfo }: AuthorizationError): boolean =>
  userInfo?.NSUnderlyingError?.domain === IOS_CANCELLATION.domain &&
  userInfo.NSUnderlyingError.code === IOS_CANCELLATION.code;

const isCancellationOrDenial = (error: AuthorizationError): boolean =>
  error.code === 'access_denied' ||
  isIosCancellation(error) ||
  ANDROID_CANCELLATION_MESSAGES.includes(error.message);

// The native message is dropped because it can quote the authorization code.
const toAppError = ({ code }: AuthorizationError): AppError =>
  new AppError(
    OUTAGE_CODES.includes(code) ? 'auth_unavailable' : 'unexpected',
    `Authorization failed with code ${code}.`,
  );

/** The server is the authorization endpoint: it adds Google's client id and scopes. */
export const createSignInService = ({
  serverUrl,
  redirectUrl,
}: SignInSettings): SignInService => ({
  requestAuthorization: async loginHint => {
    const result = await authorize({
      clientId: 'sweepcade',
      scopes: [],
      redirectUrl,
      serviceConfiguration: {
        authorizationEndpoint: serverUrl + SERVER_PATHS.authorize,
        // Required by the library, but never called with `skipCodeExchange`.
        tokenEndpoint: serverUrl + SERVER_PATHS.exchange,
      },
      additionalParameters: loginHint ? { login_hint: loginHint } : {},
      skipCodeExchange: true,
      usePKCE: true,
      useNonce: false,
    }).catch((error: AuthorizationError) => {
      if (isCancellationOrDenial(error)) {
        return null;
      }
      throw toAppError(error);
    });
    if (!result) {
      return null;
    }
    if (!result.authorizationCode || !result.codeVerifier) {
      throw new AppError(
        'invalid_response',
        'The authorization result lacks authorizationCode or codeVerifier.',
      );
    }
    return {
      code: result.authorizationCode,
      codeVerifier: result.codeVerifier,
    };
  },
});
