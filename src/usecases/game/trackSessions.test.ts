import { createTestRuntime } from '../../../test/createTestRuntime';
import type { TestRuntime } from '../../../test/TestRuntime';
import { SESSION_TIMEOUT_MS } from '../../game/sessions';
import { selectDeck } from '../../store/selectors/deckSelectors';
import {
  selectGame,
  selectLatestSession,
  selectOpenSession,
  selectOpenSessionId,
} from '../../store/selectors/gameSelectors';
import { submitAction } from '../submitAction';

const MESSAGES = Array.from({ length: 8 }, (_, index) => ({
  from: `news@shop-${index}.example`,
}));

const archiveCard = async (app: TestRuntime) => {
  const getCard = () => selectDeck(app.store.getState()).cards[0];
  await app.advanceUntil(getCard);
  await app.advanceUntilSettled(
    app.store.dispatch(submitAction(getCard()!, 'archive')),
  );
};

const startSession = async (actionCount = 1) => {
  const app = await createTestRuntime({ messages: MESSAGES });
  for (let index = 0; index < actionCount; index += 1) {
    await archiveCard(app);
  }
  return app;
};

test('ten minutes without an action end the session', async () => {
  const app = await startSession();

  await app.advanceBy(SESSION_TIMEOUT_MS);

  expect(selectOpenSession(app.store.getState())).toBeNull();
});

test('each action restarts the timeout', async () => {
  const app = await startSession();

  await app.advanceBy(SESSION_TIMEOUT_MS - 1000);
  await archiveCard(app);
  await app.advanceBy(SESSION_TIMEOUT_MS - 1000);

  expect(selectOpenSession(app.store.getState())?.actionCount).toBe(2);
});

test('an expired session is not reused even if its timer has not fired', async () => {
  const app = await startSession();
  const expiryMs = app.clock.now() + SESSION_TIMEOUT_MS;

  expect(selectOpenSessionId(app.store.getState(), expiryMs)).toBeNull();
});

test('backgrounding completes a session of five actions', async () => {
  const app = await startSession(5);

  app.appState.setForeground(false);

  expect(selectGame(app.store.getState()).sessionLog.completedCount).toBe(1);
});

test('a session that a killed app left open ends at its last action', async () => {
  const app = await startSession();
  const lastActionAt = new Date(app.clock.now()).toISOString();
  await app.advanceBy(60000);

  await app.restart();

  expect(selectLatestSession(app.store.getState())?.endedAt).toBe(lastActionAt);
});
