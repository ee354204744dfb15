import assert from 'node:assert/strict';
import { selectDeck } from '../../src/store/selectors/deckSelectors';
import { rescanInbox } from '../../src/usecases/rescanInbox';
import { retryAction } from '../../src/usecases/retryAction';
import { switchAccount } from '../../src/usecases/switchAccount';
import { undoAction } from '../../src/usecases/undoAction';
import { isUnsettled } from '../../src/utils/actionState';
import { createTestRuntime } from '../createTestRuntime';
import type { TestRuntime } from '../TestRuntime';
import { buildAccounts, FILTERED_ADDRESS } from './buildAccounts';
import {
  assertNoRepeatedUnsubscribe,
  assertPointsMatchHistory,
  assertStoredActionsExist,
} from './historyInvariants';
import {
  assertDoneActionsAreComplete,
  assertMailboxIsRestored,
  assertUnverifiedMailIsInInbox,
} from './mailboxInvariants';
import { runCommand } from './runCommand';
import type { Scenario } from './scenario';
import { Simulation } from './Simulation';

const LATENCY_MS = 100;
const WRITE_DELAY_MS = 7;
const MAX_STEP_DURATION_MS = 20_000;
/** Longer than any request that a fault has delayed. */
const FAULT_EXPIRY_MS = 60_000;

const waitForScan = (app: TestRuntime): Promise<void> =>
  app.advanceUntil(
    () => selectDeck(app.store.getState())?.scanStatus === 'finished',
  );

const startSimulation = async (scenario: Scenario): Promise<Simulation> => {
  const accounts = buildAccounts(scenario.topSenderCount);
  const app = await createTestRuntime({
    accounts,
    isSignedIn: false,
    seed: scenario.scanSeed,
    latencyMs: LATENCY_MS,
    settings: { earlyArchive: scenario.hasEarlyArchive ? 'on' : 'off' },
  });
  // The account that connects last is the active one.
  for (const { email } of accounts.reverse()) {
    app.google.getMailbox(email).addFilter({ from: FILTERED_ADDRESS });
    await app.connectAccount(email);
  }
  await waitForScan(app);
  app.storage.writeDelayMs = WRITE_DELAY_MS;
  return new Simulation(app, scenario.hasEarlyArchive);
};

const fireTimers = (app: TestRuntime, timerCount: number): Promise<void> => {
  const deadlineMs = app.clock.now() + MAX_STEP_DURATION_MS;
  let firedCount = 0;
  return app.advanceUntil(
    () => firedCount++ === timerCount || app.clock.now() >= deadlineMs,
    MAX_STEP_DURATION_MS,
  );
};

const assertStepInvariants = (simulation: Simulation): void => {
  const { forbiddenTransitions } = simulation;
  assert.deepEqual({ forbiddenTransitions }, { forbiddenTransitions: [] });
  assertStoredActionsExist(simulation);
  assertPointsMatchHistory(simulation);
  assertNoRepeatedUnsubscribe(simulation);
};

const clearFaults = async (simulation: Simulation): Promise<void> => {
  const { app } = simulation;
  app.google.faults.clear();
  app.storage.failingWrites = false;
  await app.advanceBy(FAULT_EXPIRY_MS);
  await simulation.recoverConnection();
};

/** Rejects unless each action ends done, failed or undone. */
const drainQueue = async (simulation: Simulation): Promise<void> => {
  await simulation.app.advanceUntil(
    () => !simulation.getActions().some(isUnsettled),
  );
  assertStepInvariants(simulation);
};

const undoEveryAction = (simulation: Simulation): void => {
  for (const { id, isUndoRequested } of simulation.getActions()) {
    simulation.app.store.dispatch(
      isUndoRequested ? retryAction(id) : undoAction(id),
    );
  }
};

/** Fails if a claim or a kept record has outlived its action. */
const assertCardsCoverInbox = async (simulation: Simulation): Promise<void> => {
  const { app } = simulation;
  for (const { account, mailbox } of simulation.models) {
    app.store.dispatch(switchAccount(account.id));
    app.store.dispatch(rescanInbox());
    await waitForScan(app);
    const deck = selectDeck(simulation.getState());
    const inbox = mailbox.searchMessages({ labelIds: ['INBOX'] }, Infinity);
    assert.deepEqual(
      {
        cardMessageCount: deck && deck.bulkMessageCount + deck.soloMessageCount,
      },
      { cardMessageCount: inbox.length },
    );
  }
};

/** Plays `scenario` on the real runtime, and rejects if an invariant breaks. */
export const runScenario = async (scenario: Scenario): Promise<void> => {
  const simulation = await startSimulation(scenario);
  for (const { faults, command, timerCount } of scenario.steps) {
    if (faults) {
      simulation.app.google.faults.clear();
      faults.forEach(fault => simulation.app.google.faults.add(fault));
    }
    await runCommand(simulation, command);
    await fireTimers(simulation.app, timerCount);
    assertStepInvariants(simulation);
  }

  await clearFaults(simulation);
  await drainQueue(simulation);
  simulation.models.forEach(assertUnverifiedMailIsInInbox);
  simulation.models.forEach(assertDoneActionsAreComplete);

  undoEveryAction(simulation);
  await drainQueue(simulation);
  simulation.models.forEach(assertMailboxIsRestored);
  await assertCardsCoverInbox(simulation);
};
