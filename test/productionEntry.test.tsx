import './phone/mockNativeModules';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { GoogleState } from '../dev/fakeGoogle/GoogleState';
import { createJsonResponse } from '../dev/fakeGoogle/http';
import { createJestClock } from './createJestClock';
import { finishTransition, pressButton } from './interactions';
import { installPhoneGlobals } from './phone/phoneGlobals';
import { serveNativeRequests } from './phone/serveNativeRequests';

const EMAIL = 'player@mail.example';
const EXCHANGE_URL = 'https://server.example/auth/google/exchange';

const google = new GoogleState({
  clock: createJestClock(new Date(2027, 0, 12)),
});
const { mailbox } = google.addAccount({
  email: EMAIL,
  messages: [
    {
      from: '=?ISO-2022-JP?B?GyRCS1wyMBsoQg==?= <news@books.example>',
      count: 3,
    },
  ],
});
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

// Isolated, so that the app loads the libraries that it shares with the fake anew.
jest.isolateModules(() => {
  const { serveRequest } = require('../dev/fakeGoogle/serveRequest');
  serveNativeRequests(request =>
    request.url.href === EXCHANGE_URL
      ? createJsonResponse(200, {
          accessToken: google.issueAccessToken(EMAIL),
          expiresInSeconds: 3600,
          refreshHandle: 'handle',
        })
      : serveRequest(google, request).response,
  );
});

const renderRegisteredApp = async () => {
  const [, getComponent] = registerComponent.mock.lastCall!;
  const RegisteredApp = getComponent();
  render(<RegisteredApp />);
  await finishTransition();
};

beforeAll(() => {
  process.env.SWEEPCADE_SERVER_HOST = 'server.example';
  installPhoneGlobals();
  require('../index');
});

test('registers the component that the native projects start', () => {
  expect(AppRegistry.getAppKeys()).toContain('Sweepcade');
});

test('requests background time without waiting for a screen', () => {
  expect(NativeModules.RNBackgroundFetch.configure).toHaveBeenCalledTimes(1);
});

test('hides the splash after loading', async () => {
  await renderRegisteredApp();

  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalled();
});

describe('after connecting Gmail', () => {
  beforeAll(async () => {
    await renderRegisteredApp();
    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Connect Gmail');
    screen.unmount();
  });

  beforeEach(renderRegisteredApp);

  test('decodes a sender name in a legacy charset', () => {
    expect(screen.getByText('本屋')).toBeOnTheScreen();
  });

  test('archives the mail of a card', async () => {
    await pressButton(/^Archive/);
    await finishTransition();
    await finishTransition();

    expect(mailbox.getInboxIds()).toEqual([]);
  });
});
