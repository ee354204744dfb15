import { z } from 'zod';
import { createSystemClock } from '../../src/services/ClockService';
import { createDevelopmentApp } from './createDevelopmentApp';
import { serveOnLoopback } from './serveOnLoopback';

const environmentSchema = z.object({
  FAKE_GOOGLE_PORT: z.coerce.number().int().default(8090),
  GOOGLE_CLIENT_ID: z.string(),
  GOOGLE_CLIENT_SECRET: z.string(),
});

const { data: environment, error } = environmentSchema.safeParse(process.env);
if (!environment) {
  console.error(z.prettifyError(error));
  process.exit(1);
}

const app = createDevelopmentApp({
  clock: createSystemClock(),
  client: {
    id: environment.GOOGLE_CLIENT_ID,
    secret: environment.GOOGLE_CLIENT_SECRET,
  },
});

void serveOnLoopback(app, environment.FAKE_GOOGLE_PORT).then(({ url }) =>
  console.log(`Fake Google is listening on ${url}`),
);
