import { createVirtualClock } from '../../../dev/fakeGoogle/virtualClock';
import { buildAction } from '../../../dev/players/buildAction';
import { sleep } from '../../utils/sleep';
import { VerificationScheduler } from './VerificationScheduler';

const createScheduler = () => {
  const clock = createVirtualClock();
  const scheduler = new VerificationScheduler(clock);
  let sequence = 0;
  /** Queues one request for each message. */
  const startAction = (messageCount: number, requestDurationMs = 100) => {
    sequence += 1;
    const action = buildAction({ sequence, messageCount });
    const run = { controller: new AbortController(), requestCount: 0 };
    for (let index = 0; index < messageCount; index++) {
      void scheduler.runInTurn(action, run.controller.signal, () => {
        run.requestCount += 1;
        return sleep(clock, requestDurationMs);
      });
    }
    return run;
  };
  return { clock, startAction };
};

describe('VerificationScheduler', () => {
  it('starts 250 requests a minute', async () => {
    const { clock, startAction } = createScheduler();
    const run = startAction(300);

    await clock.advanceBy(59_999);

    expect(run.requestCount).toBe(250);
  });

  it('lets a small action overtake a large one', async () => {
    const { clock, startAction } = createScheduler();
    startAction(300);
    const smallRun = startAction(12);

    await clock.advanceBy(4000);

    expect(smallRun.requestCount).toBe(12);
  });

  it('gives the oldest action every fourth turn', async () => {
    const { clock, startAction } = createScheduler();
    const oldestRun = startAction(300);
    startAction(100);

    await clock.advanceBy(39 * 240);

    expect(oldestRun.requestCount).toBe(10);
  });

  it('runs a small action while a large one waits for quota', async () => {
    const { clock, startAction } = createScheduler();
    startAction(300, 60_000);
    await clock.advanceBy(5000);
    const smallRun = startAction(12);

    await clock.advanceBy(3000);

    expect(smallRun.requestCount).toBe(12);
  });

  it('releases all requests of an aborted action at once', async () => {
    const { clock, startAction } = createScheduler();
    const run = startAction(300);

    run.controller.abort();
    await clock.advanceBy(0);

    expect(run.requestCount).toBe(300);
  });
});
