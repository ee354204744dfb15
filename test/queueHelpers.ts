import type { MessageSpec } from '../dev/fakeGoogle/mailbox/types';
import { selectRecentActions } from '../src/store/selectors/actionSelectors';
import { selectDeck } from '../src/store/selectors/deckSelectors';
import type { Action, SwipeType } from '../src/types/action';
import type { Card, SenderGroup } from '../src/types/deck';
import { submitAction } from '../src/usecases/submitAction';
import { undoAction } from '../src/usecases/undoAction';
import { isUnsettled } from '../src/utils/actionState';
import { createTestRuntime } from './createTestRuntime';
import type { TestRuntime, TestRuntimeOptions } from './TestRuntime';

export const SHOP = 'news@shop.example';

/** Gmail's search for SHOP also finds this address. */
export const SIMILAR_SENDER = 'payments-news@shop.example';

export const buildShopMail = (
  count: number,
  spec?: Partial<MessageSpec>,
): MessageSpec => ({
  from: `Shop <${SHOP}>`,
  count,
  ...spec,
});

/** SHOP's mail around one message that the scan takes for SHOP's. */
export const buildMailWithSimilarSender = (
  shopCount: number,
): MessageSpec[] => [
  buildShopMail(shopCount / 2, {
    unsubscribe: 'one-click',
    date: '2026-12-01T00:00:00Z',
  }),
  { from: SIMILAR_SENDER, date: '2026-08-01T00:00:00Z' },
  buildShopMail(shopCount / 2, { date: '2026-04-01T00:00:00Z' }),
];

/** Starts a runtime whose requests take 100 ms, and waits for its scan. */
export const startScannedRuntime = async (
  options: TestRuntimeOptions,
): Promise<TestRuntime> => {
  const app = await createTestRuntime({ latencyMs: 100, ...options });
  await waitForScan(app);
  return app;
};

export const waitForScan = async (app: TestRuntime): Promise<void> => {
  await app.advanceUntil(
    () => selectDeck(app.store.getState())?.scanStatus === 'finished',
  );
  await app.advanceBy(1000);
};

export const getTopCard = <Result extends Card = SenderGroup>(
  app: TestRuntime,
): Result => selectDeck(app.store.getState())?.cards[0] as Result;

export const getActions = (app: TestRuntime): Action[] =>
  selectRecentActions(app.store.getState());

export const getLastAction = (app: TestRuntime): Action =>
  getActions(app).at(-1) as Action;

export const waitForIdleQueue = (app: TestRuntime): Promise<void> =>
  app.advanceUntil(() => !getActions(app).some(isUnsettled));

/** Resolves once the action is stored, before any request has been answered. */
export const startAction = async (
  app: TestRuntime,
  type: SwipeType,
): Promise<void> => {
  await app.store.dispatch(submitAction(getTopCard(app), type));
};

export const completeAction = async (
  app: TestRuntime,
  type: SwipeType,
): Promise<void> => {
  await startAction(app, type);
  await waitForIdleQueue(app);
};

export const completeUndo = (
  app: TestRuntime,
  action = getLastAction(app),
): Promise<void> => {
  app.store.dispatch(undoAction(action.id));
  return waitForIdleQueue(app);
};
