import { useRef, type ReactElement } from 'react';
import type { BrowserViewProps } from '../../types/nativeViews';
import { IsolatedWebView } from './IsolatedWebView';

/** Android emits a load event immediately before each error event. */
const LOAD_REPORT_DELAY_MS = 200;

/** A bot check has this status, and the user can still pass it. */
const FORBIDDEN_STATUS = 403;

/** Frames load `about:` URLs. Any other scheme would open another app. */
const ALLOWED_SCHEME = /^(https?|about):/i;

/** Release builds block cleartext. A custom port would not serve TLS, so it stays. */
const upgradeToHttps = (url: string): string =>
  url.replace(/^http:(?=\/\/[^/?#:]+([/?#]|$))/i, 'https:');

export const BrowserView = ({
  url,
  onLoad,
  onError,
}: BrowserViewProps): ReactElement => {
  const failedUrl = useRef<string | null>(null);

  const reportError = (pageUrl: string): void => {
    failedUrl.current = pageUrl;
    onError();
  };

  const reportLoad = (pageUrl: string): void => {
    setTimeout(() => {
      if (pageUrl !== failedUrl.current) {
        onLoad(pageUrl);
      }
    }, LOAD_REPORT_DELAY_MS);
  };

  return (
    <IsolatedWebView
      source={{ uri: upgradeToHttps(url) }}
      setSupportMultipleWindows={false}
      mediaCapturePermissionGrantType="deny"
      onShouldStartLoadWithRequest={request => ALLOWED_SCHEME.test(request.url)}
      onLoad={event => reportLoad(event.nativeEvent.url)}
      onError={event => {
        // Suppresses the library's own error page.
        event.preventDefault();
        reportError(event.nativeEvent.url);
      }}
      onHttpError={({ nativeEvent }) => {
        if (nativeEvent.statusCode !== FORBIDDEN_STATUS) {
          reportError(nativeEvent.url);
        }
      }}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
};
