const DEFAULT_DATABASE_URL = 'mysql+pymysql://root@127.0.0.1:3306/sweepcade';
const DEBUG_BUILD_REDIRECT_URL = 'com.sweepcade.app:/oauth';

const FAKE_GOOGLE_CLIENT = {
  GOOGLE_CLIENT_ID: 'fake-client-id',
  GOOGLE_CLIENT_SECRET: 'fake-client-secret',
};

export const MIGRATE_COMMAND = 'poetry -C server run sweepcade migrate';

/** Where `npm run dev` or a browser test run starts its services. */
export interface StackSettings {
  ports: { server: number; fakeGoogle: number; preview: number };
  databaseUrl: string;
  isGoogleFake: boolean;
}

export interface Service {
  name: string;
  port: number;
  command: string;
  env: Record<string, string>;
}

export const getDatabaseUrl = (): string =>
  process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

export const getLocalUrl = (port: number): string => `http://localhost:${port}`;

export const defineFakeGoogle = ({ ports }: StackSettings): Service => ({
  name: 'google',
  port: ports.fakeGoogle,
  command: 'tsx dev/fakeGoogle/main.ts',
  env: { ...FAKE_GOOGLE_CLIENT, FAKE_GOOGLE_PORT: String(ports.fakeGoogle) },
});

const getFakeGoogleVariables = (origin: string): Record<string, string> => ({
  ...FAKE_GOOGLE_CLIENT,
  GOOGLE_AUTHORIZATION_URL: `${origin}/o/oauth2/v2/auth`,
  GOOGLE_TOKEN_URL: `${origin}/token`,
  GOOGLE_REVOCATION_URL: `${origin}/revoke`,
});

export const defineServer = ({
  ports,
  databaseUrl,
  isGoogleFake,
}: StackSettings): Service => ({
  name: 'server',
  port: ports.server,
  command: `poetry -C server run flask --app sweepcade.wsgi run --port ${ports.server}`,
  env: {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: 'development-only-key-that-is-not-secret',
    PUBLIC_URL: getLocalUrl(ports.server),
    APP_REDIRECT_URL: `${getLocalUrl(ports.preview)}/sign-in-callback.html`,
    ADDITIONAL_APP_REDIRECT_URLS: DEBUG_BUILD_REDIRECT_URL,
    ...(isGoogleFake && getFakeGoogleVariables(getLocalUrl(ports.fakeGoogle))),
  },
});

export const definePreview = ({
  ports,
  isGoogleFake,
}: StackSettings): Service => ({
  name: 'preview',
  port: ports.preview,
  command: `vite dev dev/preview --port ${ports.preview}`,
  env: {
    SERVER_URL: getLocalUrl(ports.server),
    ...(isGoogleFake && {
      VITE_FAKE_GOOGLE_URL: getLocalUrl(ports.fakeGoogle),
    }),
  },
});
