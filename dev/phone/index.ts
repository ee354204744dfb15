// The entry point of debug builds. Release builds load index.js.
import '../../src/polyfills';
import { registerApp } from '../../registerApp';
import { GOOGLE_ENDPOINTS } from '../../src/config/endpoints';
import { createNativeDependencies } from '../../src/nativeDependencies';
import { createFakeGoogleDependencies } from './createFakeGoogleDependencies';

/** An iPhone cannot reach this computer's loopback, so it needs a deployed server. */
const remoteServerUrl = process.env.SWEEPCADE_DEBUG_SERVER_URL;

const serverSettings = {
  serverUrl: remoteServerUrl || 'http://localhost:8000',
  redirectUrl: 'com.sweepcade.app:/oauth',
};

registerApp(
  remoteServerUrl || process.env.SWEEPCADE_GOOGLE === 'real'
    ? createNativeDependencies({ ...serverSettings, ...GOOGLE_ENDPOINTS })
    : createFakeGoogleDependencies(serverSettings),
);
