import { execFileSync } from 'node:child_process';

/** Returns the command's standard output, and throws if it fails. */
export const runReactNative = (commandArguments: string[]): string =>
  execFileSync('npx', ['react-native', ...commandArguments], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
