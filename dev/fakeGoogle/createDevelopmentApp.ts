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

const createSeededGoogle = (options: FakeGoogleOptions): FakeGoogle => {
  const google = createFakeGoogle(options);
  for (const name of Object.keys(TEST_LOGINS) as TestLoginName[]) {
    google.addAccount(buildTestLogin(name, options.clock.now()));
  }
  return google;
};

/** Fake Google with the test logins and the control routes. */
export const createDevelopmentApp = (options: FakeGoogleOptions): NodeApp => {
  let google = createSeededGoogle(options);
  const resetGoogle = (): void => {
    google = createSeededGoogle(options);
  };

  const app: NodeApp = new Hono();
  app.route(
    '/control',
    createControlRoutes(() => google, resetGoogle),
  );
  app.all('*', context => google.app.fetch(context.req.raw, context.env));
  return app;
};
