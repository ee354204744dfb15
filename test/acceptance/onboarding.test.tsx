import { screen } from '@testing-library/react-native';
import { openTab, pressElement, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { getTopCard } from './gestures';

const ACCESS_NEEDED_MESSAGE = 'Mail access is needed to clean your inbox';

const renderFreshInstall = (latencyMs = 0) =>
  renderApp({
    isSignedIn: false,
    latencyMs,
    messages: [{ from: 'Shop <news@shop.example>', count: 12 }],
  });

const connectGmail = async () => {
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Connect Gmail');
};

test('acceptance check 1: Fresh connect', async () => {
  await renderFreshInstall();

  await connectGmail();

  expect(getTopCard()).toHaveAccessibleName(/^Shop, 12 emails/);
  expect(screen.getByLabelText(/Points: 0\./)).toBeOnTheScreen();
  await openTab('Stats');
  for (const total of [
    'Emails cleaned',
    'Sessions',
    'Inbox zeros',
    'Day streak',
    'Longest streak',
    'Shields',
  ]) {
    expect(screen.getByLabelText(new RegExp(`^${total}: 0`))).toBeOnTheScreen();
  }
});

test.each([
  'We never see your password',
  'No mail ever reaches our server',
  'No automated or AI reading',
  'No ads',
  'No sale of your data',
])('the privacy pane promises "%s"', async promise => {
  await renderFreshInstall();

  expect(screen.getByText(promise)).toBeOnTheScreen();
});

describe.each(['Anonymous usage counts', 'Crash reports'])('%s', name => {
  test('is offered and off', async () => {
    await renderFreshInstall();

    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  });

  test('is on in Settings after it was turned on in onboarding', async () => {
    await renderFreshInstall();

    await pressElement(screen.getByRole('switch', { name }));
    await connectGmail();
    await openTab('Settings');

    expect(screen.getByRole('switch', { name })).toBeChecked();
  });
});

test('the second pane shows the gesture cue', async () => {
  await renderFreshInstall();

  await pressButton('Next');

  expect(
    screen.getByLabelText('Swipe left to archive, up to delete, right to keep'),
  ).toBeOnTheScreen();
});

test('the button is busy until the sign-in ends', async () => {
  await renderFreshInstall(2000);

  await connectGmail();

  expect(screen.getByRole('button', { name: 'Connecting…' })).toBeBusy();
});

test('a cancelled sign-in says that mail access is needed', async () => {
  const app = await renderFreshInstall();
  app.signIn.selectedEmail = null;

  await connectGmail();

  expect(screen.getByText(ACCESS_NEEDED_MESSAGE)).toBeOnTheScreen();
});

test('a grant without a Gmail scope stays in onboarding', async () => {
  const app = await renderFreshInstall();
  app.authApi.failure = 'scope_denied';

  await connectGmail();

  expect(screen.getByText(ACCESS_NEEDED_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Swipe' })).toBeNull();
});

test('an unreachable server is not reported as denied access', async () => {
  const app = await renderFreshInstall();
  app.authApi.failure = 'network';

  await connectGmail();

  expect(screen.getByText(/^Couldn’t sign in/)).toBeOnTheScreen();
});

test('a second attempt connects after a failed one', async () => {
  const app = await renderFreshInstall();
  app.authApi.failure = 'network';
  await connectGmail();

  app.authApi.failure = null;
  await pressButton('Connect Gmail');

  expect(getTopCard()).toBeOnTheScreen();
});
