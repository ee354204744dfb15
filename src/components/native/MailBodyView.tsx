import { useReducer, type ReactElement } from 'react';
import type { MailBodyViewProps } from '../../types/nativeViews';
import { IsolatedWebView } from './IsolatedWebView';

/** The document itself, with or without a fragment. */
const isDocumentUrl = (url: string): boolean => url.startsWith('about:blank');

export const MailBodyView = ({
  html,
  accessibilityLabel,
  onLinkPress,
}: MailBodyViewProps): ReactElement => {
  // The view stays blank after the system has terminated its renderer.
  const [mountCount, remountView] = useReducer((count: number) => count + 1, 0);

  const reportLink = (url: string): void => {
    if (!isDocumentUrl(url)) {
      onLinkPress(url);
    }
  };

  return (
    <IsolatedWebView
      key={mountCount}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      domStorageEnabled={false}
      onShouldStartLoadWithRequest={({ url }) => {
        reportLink(url);
        return isDocumentUrl(url);
      }}
      onOpenWindow={event => reportLink(event.nativeEvent.targetUrl)}
      onContentProcessDidTerminate={remountView}
      onRenderProcessGone={remountView}
    />
  );
};
