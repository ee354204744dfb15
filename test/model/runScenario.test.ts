import fc from 'fast-check';
import { runScenario } from './runScenario';
import { createScenarioArbitrary } from './scenario';

describe.each([
  ['off', false],
  ['on', true],
])('with early archive %s', (_, hasEarlyArchive) => {
  const scenarios = createScenarioArbitrary(fc.constant(hasEarlyArchive));

  it.each([1, 2, 3])('random faults break no invariant (seed %d)', seed =>
    fc.assert(fc.asyncProperty(scenarios, runScenario), {
      seed,
      numRuns: 7,
      unbiased: true,
    }),
  );
});
