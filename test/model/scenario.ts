import fc from 'fast-check';
import type { Fault } from '../../dev/fakeGoogle/FaultInjector';

const DECISIONS = [
  'archive',
  'delete',
  'keep',
  'unsubscribe',
  'unsubscribeAndDelete',
  'archiveAllButNewest',
  'deleteOneMessage',
] as const;

const OUTSIDE_CHANGES = [
  'star',
  'archive',
  'trash',
  'purge',
  'deliver',
  'deleteFilter',
] as const;

const RARE_COMMANDS = [
  'switchAccount',
  'switchMode',
  'rescan',
  'toggleNetwork',
  'toggleForeground',
  'toggleEarlyArchive',
  'expireTokens',
  'revokeGrant',
  'answerUnsubscribePrompts',
] as const;

export type Decision = (typeof DECISIONS)[number];

export type OutsideChange = (typeof OUTSIDE_CHANGES)[number];

/** An `index` wraps around the candidates; without any, the command does nothing. */
export type Command =
  | { kind: 'swipe'; decision: Decision }
  | { kind: 'undo' | 'retry'; index: number }
  | { kind: 'changeMailbox'; change: OutsideChange; index: number }
  | { kind: 'failWrites'; skipCount: number; count: number }
  | { kind: 'wait'; durationMs: number }
  | { kind: 'restart' | 'recoverConnection' | (typeof RARE_COMMANDS)[number] };

interface Step {
  /** Replace the faults of earlier steps before the command runs. */
  faults?: Fault[];
  command: Command;
  /**
   * Timers that fire after the command. Every request and storage write takes
   * one, so the next command can fall between any two of them.
   */
  timerCount: number;
}

export interface Scenario {
  /** The initial setting. Without it, `toggleEarlyArchive` does nothing. */
  hasEarlyArchive: boolean;
  topSenderCount: number;
  scanSeed: number;
  steps: Step[];
}

const LABEL_METHODS: Fault['method'][] = [
  'messages.modify',
  'messages.batchModify',
  'messages.trash',
  'messages.untrash',
];

// In each list below, a repeated value is more likely.
const methodsArbitrary = fc.constantFrom<Fault['method'][]>(
  LABEL_METHODS,
  LABEL_METHODS,
  LABEL_METHODS,
  LABEL_METHODS,
  [undefined],
  [undefined],
  ['messages.list', 'filters.list'],
  ['messages.get'],
  ['messages.send', 'filters.create', 'filters.delete', 'unsubscribe'],
);

const faultsArbitrary: fc.Arbitrary<Fault[]> = fc
  .record({
    kind: fc.constantFrom(
      'forbidden',
      'forbidden',
      'forbidden',
      'responseLost',
      'responseLost',
      'connectionDropped',
      'serverError',
      'serverErrorAfterApply',
      'unauthorized',
      'quotaExceeded',
      'tooManyRequests',
      'latency',
    ),
    methods: methodsArbitrary,
    skipCount: fc.constantFrom(0, 0, 0, 1, 2, 5),
    // The fifth error in a row exhausts the app's backoff.
    count: fc.constantFrom(1, 2, 5, 12),
    // The last value exceeds the app's request timeout.
    delayMs: fc.constantFrom(0, 0, 0, 0, 0, 0, 2000, 40_000),
  })
  .map(({ methods, ...fault }) =>
    methods.map(method => ({ ...fault, method })),
  );

const commandArbitrary: fc.Arbitrary<Command> = fc.oneof(
  {
    weight: 10,
    arbitrary: fc.record({
      kind: fc.constant('swipe'),
      decision: fc.constantFrom(...DECISIONS),
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constantFrom('undo', 'retry'),
      index: fc.nat(3),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('changeMailbox'),
      change: fc.constantFrom(...OUTSIDE_CHANGES),
      index: fc.nat(30),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      kind: fc.constant('failWrites'),
      skipCount: fc.nat(6),
      count: fc.integer({ min: 1, max: 6 }),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('wait'),
      durationMs: fc.constantFrom(2000, 20_000, 70_000),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constantFrom('restart', 'recoverConnection'),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({ kind: fc.constantFrom(...RARE_COMMANDS) }),
  },
);

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  faults: fc.option(faultsArbitrary, { nil: undefined, freq: 2 }),
  command: commandArbitrary,
  timerCount: fc.oneof(fc.nat(8), fc.nat(70)),
});

export const createScenarioArbitrary = (
  hasEarlyArchive: fc.Arbitrary<boolean>,
): fc.Arbitrary<Scenario> =>
  fc.record({
    hasEarlyArchive,
    // Single changes, one batch, and two chunks in the background and foreground.
    topSenderCount: fc.constantFrom(4, 4, 4, 4, 9, 9, 9, 9, 9, 30, 30, 105),
    scanSeed: fc.nat(20),
    steps: fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
  });
