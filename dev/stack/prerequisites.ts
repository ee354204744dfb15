import { spawnSync } from 'node:child_process';
import { connect } from 'node:net';
import { MIGRATE_COMMAND, type Service } from './services';

export const isPortListening = (port: number): Promise<boolean> =>
  new Promise(resolve => {
    const socket = connect(port, '127.0.0.1', () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });

const canRunCommand = (command: string): boolean =>
  spawnSync(command, { shell: true, stdio: 'ignore' }).status === 0;

// Each function below returns a one-line description of a problem, or null.

export const checkPorts = async (
  services: Service[],
): Promise<string | null> => {
  for (const { name, port } of services) {
    if (await isPortListening(port)) {
      return `Port ${port} (${name}) is in use: stop the program that holds it.`;
    }
  }
  return null;
};

export const checkServerPackages = (): string | null => {
  if (canRunCommand('poetry -C server run sweepcade --help')) {
    return null;
  }
  return canRunCommand('poetry --version')
    ? "The server's packages are missing: run `poetry -C server install`."
    : 'Poetry is not on PATH: install it, then run `poetry -C server install`.';
};

export const migrateDatabase = (databaseUrl: string): string | null => {
  const { status, stderr } = spawnSync(MIGRATE_COMMAND, {
    shell: true,
    encoding: 'utf8',
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  return status === 0 ? null : stderr.trim();
};
