import { createVirtualClock } from '../../../dev/fakeGoogle/virtualClock';
import { sleep } from '../../utils/sleep';
import { QuotaLimiter, type QuotaPriority } from './QuotaLimiter';

const createLimiter = () => {
  const clock = createVirtualClock();
  const wallClock = { offsetMs: 0 };
  const limiter = new QuotaLimiter({
    ...clock,
    now: () => clock.now() + wallClock.offsetMs,
  });
  const queueRequest = (priority: QuotaPriority, units: number) => {
    const request = { priority, isSent: false };
    void limiter.runRequest(
      { units, getPriority: () => request.priority },
      () => {
        request.isSent = true;
        return sleep(clock, 100);
      },
    );
    return request;
  };
  return { clock, wallClock, queueRequest };
};

describe('QuotaLimiter', () => {
  it('holds a request until earlier units leave the 61 s window', async () => {
    const { clock, queueRequest } = createLimiter();
    queueRequest('interactive', 6000);
    const request = queueRequest('interactive', 1);

    await clock.advanceBy(60_900);
    expect(request.isSent).toBe(false);
    await clock.advanceBy(100);
    expect(request.isSent).toBe(true);
  });

  it('has at most five requests in flight', async () => {
    const { clock, queueRequest } = createLimiter();
    const requests = Array.from({ length: 20 }, () =>
      queueRequest('interactive', 5),
    );

    await clock.advanceBy(50);

    expect(requests.filter(request => request.isSent)).toHaveLength(5);
  });

  it('gives a free slot to the highest priority', async () => {
    const { clock, queueRequest } = createLimiter();
    Array.from({ length: 20 }, () => queueRequest('background', 5));
    const request = queueRequest('interactive', 5);

    await clock.advanceBy(100);

    expect(request.isSent).toBe(true);
  });

  it.each(['background', 'verification', 'promoted'] as const)(
    'leaves the quota for a card every 2 s after a burst of %s requests',
    async priority => {
      const { clock, queueRequest } = createLimiter();
      Array.from({ length: 80 }, () => queueRequest(priority, 100));

      for (let cardIndex = 0; cardIndex < 30; cardIndex++) {
        await clock.advanceBy(2000);
        const cardDetails = queueRequest('interactive', 40);
        await clock.advanceBy(0);
        expect(cardDetails.isSent).toBe(true);
      }
    },
  );

  it('sends a waiting request once its priority rises', async () => {
    const { clock, queueRequest } = createLimiter();
    queueRequest('background', 4000);
    const request = queueRequest('background', 20);
    await clock.advanceBy(5000);
    expect(request.isSent).toBe(false);

    request.priority = 'interactive';
    await clock.advanceBy(100);

    expect(request.isSent).toBe(true);
  });

  it('waits no longer when the wall clock is set back', async () => {
    const { clock, wallClock, queueRequest } = createLimiter();
    queueRequest('interactive', 6000);
    const request = queueRequest('interactive', 20);

    wallClock.offsetMs = -3_600_000;
    await clock.advanceBy(62_000);

    expect(request.isSent).toBe(true);
  });
});
