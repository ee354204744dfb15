import fc from 'fast-check';
import { buildMail, createTestScanner } from '../../../test/createTestScanner';

type TestScanner = ReturnType<typeof createTestScanner>;

const getTopIds = ({ getDeck }: TestScanner) =>
  getDeck().cards[0]?.messageIds ?? [];

const OPERATIONS: Record<string, (inbox: TestScanner) => unknown> = {
  swipeCard: inbox => inbox.archiveMessages(getTopIds(inbox)),
  archiveOneMessage: inbox =>
    inbox.archiveMessages(getTopIds(inbox).slice(0, 1)),
  undoEverything: inbox => inbox.restoreMessages(inbox.mailbox.getIds()),
  rescan: ({ scanner }) => scanner.rescan(),
  reviewIndividually: ({ scanner }) =>
    scanner.reviewIndividually('deals@shop.example'),
  chooseSolo: inbox => inbox.changeSettings({ mode: 'solo' }),
  chooseBulk: inbox => inbox.changeSettings({ mode: 'bulk' }),
  showAllInSolo: inbox => inbox.changeSettings({ isSoloInclusive: true }),
  setQuery: inbox => inbox.changeSettings({ query: 'unread' }),
  clearQuery: inbox => inbox.changeSettings({ query: 'everything' }),
  disableScan: inbox => inbox.changeSettings({ isEnabled: false }),
  enableScan: inbox => inbox.changeSettings({ isEnabled: true }),
  dropConnection: ({ google }) =>
    google.faults.add({ kind: 'connectionDropped', count: 6 }),
  deliverMail: ({ mailbox }) =>
    mailbox.deliverMail(buildMail('news'), buildMail('club')),
  starInGmail: ({ mailbox }) =>
    mailbox.starMessages(mailbox.getInboxIds().slice(0, 2)),
  archiveInGmail: ({ mailbox }) =>
    mailbox.archiveMessages(mailbox.getInboxIds().slice(0, 3)),
  purgeInGmail: ({ mailbox }) =>
    mailbox.purgeMessages(mailbox.getInboxIds().slice(-1)),
};

const MESSAGES = [
  buildMail('news', 3, { labelIds: ['INBOX', 'UNREAD'] }),
  buildMail('payments-news', 2),
  buildMail('news', 4),
  buildMail('-odd', 2),
  { from: null },
  buildMail('deals', 3),
  buildMail('bank'),
];

it('puts each inbox message on exactly one card, whatever happened before', async () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(OPERATIONS)),
    fc.constantFrom(0, 50, 150, 1000),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.array(step, { maxLength: 12 }),
      async (seed, steps) => {
        const inbox = createTestScanner(MESSAGES, { seed });
        for (const [name, delayMs] of steps) {
          await inbox.clock.advanceBy(delayMs);
          OPERATIONS[name]?.(inbox);
        }
        inbox.changeSettings({ isEnabled: true, query: 'everything' });
        await inbox.rescanInbox();

        const expectedIds = inbox.mailbox.getInboxIds();
        const swipedIds: string[] = [];
        while (!inbox.getDeck().isExhausted) {
          const { messageIds } = inbox.getTopCard();
          swipedIds.push(...messageIds);
          inbox.archiveMessages(messageIds);
          await inbox.finishScan();
        }
        expect(swipedIds.sort()).toEqual(expectedIds.sort());
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
