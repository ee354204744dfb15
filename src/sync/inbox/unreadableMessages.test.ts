import { buildMail, createTestScanner } from '../../../test/createTestScanner';
import { AppError, type FailureKind } from '../../types/failure';

/** Every header read of a message from `broken@` fails with `kind`. */
const scanWithBrokenMail = async (
  kind: FailureKind,
  ...parameters: Parameters<typeof createTestScanner>
) => {
  const inbox = createTestScanner(...parameters);
  inbox.mailbox
    .getInboxIds('broken@shop.example')
    .forEach(id =>
      inbox.readErrorById.set(id, new AppError(kind, 'read failed')),
    );
  await inbox.advanceUntil(() => inbox.getDeck().scanStatus === 'failed');
  return inbox;
};

const MESSAGES = [buildMail('broken'), buildMail('bank'), buildMail('news', 5)];

describe('a message whose header Gmail never returns', () => {
  it.each([
    ['bulk', 'server_error', 'news'],
    ['solo', 'invalid_request', 'bank'],
  ] as const)('holds up no %s card (%s)', async (mode, kind, expectedName) => {
    const inbox = await scanWithBrokenMail(kind, MESSAGES, { mode });

    expect(inbox.getCardNames()).toEqual([expectedName]);
  });

  it('is reported as a failure and never as inbox zero', async () => {
    const inbox = await scanWithBrokenMail('server_error', [
      buildMail('broken'),
    ]);

    expect(inbox.getDeck()).toMatchObject({
      scanFailure: 'server_error',
      isExhausted: false,
    });
  });

  it('is read again on a rescan', async () => {
    const inbox = await scanWithBrokenMail('server_error', MESSAGES);
    inbox.readErrorById.clear();

    await inbox.rescanInbox();

    expect(inbox.getDeck().soloMessageCount).toBe(2);
  });

  it('does not start one scan after another in a large inbox', async () => {
    const inbox = await scanWithBrokenMail('invalid_request', [
      buildMail('broken'),
      buildMail('news', 2100),
    ]);
    const listCount = inbox.google.getRequests('messages.list').length;

    await inbox.clock.advanceBy(30_000);

    expect(inbox.google.getRequests('messages.list')).toHaveLength(listCount);
  });

  it('stops the scan when many messages fail', async () => {
    const inbox = await scanWithBrokenMail('server_error', [
      buildMail('broken', 100),
    ]);

    expect(inbox.getDeck().listedCount).toBe(96);
  });
});
