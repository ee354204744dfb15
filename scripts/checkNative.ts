/** Runs the steps of a native build that need no toolchain: autolinking and codegen. */
import { existsSync, rmSync } from 'node:fs';
import { dependencies } from '../package.json';
import { runReactNative } from './runReactNative';

type Platform = 'android' | 'ios';

interface AutolinkingConfig {
  project: Partial<Record<Platform, unknown>>;
  dependencies: Record<
    string,
    { platforms: Partial<Record<Platform, unknown>> }
  >;
}

const nativePackages = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);

const checkAutolinking = (
  config: AutolinkingConfig,
  platform: Platform,
): void => {
  if (!config.project[platform]) {
    throw new Error(`Autolinking found no ${platform} project.`);
  }
  for (const name of nativePackages) {
    if (!config.dependencies[name]?.platforms[platform]) {
      throw new Error(`${name} is not autolinked on ${platform}.`);
    }
  }
};

const runCodegen = (platform: Platform): void => {
  const outputDirectory = `build/codegen/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
};

const config: AutolinkingConfig = JSON.parse(runReactNative(['config']));

for (const platform of ['android', 'ios'] as const) {
  checkAutolinking(config, platform);
  runCodegen(platform);
  console.log(
    `${platform}: ${nativePackages.length} packages autolinked, codegen passed`,
  );
}
