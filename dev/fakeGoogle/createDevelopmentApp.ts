import { Hono } from 'hono';
import {
  buildTestLogin,
  TEST_LOGINS,
  type TestLoginName,
} from '../mailboxes/testLogins';
import { createControlRoutes } from './createControlRoutes';
import {
  createFakeGoogle,
  type FakeGoogle,
  type NodeApp,
} from './createFakeGoogle';
import type { FakeGoogleOptions } from './GoogleState';

const PREVIEW_STATE_PREFIX = 'preview.';
const PHONE_REDIRECT_URL = 'com.sweepcade.app:/oauth';

const createSeededGoogle = (options: FakeGoogleOptions): FakeGoogle => {
  const google = createFakeGoogle(options);
  for (const name of Object.keys(TEST_LOGINS) as TestLoginName[]) {
    google.addAccount(buildTestLogin(name, options.clock.now()));
  }
  return google;
};

/** Fake Google with the test logins, the control routes and the app redirect. */
export const createDevelopmentApp = (
  options: FakeGoogleOptions & { previewUrl: string },
): NodeApp => {
  let google = createSeededGoogle(options);
  const resetGoogle = (): void => {
    google = createSeededGoogle(options);
  };

  const app: NodeApp = new Hono();
  app.route(
    '/control',
    createControlRoutes(() => google, resetGoogle),
  );
  // The server redirects to one app URL; this serves both the preview and a phone.
  app.get('/app-redirect', context => {
    const target = context.req.query('state')?.startsWith(PREVIEW_STATE_PREFIX)
      ? `${options.previewUrl}/sign-in-callback.html`
      : PHONE_REDIRECT_URL;
    return context.redirect(target + new URL(context.req.url).search);
  });
  app.all('*', context => google.app.fetch(context.req.raw, context.env));
  return app;
};
