// The entry point of `npm run dev`.
import { setTimeout as sleep } from 'node:timers/promises';
import concurrently from 'concurrently';
import {
  checkPorts,
  checkServerPackages,
  isPortListening,
  migrateDatabase,
} from './stack/prerequisites';
import {
  defineFakeGoogle,
  definePreview,
  defineServer,
  getDatabaseUrl,
  getLocalUrl,
  type Service,
  type StackSettings,
} from './stack/services';

const METRO_PORT = 8081;
const PORT_POLL_INTERVAL_MS = 250;

const settings: StackSettings = {
  ports: { server: 8000, fakeGoogle: 8090, preview: 5173 },
  databaseUrl: getDatabaseUrl(),
  isGoogleFake: !process.env.GOOGLE_CLIENT_ID,
};

const server = defineServer(settings);

const services: Service[] = [
  { ...server, command: `${server.command} --reload` },
  ...(settings.isGoogleFake ? [defineFakeGoogle(settings)] : []),
  definePreview(settings),
  {
    name: 'metro',
    port: METRO_PORT,
    command: `react-native start --host 127.0.0.1 --port ${METRO_PORT} --no-interactive`,
    env: settings.isGoogleFake ? {} : { SWEEPCADE_GOOGLE: 'real' },
  },
];

const printAddressesWhenReady = async (): Promise<void> => {
  for (const { port } of services) {
    while (!(await isPortListening(port))) {
      await sleep(PORT_POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }
  const accountKind = settings.isGoogleFake
    ? 'a test login on the fake consent page'
    : 'a real Google account; swipes change its mail';
  console.log(`
Sweepcade is running. Press Ctrl-C to stop it.

  Browser  ${getLocalUrl(settings.ports.preview)}
  Phone    \`npm run android\` or \`npm run ios\`, in another terminal
  Sign-in  ${accountKind}
`);
};

const startServices = async (): Promise<void> => {
  const problem =
    (await checkPorts(services)) ??
    checkServerPackages() ??
    migrateDatabase(settings.databaseUrl);
  if (problem !== null) {
    console.error(problem);
    process.exit(1);
  }
  const { result } = concurrently(services, {
    killOthersOn: ['failure', 'success'],
    prefix: 'name',
    prefixColors: ['auto'],
    padPrefix: true,
  });
  result.catch(() => process.exit(1));
  await printAddressesWhenReady();
};

void startServices();
