import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { sleep } from '../../src/utils/sleep';
import { GoogleState, type FakeGoogleOptions } from './GoogleState';
import { createConsentRoutes } from './oauth/createConsentRoutes';
import { serveRequest } from './serveRequest';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;

export type NodeApp = Hono<{ Bindings: HttpBindings }>;

export type FakeGoogle = GoogleState & { app: NodeApp };

const createApp = (state: GoogleState): NodeApp => {
  const app: NodeApp = new Hono();
  app.use(
    cors({
      origin: origin => (LOOPBACK_ORIGIN_PATTERN.test(origin) ? origin : null),
    }),
  );
  app.route('/o/oauth2/v2/auth', createConsentRoutes(state));
  app.all('*', async ({ req, env }) => {
    const { delayMs, response } = serveRequest(state, {
      method: req.method,
      url: new URL(req.url),
      headers: req.header(),
      body: await req.text(),
    });
    if (delayMs > 0) {
      await sleep(state.clock, delayMs, req.raw.signal);
    }
    if (!response) {
      env.incoming.socket.destroy();
      return new Response();
    }
    const { body, status, headers } = response;
    return new Response(body || null, { status, headers });
  });
  return app;
};

/** Plays Google sign-in, the Gmail API and the senders' unsubscribe sites. */
export const createFakeGoogle = (options: FakeGoogleOptions): FakeGoogle => {
  const state = new GoogleState(options);
  return Object.assign(state, { app: createApp(state) });
};
