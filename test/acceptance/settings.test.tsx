import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressElement, pressButton } from '../interactions';
import { buildShopMail } from '../queueHelpers';
import { renderApp } from '../renderApp';
import { getTopCard, swipeCard } from './gestures';
import { selectPoints } from '../../src/store/selectors/gameSelectors';

const openSettings = async (options = {}) => {
  const app = await renderApp({ messages: [buildShopMail(12)], ...options });
  await openTab('Settings');
  return app;
};

const getSwitch = name => screen.getByRole('switch', { name });

const getReminderTimes = app =>
  app.reminders.scheduledReminders.map(
    ({ timestampMs }) => new Date(timestampMs),
  );

test.each([
  'Anonymous usage counts',
  'Crash reports',
  'Daily reminder',
  'Clear my inbox now',
])('%s is off by default', async name => {
  await openSettings();
  expect(getSwitch(name)).not.toBeChecked();
});

test('Settings shows the version', async () => {
  await openSettings();
  expect(screen.getByText('Sweepcade 1.0.0')).toBeVisible();
});

test('a swipe plays no haptics when they are off', async () => {
  const app = await openSettings();
  await pressElement(getSwitch('Haptics'));
  app.haptics.effects.length = 0;
  await openTab('Swipe');
  await swipeCard('left');
  expect(app.haptics.effects).toEqual([]);
});

test('the revoke page links to the Google account', async () => {
  const app = await openSettings();
  await pressButton('How to revoke access');
  await pressButton('Open Google Account');
  expect(app.links.openedUrls).toEqual([
    'https://myaccount.google.com/connections',
  ]);
});

describe('Reset game data', () => {
  const openResetDialog = async direction => {
    const app = await renderApp({ messages: [buildShopMail(80)], points: 10 });
    await swipeCard(direction);
    await openTab('Settings');
    await pressButton('Reset game data');
    return app;
  };

  test('changes nothing when it is cancelled', async () => {
    const app = await openResetDialog('right');
    await pressButton('Cancel');
    expect(selectPoints(app.store.getState())).toBe(11);
  });

  test('clears the points and the history', async () => {
    const app = await openResetDialog('right');
    await pressButton('Reset my game');
    await openTab('History');
    expect(selectPoints(app.store.getState())).toBe(0);
    expect(screen.getByText('No actions yet — start swiping')).toBeVisible();
  });

  test('keeps kept messages off the cards', async () => {
    const app = await openResetDialog('right');
    await pressButton('Reset my game');
    await app.restart();
    expect(screen.getByRole('button', { name: 'Rescan' })).toBeVisible();
  });

  test('stops a pending action and returns its card', async () => {
    const app = await openResetDialog('up');
    await pressButton('Reset my game');
    await openTab('Swipe');
    await app.advanceBy(30_000);
    expect(app.mailbox.getTrashIds()).toEqual([]);
    expect(getTopCard()).toHaveAccessibleName(/^Shop, 80 emails/);
  });
});

describe('the daily reminder', () => {
  const enableReminder = async (options = {}) => {
    const app = await openSettings(options);
    await pressElement(getSwitch('Daily reminder'));
    return app;
  };

  test('asks for permission only when it is switched on', async () => {
    const app = await openSettings();
    expect(app.reminders.permissionRequestCount).toBe(0);
    await pressElement(getSwitch('Daily reminder'));
    expect(app.reminders.permissionRequestCount).toBe(1);
  });

  test('stays off with a hint when permission is denied', async () => {
    const app = await openSettings();
    app.reminders.isPermissionGranted = false;
    await pressElement(getSwitch('Daily reminder'));
    expect(getSwitch('Daily reminder')).not.toBeChecked();
    expect(screen.getByText('Notifications are off')).toBeVisible();
  });

  test('turns off when permission is withdrawn in the system settings', async () => {
    const app = await enableReminder();
    await app.setForeground(false);
    app.reminders.isPermissionGranted = false;
    await app.setForeground(true);
    expect(getSwitch('Daily reminder')).not.toBeChecked();
  });

  test('comes at the chosen time', async () => {
    const app = await enableReminder();
    await app.applyChange(() =>
      fireEvent(screen.getByTestId('time-picker'), 'change', {
        hour: 8,
        minute: 15,
      }),
    );
    expect(getReminderTimes(app)[0]).toEqual(new Date('2027-01-13T08:15'));
  });

  test('skips a day that has been played', async () => {
    const app = await enableReminder();
    expect(getReminderTimes(app)[0]).toEqual(new Date('2027-01-12T19:30'));
    await openTab('Swipe');
    await swipeCard('right');
    expect(getReminderTimes(app)[0]).toEqual(new Date('2027-01-13T19:30'));
  });

  test('is extended by a background run', async () => {
    const app = await enableReminder();
    await app.setForeground(false);
    jest.setSystemTime(new Date('2027-03-01T12:00'));
    await app.applyChange(() => app.backgroundTasks.runTask());
    expect(getReminderTimes(app)[0]).toEqual(new Date('2027-03-01T19:30'));
  });

  test('is cancelled when it is switched off', async () => {
    const app = await enableReminder();
    await pressElement(getSwitch('Daily reminder'));
    expect(getReminderTimes(app)).toEqual([]);
  });
});
