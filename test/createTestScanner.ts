import type { MessageSpec } from '../dev/fakeGoogle/mailbox/types';
import { SeededRandom } from '../dev/mailboxes/SeededRandom';
import { InboxScanner } from '../src/sync/inbox/InboxScanner';
import type { Card, Deck, Mode } from '../src/types/deck';
import { createTestGateway } from './createTestGateway';

const TIMEOUT_MS = 3_600_000;
const LATENCY_MS = 100;

type ScanSettings = Parameters<InboxScanner['configure']>[0];

interface TestScannerOptions extends Partial<ScanSettings> {
  seed?: number;
}

/** `count` messages from `<name>@shop.example`. */
export const buildMail = (
  name: string,
  count = 1,
  overrides: Partial<MessageSpec> = {},
): MessageSpec => ({
  from: `${name} <${name}@shop.example>`,
  count,
  ...overrides,
});

/** A scanner on fake Google, without a store. No time has passed yet. */
export const createTestScanner = (
  messages: MessageSpec[],
  { seed = 1, ...overrides }: TestScannerOptions = {},
) => {
  const environment = createTestGateway({ messages, latencyMs: LATENCY_MS });
  const { clock, gateway, mailbox } = environment;
  const random = new SeededRandom(seed);
  const keptIds = new Set<string>();
  const publishedDecks: Deck[] = [];
  const modeSwitches: Mode[] = [];
  const scanner = new InboxScanner({
    accountId: 'account-1',
    gateway,
    clock,
    getRandomNumber: () => random.getNumber(),
    isKept: id => keptIds.has(id),
    onDeckChange: deck => publishedDecks.push(deck),
    onModeSwitch: mode => modeSwitches.push(mode),
  });

  let settings: ScanSettings = {
    isEnabled: true,
    mode: 'bulk',
    query: 'everything',
    isSoloInclusive: false,
  };
  const changeSettings = (changes: Partial<ScanSettings>) => {
    settings = { ...settings, ...changes };
    scanner.configure(settings);
  };
  changeSettings(overrides);

  const getDeck = () => scanner.getDeck();
  const advanceUntil = (isDone: () => boolean) =>
    clock.advanceUntil(isDone, TIMEOUT_MS);

  /** Also waits for the details of the next cards. */
  const finishScan = async () => {
    do {
      await advanceUntil(() => getDeck().scanStatus === 'finished');
      await clock.advanceBy(5 * LATENCY_MS);
    } while (getDeck().scanStatus !== 'finished');
  };

  return {
    ...environment,
    scanner,
    cache: scanner.cache,
    keptIds,
    publishedDecks,
    modeSwitches,
    changeSettings,
    advanceUntil,
    finishScan,
    getDeck,
    getTopCard: () => getDeck().cards[0] as Card,
    getCardNames: () => getDeck().cards.map(card => card.fromName),
    rescanInbox: () => {
      scanner.rescan();
      return finishScan();
    },
    /** Does what the action queue does for an archive that succeeds at once. */
    archiveMessages: (ids: string[]) => {
      scanner.cache.claimMessages('archive', ids);
      mailbox.archiveMessages(ids);
      scanner.cache.markRemoved(ids);
      scanner.cache.releaseMessages('archive');
    },
    /** Does what the action queue does for an undo. */
    restoreMessages: (ids: string[]) => {
      scanner.cache.claimMessages('undo', ids);
      mailbox.changeLabels(ids, { addLabelIds: ['INBOX'] });
      scanner.cache.markRestored(ids);
      scanner.cache.releaseMessages('undo');
      scanner.cache.promoteCard(ids);
    },
  };
};

/** A scanner whose first scan has finished. */
export const scanInbox = async (
  messages: MessageSpec[],
  options?: TestScannerOptions,
) => {
  const inbox = createTestScanner(messages, options);
  await inbox.finishScan();
  return inbox;
};
