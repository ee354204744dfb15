import type { ComponentType, CSSProperties, ReactElement } from 'react';
import type {
  BrowserViewProps,
  MailBodyViewProps,
} from '../../../src/types/nativeViews';
import { resolveSiteUrl } from '../../unsubscribeAdapter';

const interceptLinks = (
  frame: HTMLIFrameElement,
  onLinkPress: (url: string) => void,
): void =>
  frame.contentDocument?.addEventListener('click', event => {
    const url = (event.target as Element).closest('a')?.getAttribute('href');
    if (url) {
      event.preventDefault();
      onLinkPress(url);
    }
  });

/** The sandbox runs no script; the shared origin lets the preview see link presses. */
export const MailBodyView = ({
  html,
  accessibilityLabel,
  onLinkPress,
}: MailBodyViewProps): ReactElement => (
  <iframe
    title={accessibilityLabel}
    srcDoc={html}
    sandbox="allow-same-origin"
    referrerPolicy="no-referrer"
    style={frameStyle}
    onLoad={event => interceptLinks(event.currentTarget, onLinkPress)}
  />
);

/**
 * A sandboxed frame hides both its address and its failures, so this view
 * reports the first address for every page, and an error only when offline.
 */
export const createBrowserView =
  (fakeGoogleUrl?: string): ComponentType<BrowserViewProps> =>
  ({ url, onLoad, onError }) =>
    (
      <iframe
        title={url}
        src={fakeGoogleUrl ? resolveSiteUrl(url, fakeGoogleUrl) : url}
        sandbox="allow-forms allow-scripts"
        referrerPolicy="no-referrer"
        style={frameStyle}
        onLoad={() => (navigator.onLine ? onLoad(url) : onError())}
      />
    );

const frameStyle: CSSProperties = { flex: 1, minHeight: 0, border: 0 };
