import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { getDatabaseUrl, type StackSettings } from '../../dev/stack/services';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** A run takes this port and the next two, a database and an output directory. */
const PORT_BASE = Number(process.env.E2E_PORT_BASE || 8800);

export const OUTPUT_DIRECTORY = `build/e2e-${PORT_BASE}`;

export const STACK_SETTINGS: StackSettings = {
  ports: {
    server: PORT_BASE,
    fakeGoogle: PORT_BASE + 1,
    preview: PORT_BASE + 2,
  },
  // Appends to the database name, which ends at the query string.
  databaseUrl: getDatabaseUrl().replace(/(\?[^@]*)?$/, `_e2e_${PORT_BASE}$1`),
  isGoogleFake: true,
};

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

/** Undefined selects the browser that `playwright install` downloads. */
export const findChromium = (): string | undefined =>
  process.env.CHROMIUM_PATH ||
  CHROMIUM_COMMANDS.flatMap(command =>
    (process.env.PATH ?? '')
      .split(delimiter)
      .map(directory => join(directory, command)),
  ).find(existsSync);
