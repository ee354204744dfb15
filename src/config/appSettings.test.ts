import { readFileSync } from 'node:fs';
import { createReleaseSettings } from './appSettings';

test('reaches the server over https', () => {
  expect(createReleaseSettings('server.example').serverUrl).toBe(
    'https://server.example',
  );
});

test('redirects to the App Link that the Android manifest claims', () => {
  const manifest = readFileSync(
    'android/app/src/release/AndroidManifest.xml',
    'utf8',
  );
  const claimedPath = /android:path="([^"]+)"/.exec(manifest)?.[1];

  expect(createReleaseSettings('server.example').redirectUrl).toBe(
    `https://server.example${claimedPath}`,
  );
});

test.each([undefined, ''])('names the setting when the host is %j', host => {
  expect(() => createReleaseSettings(host)).toThrow('SWEEPCADE_SERVER_HOST');
});
