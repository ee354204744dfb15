import type { Fault } from '../../../dev/fakeGoogle/FaultInjector';
import { createTestGateway } from '../../../test/createTestGateway';
import { getFailureKind } from '../../types/failure';
import type { MailApi } from '../MailApi';

const MESSAGE_ID = 'abc123';
const ARCHIVE = { removeLabelIds: ['INBOX'] };

const CREATE_CALLS = {
  sendMessage: (client: MailApi) =>
    client.sendMessage({ from: 'owner@example.com', to: 'stop@shop.example' }),
  createFilter: (client: MailApi) =>
    client.createFilter({ from: 'news@shop.example' }),
};

const createClient = (fault?: Fault, canWaitForQuota = false) => {
  const onAccessRefused = jest.fn();
  const controller = new AbortController();
  const { gateway, google, clock, advanceUntilSettled } = createTestGateway({
    messages: [{ from: 'news@shop.example', id: MESSAGE_ID }],
    onAccessRefused,
  });
  if (fault) {
    google.faults.add(fault);
  }
  const startTimeMs = clock.now();
  return {
    clock,
    google,
    controller,
    onAccessRefused,
    client: gateway.createClient({
      getPriority: () => 'interactive',
      signal: controller.signal,
      canWaitForQuota,
    }),
    getOutcome: (call: Promise<unknown>) =>
      advanceUntilSettled(call.then(() => 'resolved', getFailureKind)),
    getRequestSeconds: () =>
      google.requests.map(({ timeMs }) => (timeMs - startTimeMs) / 1000),
  };
};

describe('quota', () => {
  it.each<[string, number, (client: MailApi) => Promise<unknown>]>([
    ['header reads', 320, client => client.getMessageSummary(MESSAGE_ID)],
    ['full messages', 110, client => client.getFullMessage(MESSAGE_ID)],
    ['batches', 130, client => client.modifyMessages([MESSAGE_ID], ARCHIVE)],
    ['sent mails', 70, CREATE_CALLS.sendMessage],
  ])(
    'meets no rate limit with over a minute of %s',
    async (_, length, call) => {
      const { client, google, getOutcome } = createClient();

      await getOutcome(Promise.all(Array.from({ length }, () => call(client))));

      expect(google.quota.spentUnits).toBeGreaterThan(6000);
      expect(google.quota.rateLimitResponseCount).toBe(0);
    },
  );
});

describe('retries', () => {
  it.each([
    ['tooManyRequests', 'rate_limited'],
    ['quotaExceeded', 'rate_limited'],
    ['serverError', 'server_error'],
  ] as const)(
    'backs off 1, 2, 4 and 8 s on %s, then rejects',
    async (kind, failure) => {
      const { client, getOutcome, getRequestSeconds } = createClient({ kind });

      const outcome = await getOutcome(
        client.modifyMessage(MESSAGE_ID, ARCHIVE),
      );

      expect(outcome).toBe(failure);
      expect(getRequestSeconds()).toEqual([0, 1, 3, 7, 15]);
    },
  );

  it('waits out the quota window without asking to reconnect', async () => {
    const { client, getOutcome, getRequestSeconds, onAccessRefused } =
      createClient({ kind: 'quotaExceeded', count: 5 }, true);

    expect(await getOutcome(client.getInboxTotal())).toBe('resolved');
    expect(getRequestSeconds()).toEqual([0, 1, 3, 7, 15, 76]);
    expect(onAccessRefused).not.toHaveBeenCalled();
  });

  it('repeats a read that got no response once', async () => {
    const { client, google, getOutcome } = createClient({
      kind: 'responseLost',
    });

    expect(await getOutcome(client.getInboxTotal())).toBe('network');
    expect(google.requests).toHaveLength(2);
  });

  it('does not repeat a label change that got no response', async () => {
    const { client, google, getOutcome } = createClient({
      kind: 'responseLost',
    });

    expect(await getOutcome(client.trashMessage(MESSAGE_ID))).toBe('network');
    expect(google.requests).toHaveLength(1);
  });

  describe.each(Object.entries(CREATE_CALLS))('%s', (_, call) => {
    it.each(['serverError', 'responseLost'] as const)(
      'is not repeated after %s',
      async kind => {
        const { client, google, getOutcome } = createClient({ kind });

        await getOutcome(call(client));

        expect(google.requests).toHaveLength(1);
      },
    );

    it('is repeated after a rate limit', async () => {
      const { client, getOutcome } = createClient({
        kind: 'tooManyRequests',
        count: 1,
      });

      expect(await getOutcome(call(client))).toBe('resolved');
    });
  });

  it.each([
    ['unauthorized', 'unauthorized'],
    ['scopeDenied', 'scope_denied'],
  ] as const)('reports refused access on %s', async (kind, failure) => {
    const { client, getOutcome, onAccessRefused } = createClient({ kind });

    expect(await getOutcome(client.getInboxTotal())).toBe(failure);
    expect(onAccessRefused).toHaveBeenCalledTimes(1);
  });
});

describe('after an abort', () => {
  it('rejects a new call without a request', async () => {
    const { client, controller, google, getOutcome } = createClient();
    controller.abort();

    expect(await getOutcome(client.getInboxTotal())).toBe('cancelled');
    expect(google.requests).toEqual([]);
  });

  it('settles the calls in flight and rejects the queued one', async () => {
    const { client, controller, getOutcome } = createClient();
    const calls = Array.from({ length: 5 }, () => client.getInboxTotal());
    const queuedCall = client.getInboxTotal();

    controller.abort();

    expect(await getOutcome(queuedCall)).toBe('cancelled');
    expect(await getOutcome(Promise.all(calls))).toBe('resolved');
  });

  it('rejects a call that is backing off at once', async () => {
    const { client, clock, controller } = createClient({ kind: 'serverError' });
    const call = client.getInboxTotal();
    await clock.advanceBy(500);

    controller.abort();

    await expect(call).rejects.toMatchObject({ kind: 'cancelled' });
  });
});
