import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../interactions';
import { buildShopMail, waitForIdleQueue } from '../queueHelpers';
import { renderApp } from '../renderApp';
import { swipeCard } from './gestures';
import { selectPoints } from '../../src/store/selectors/gameSelectors';
import { buildHistoryOptions } from '../buildHistoryOptions';

const LIBRARY_MAIL = { from: 'Bibliothèque <loans@library.example>', count: 3 };

const swipeAndOpenHistory = async (messages, ...directions) => {
  const app = await renderApp({ messages, points: 10 });
  for (const direction of directions) {
    await swipeCard(direction);
  }
  await waitForIdleQueue(app);
  await openTab('History');
  return app;
};

const searchSender = async (app, text) => {
  await pressButton('Search by sender');
  await app.applyChange(() =>
    fireEvent.changeText(screen.getByLabelText('Sender name or address'), text),
  );
};

test('acceptance check 2: Swipe left', async () => {
  const app = await swipeAndOpenHistory([buildShopMail(1)], 'left');
  expect(Object.values(app.mailbox.getLabelsById())).toEqual([[]]);
  expect(screen.getByText('Archived 1 email')).toBeVisible();
  expect(screen.getByText('12:00 PM · Done')).toBeVisible();
  expect(screen.getByText('+2')).toBeVisible();
});

test('acceptance check 4: Undo a delete', async () => {
  const app = await swipeAndOpenHistory([buildShopMail(1)], 'up');
  expect(selectPoints(app.store.getState())).toBe(12);
  await pressButton('Undo Shop');
  expect(Object.values(app.mailbox.getLabelsById())).toEqual([['INBOX']]);
  expect(selectPoints(app.store.getState())).toBe(10);
  expect(screen.getByText('Undone')).toBeVisible();
});

test('an empty History invites the first swipe', async () => {
  await swipeAndOpenHistory([buildShopMail(12)]);
  expect(screen.getByText('No actions yet — start swiping')).toBeVisible();
});

test('a day’s header counts cleaned mail but not kept mail', async () => {
  await swipeAndOpenHistory([buildShopMail(12), LIBRARY_MAIL], 'left', 'right');
  expect(screen.getByText('12 cleaned')).toBeVisible();
});

test('rows are grouped by day', async () => {
  const app = await swipeAndOpenHistory(
    [buildShopMail(12), LIBRARY_MAIL],
    'left',
  );
  await app.restart(86_400_000);
  await swipeCard('left');
  await openTab('History');
  expect(screen.getAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
});

test('an undo says how many purged messages could not be restored', async () => {
  const app = await swipeAndOpenHistory([buildShopMail(12)], 'up');
  app.mailbox.purgeMessages(app.mailbox.getTrashIds().slice(0, 4));
  await pressButton('Undo Shop');
  expect(screen.getByText('4 couldn’t be restored')).toBeVisible();
});

describe('filters', () => {
  const renderLongHistory = async () => {
    const app = await renderApp(
      buildHistoryOptions(1000, sequence =>
        sequence === 0 ? { type: 'delete', senderName: 'Bibliothèque' } : {},
      ),
    );
    await openTab('History');
    return app;
  };

  test('the type filter covers all stored history', async () => {
    await renderLongHistory();
    await pressButton(/^Filter by type/);
    await pressButton('Delete');
    expect(screen.getAllByRole('button', { name: /^Undo / })).toEqual([
      screen.getByRole('button', { name: 'Undo Bibliothèque' }),
    ]);
  });

  test('the search finds an old sender whatever the case and accents', async () => {
    await searchSender(await renderLongHistory(), ' BIBLIOTHEQUE ');
    expect(screen.getByText('Bibliothèque')).toBeVisible();
  });

  test('the search matches a part of the address', async () => {
    const app = await swipeAndOpenHistory(
      [buildShopMail(12), LIBRARY_MAIL],
      'left',
      'left',
    );
    await searchSender(app, 'loans@');
    expect(screen.getByText('Bibliothèque')).toBeVisible();
    expect(screen.queryByText('Shop')).toBeNull();
  });

  test('a filter without a match can be cleared', async () => {
    await searchSender(
      await swipeAndOpenHistory([buildShopMail(12)], 'left'),
      'bakery',
    );
    await pressButton('Clear filters');
    expect(screen.getByText('Shop')).toBeVisible();
  });

  test('a failed read of older rows can be retried', async () => {
    const app = await renderLongHistory();
    app.storage.failingReads = true;
    await searchSender(app, 'biblio');
    app.storage.failingReads = false;
    await pressButton('Retry');
    expect(screen.getByText('Bibliothèque')).toBeVisible();
  });
});

describe('a large delete', () => {
  const startLargeDelete = async () => {
    const app = await renderApp({ messages: [buildShopMail(200)] });
    await swipeCard('up');
    await openTab('History');
    await app.advanceUntil(() => app.mailbox.getTrashIds().length > 0);
    return app;
  };

  const failSecondChunk = async () => {
    const app = await startLargeDelete();
    app.google.faults.add({
      kind: 'forbidden',
      method: 'messages.batchModify',
      count: 1,
    });
    await waitForIdleQueue(app);
    return app;
  };

  test('shows its progress and the time left', async () => {
    await startLargeDelete();
    expect(screen.getByText(/^Deleting 1\d\d of 200$/)).toBeVisible();
    expect(
      screen.getByText(/^About \d+ s left. Keep Sweepcade open/),
    ).toBeVisible();
  });

  test('can be undone while pending', async () => {
    const app = await startLargeDelete();
    await pressButton('Undo Shop');
    expect(app.mailbox.getInboxIds()).toHaveLength(200);
  });

  test('says what moved before it failed', async () => {
    await failSecondChunk();
    expect(screen.getByText('Deleted 100 emails')).toBeVisible();
  });

  test('can be undone after it partly failed', async () => {
    const app = await failSecondChunk();
    await pressButton('Undo Shop');
    expect(app.mailbox.getInboxIds()).toHaveLength(200);
  });

  test('can be retried after it partly failed', async () => {
    const app = await failSecondChunk();
    await pressButton('Retry Shop');
    await waitForIdleQueue(app);
    expect(app.mailbox.getTrashIds()).toHaveLength(200);
  });
});
