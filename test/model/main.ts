import { parseArgs } from 'node:util';
import fc from 'fast-check';
import { z } from 'zod';
import { runScenario } from './runScenario';
import { createScenarioArbitrary } from './scenario';

const optionsSchema = z.object({
  runs: z.coerce.number().int().positive().default(1000),
  seed: z.coerce.number().int().default(1),
});

/** Usage: npm run test:faults -- --runs 10000 --seed 1 */
const runFaultTest = async (): Promise<void> => {
  const { values } = parseArgs({
    options: { runs: { type: 'string' }, seed: { type: 'string' } },
  });
  const { runs, seed } = optionsSchema.parse(values);
  await fc.assert(
    fc.asyncProperty(createScenarioArbitrary(fc.boolean()), runScenario),
    { seed, numRuns: runs, unbiased: true },
  );
  console.log(`${runs} sequences from seed ${seed} kept every invariant.`);
};

runFaultTest().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
