import { screen } from '@testing-library/react-native';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';

const getSavedScore = () => screen.getByLabelText(/Points: 120\./);

const restartWithUnreadableStorage = async () => {
  const app = await renderApp({ points: 120 });
  app.storage.failingReads = true;
  await app.restart();
  return app;
};

test('a failed read says so and overwrites nothing', async () => {
  const app = await restartWithUnreadableStorage();
  const writeCount = app.storage.writes.length;

  await app.advanceBy(10_000);

  expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
  expect(app.storage.writes).toHaveLength(writeCount);
});

test('Retry after a failed read opens the saved game', async () => {
  const app = await restartWithUnreadableStorage();

  app.storage.failingReads = false;
  await pressButton('Retry');

  expect(getSavedScore()).toBeOnTheScreen();
});

test('a slow read says so, then opens the saved game', async () => {
  const app = await renderApp({ points: 120 });
  app.storage.readDelayMs = 6000;
  await app.restart();
  app.storage.readDelayMs = 0;

  await app.advanceBy(5500);
  expect(screen.getByText('Still loading')).toBeOnTheScreen();

  await app.advanceBy(1000);
  expect(getSavedScore()).toBeOnTheScreen();
});
