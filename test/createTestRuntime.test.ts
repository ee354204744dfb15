import { selectDeck } from '../src/store/selectors/deckSelectors';
import { submitAction } from '../src/usecases/submitAction';
import { createTestRuntime } from './createTestRuntime';

const startArchive = async (writeDelayMs = 0) => {
  const app = await createTestRuntime({
    messages: [{ from: 'news@shop.example', count: 50 }],
    latencyMs: 100,
  });
  const getTopCard = () => selectDeck(app.store.getState())?.cards[0];
  await app.advanceUntil(getTopCard);
  app.storage.writeDelayMs = writeDelayMs;
  void app.store.dispatch(submitAction(getTopCard()!, 'archive'));
  await app.advanceBy(500);
  return app;
};

describe('a killed test runtime', () => {
  it('sends no further request', async () => {
    const app = await startArchive();
    const requestCount = app.google.requests.length;

    app.kill();
    await app.advanceBy(60_000);

    expect(app.google.requests).toHaveLength(requestCount);
  });

  it('loses the write that was in progress', async () => {
    const app = await startArchive(1000);
    const storedValues = new Map(app.storage.values);

    app.kill();
    await app.advanceBy(60_000);

    expect(app.storage.values).toEqual(storedValues);
  });

  it('leaves its stored data to the next launch', async () => {
    const app = await startArchive();

    await app.restart();
    await app.advanceBy(60_000);

    expect(app.mailbox.getInboxIds()).toEqual([]);
  });
});
