import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../interactions';
import { renderApp } from '../renderApp';

const messages = [
  { from: 'deals@megamart.example', count: 4 },
  { from: 'news@kettle.example', count: 3 },
  { from: 'trips@skyline.example', count: 2 },
];
const VERIFICATION_DURATION_MS = 1500;

const archiveFirstSender = async () => {
  const app = await renderApp({ messages });
  await pressButton(/^Archive all/);
  await app.advanceBy(VERIFICATION_DURATION_MS);
  return app;
};

describe('the badge banner', () => {
  test('is shared by the badges of one action', async () => {
    await archiveFirstSender();

    expect(screen.getByText('2 badges earned')).toBeOnTheScreen();
    expect(screen.getByText('First Sweep and 1 more')).toBeOnTheScreen();
  });

  test('does not block the next swipe', async () => {
    const app = await archiveFirstSender();

    await pressButton(/^Archive all/);
    await app.advanceBy(VERIFICATION_DURATION_MS);

    expect(app.mailbox.getInboxIds('news@kettle.example')).toEqual([]);
  });

  test('disappears after four seconds', async () => {
    const app = await archiveFirstSender();

    await app.advanceBy(4000);

    expect(screen.queryByText('2 badges earned')).toBeNull();
  });
});

describe('the Badges screen', () => {
  test('shows a new player the criteria of 88 locked badges', async () => {
    await renderApp({ messages });

    await openTab('Badges');

    expect(screen.getByText('0/88')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^First Sweep, locked/ }),
    ).toHaveTextContent(/Clean 1 email/);
  });

  test('suggests the locked badge with the most progress', async () => {
    await archiveFirstSender();

    await openTab('Badges');

    expect(screen.getByText(/^Reach a 3-day streak/)).toBeOnTheScreen();
  });

  test('shows the date of an earned badge', async () => {
    await archiveFirstSender();
    await openTab('Badges');

    await pressButton('First Sweep, earned');

    expect(screen.getByText('Earned Jan 12, 2027')).toBeOnTheScreen();
  });

  test('shows the progress of a locked badge', async () => {
    await archiveFirstSender();
    await openTab('Badges');

    await pressButton(/^Warmed Up, locked/);

    expect(screen.getByText('Archive or delete 50 emails.')).toBeOnTheScreen();
    expect(screen.getByText('4 of 50')).toBeOnTheScreen();
  });

  test('retains badges after an undo', async () => {
    await archiveFirstSender();

    await pressButton(/^Undo/);

    await openTab('Badges');
    expect(screen.getByText('2/88')).toBeOnTheScreen();
  });

  test('retains badges after a restart', async () => {
    const app = await archiveFirstSender();

    await app.restart();

    await openTab('Badges');
    expect(screen.getByText('2/88')).toBeOnTheScreen();
  });
});
