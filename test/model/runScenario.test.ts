import fc from 'fast-check';
import { runScenario } from './runScenario';
import { createScenarioArbitrary } from './scenario';

it.each([
  ['off', false],
  ['on', true],
])(
  'loses nothing under random faults with early archive %s',
  async (_, hasEarlyArchive) => {
    const scenarios = createScenarioArbitrary(fc.constant(hasEarlyArchive));
    await fc.assert(fc.asyncProperty(scenarios, runScenario), {
      seed: 1,
      numRuns: 40,
      unbiased: true,
    });
  },
);
