import type { ReactElement } from 'react';
import { BrowserView } from '../../src/components/native/BrowserView';
import type { AppSettings } from '../../src/config/appSettings';
import { createNativeDependencies } from '../../src/nativeDependencies';
import type { AppDependencies } from '../../src/services/AppDependencies';
import type { BrowserViewProps } from '../../src/types/nativeViews';
import {
  createUnsubscribeAdapter,
  resolveSiteUrl,
} from '../unsubscribeAdapter';

const FAKE_GOOGLE_URL = 'http://localhost:8090';

const FakeSiteView = (props: BrowserViewProps): ReactElement => (
  <BrowserView {...props} url={resolveSiteUrl(props.url, FAKE_GOOGLE_URL)} />
);

/** The phone's own services, with Gmail and the senders' sites on fake Google. */
export const createFakeGoogleDependencies = (
  serverSettings: Pick<AppSettings, 'serverUrl' | 'redirectUrl'>,
): AppDependencies => {
  const dependencies = createNativeDependencies({
    ...serverSettings,
    gmailUrl: FAKE_GOOGLE_URL,
    userInfoUrl: `${FAKE_GOOGLE_URL}/v1/userinfo`,
    unsubscribeAdapter: createUnsubscribeAdapter(FAKE_GOOGLE_URL),
  });
  return {
    ...dependencies,
    views: { ...dependencies.views, BrowserView: FakeSiteView },
  };
};
