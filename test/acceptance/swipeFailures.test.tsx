import { screen } from '@testing-library/react-native';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { getTopCard, swipeCard } from './gestures';

const renderOneMessage = () =>
  renderApp({
    settings: { mode: 'solo' },
    messages: [{ id: 'notice', from: 'City Library <desk@library.example>' }],
  });

describe('when Gmail refuses an archive', () => {
  const failArchive = async () => {
    const app = await renderOneMessage();
    app.google.faults.add({ kind: 'forbidden', method: 'messages.modify' });
    await swipeCard('left');
    return app;
  };

  test('the card returns and a toast names the sender', async () => {
    await failArchive();

    expect(getTopCard()).toHaveAccessibleName(/^City Library/);
    expect(
      screen.getByText('Couldn’t archive mail from City Library.'),
    ).toBeOnTheScreen();
  });

  test('Retry archives the message', async () => {
    const app = await failArchive();

    app.google.faults.clear();
    await pressButton('Retry');

    expect(app.mailbox.getInboxIds()).toEqual([]);
  });

  test('after three failed retries the toast refers to History', async () => {
    await failArchive();

    await pressButton('Retry');
    await pressButton('Retry');
    await pressButton('Retry');

    expect(screen.getByText(/You can retry from History/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('a newer decision removes Retry from the toast', async () => {
    await failArchive();

    await swipeCard('right');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('the toast can be dismissed', async () => {
    await failArchive();

    await pressButton('Dismiss');

    expect(screen.queryByText(/^Couldn’t archive/)).toBeNull();
  });
});

test('the toast of a partly failed action undoes what was moved', async () => {
  const app = await renderApp({
    messages: [{ from: 'news@shop.example', count: 110 }],
  });
  app.google.faults.add({
    kind: 'forbidden',
    method: 'messages.batchModify',
    skipCount: 1,
    count: 1,
  });
  await swipeCard('left');
  await app.advanceUntil(() => screen.queryByText(/emails were already moved/));

  await pressButton('Undo');

  expect(app.mailbox.getInboxIds()).toHaveLength(110);
});

describe('when storage cannot be written', () => {
  const failWrite = async () => {
    const app = await renderOneMessage();
    app.storage.failingWrites = true;
    await swipeCard('up');
    return app;
  };

  test('no mail changes and the card returns', async () => {
    const app = await failWrite();

    expect(app.mailbox.getInboxIds()).toEqual(['notice']);
    expect(getTopCard()).toHaveAccessibleName(/^City Library/);
  });

  test('a banner says so', async () => {
    await failWrite();

    expect(screen.getByText('Couldn’t save your progress')).toBeOnTheScreen();
  });
});
