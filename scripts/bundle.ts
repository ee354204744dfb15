/** Builds both release bundles and compiles them, without a native toolchain. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { runReactNative } from './runReactNative';

const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'scripts', 'test'];

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

const isDevelopmentSource = (path: string): boolean =>
  DEVELOPMENT_DIRECTORIES.some(directory => path.startsWith(directory + sep)) ||
  /\.test\.tsx?$/.test(path);

const assertNoDevelopmentSources = (sourceMapPath: string): void => {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const developmentSources = sources
    .map(source => relative('.', source))
    .filter(isDevelopmentSource);
  if (developmentSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development code: ${developmentSources.join(
        ', ',
      )}`,
    );
  }
};

const buildBundle = (platform: 'android' | 'ios'): void => {
  const bundlePath = `build/${platform}.bundle`;
  const bytecodePath = `build/${platform}.hbc`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--assets-dest=build/${platform}-assets`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  assertNoDevelopmentSources(`${bundlePath}.map`);
  execFileSync(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${bundlePath}: ${sizeMb} MB of Hermes bytecode`);
};

// These bundles are never shipped, so a reserved name may stand in for the host.
process.env.SWEEPCADE_SERVER_HOST ||= 'sweepcade.invalid';

mkdirSync('build', { recursive: true });
buildBundle('android');
buildBundle('ios');
