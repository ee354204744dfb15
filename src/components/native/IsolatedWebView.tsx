import type { ReactElement } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';

/**
 * The library passes a URL outside this list to `Linking.openURL` unasked, so
 * the list admits every URL and `onShouldStartLoadWithRequest` decides.
 */
const ALL_ORIGINS = ['*'];

/** A web view for untrusted content, without stored data or file access. */
export const IsolatedWebView = (props: WebViewProps): ReactElement => (
  <WebView
    {...props}
    incognito
    originWhitelist={ALL_ORIGINS}
    cacheEnabled={false}
    thirdPartyCookiesEnabled={false}
    allowFileAccess={false}
    allowsLinkPreview={false}
  />
);
