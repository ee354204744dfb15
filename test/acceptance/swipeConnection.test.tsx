import { screen } from '@testing-library/react-native';
import { pressButton } from '../interactions';
import { renderApp, type RenderedApp } from '../renderApp';
import { getTopCard, swipeCard } from './gestures';

const messages = [{ from: 'Shop <news@shop.example>', count: 2 }];

const returnToForeground = async (app: RenderedApp) => {
  await app.setForeground(false);
  await app.setForeground(true);
};

test('acceptance check 10: Offline', async () => {
  await renderApp({ messages, isOnline: false });

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText(/cards need a connection/)).toBeOnTheScreen();
  for (const name of ['Archive all', 'Delete all', 'Keep all']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('offline, a cached card stays visible and ignores a swipe', async () => {
  const app = await renderApp({ messages });
  await app.setOnline(false);

  await swipeCard('up');
  expect(getTopCard()).toBeDisabled();

  await app.setOnline(true);
  await app.advanceBy(1000);
  expect(app.mailbox.getTrashIds()).toEqual([]);
});

test('swiping resumes when the connection returns', async () => {
  const app = await renderApp({ messages, isOnline: false });

  await app.setOnline(true);
  await swipeCard('left');

  expect(app.mailbox.getInboxIds()).toEqual([]);
});

describe('with the server unreachable', () => {
  const renderWithOutage = async () => {
    const app = await renderApp({ messages });
    app.authApi.failure = 'network';
    app.google.expireAccessTokens(app.email);
    await returnToForeground(app);
    return app;
  };

  test('the cached card is disabled and no reconnect is asked for', async () => {
    await renderWithOutage();

    expect(screen.getByText('Can’t reach the server')).toBeOnTheScreen();
    expect(getTopCard()).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Reconnect' })).toBeNull();
  });

  test('Retry enables the card once the server is back', async () => {
    const app = await renderWithOutage();

    app.authApi.failure = null;
    await pressButton('Retry');

    expect(getTopCard()).toBeEnabled();
  });
});

describe('with the grant revoked', () => {
  const renderSignedOut = async () => {
    const app = await renderApp({ messages });
    app.google.revokeGrant(app.email);
    await returnToForeground(app);
    return app;
  };

  test('Reconnect lets the user swipe again', async () => {
    const app = await renderSignedOut();

    await pressButton('Reconnect');
    await swipeCard('left');

    expect(app.mailbox.getInboxIds()).toEqual([]);
  });

  test('a cancelled reconnect says that mail access is needed', async () => {
    const app = await renderSignedOut();
    app.signIn.selectedEmail = null;

    await pressButton('Reconnect');

    expect(
      screen.getByText('Mail access is needed to clean your inbox'),
    ).toBeOnTheScreen();
  });
});
