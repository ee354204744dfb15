import type { MessageSpec } from '../fakeGoogle/mailbox/types';
import { generateSenderMail } from './generateSenderMail';
import { SeededRandom } from './SeededRandom';
import { getSender } from './senders';

/** How many messages the sender of rank r has; always at least 1. */
export type SenderDistribution =
  /** round(topSenderCount / r) */
  | { kind: 'ranked'; topSenderCount: number }
  /** round(sqrt(messageCount / r)): about four messages per sender. */
  | { kind: 'flat' }
  | { kind: 'distinct' }
  /** counts[r - 1] */
  | { kind: 'explicit'; counts: number[] };

export interface InboxOptions {
  seed: number;
  /** No message is newer than this. */
  nowMs: number;
  messageCount: number;
  distribution: SenderDistribution;
}

const getCountForRank = (
  { distribution, messageCount }: InboxOptions,
  rank: number,
): number => {
  switch (distribution.kind) {
    case 'ranked':
      return Math.max(1, Math.round(distribution.topSenderCount / rank));
    case 'flat':
      return Math.round(Math.sqrt(messageCount / rank));
    case 'distinct':
      return 1;
    case 'explicit':
      return distribution.counts[rank - 1] ?? 1;
  }
};

/** The seed changes dates, labels and wording, but no sender's count. */
export const generateInbox = (options: InboxOptions): MessageSpec[] => {
  const { seed, nowMs, messageCount } = options;
  const random = new SeededRandom(seed);
  const messages: MessageSpec[] = [];
  for (let rank = 1; messages.length < messageCount; rank += 1) {
    const count = Math.min(
      getCountForRank(options, rank),
      messageCount - messages.length,
    );
    messages.push(...generateSenderMail(getSender(rank), count, nowMs, random));
  }
  return messages;
};
