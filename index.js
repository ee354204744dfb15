// The entry point of release builds. Debug builds load dev/phone/index.ts.
import './src/polyfills';
import { registerApp } from './registerApp';
import { createReleaseSettings } from './src/config/appSettings';
import { createNativeDependencies } from './src/nativeDependencies';

const settings = createReleaseSettings(process.env.SWEEPCADE_SERVER_HOST);

registerApp(createNativeDependencies(settings));
