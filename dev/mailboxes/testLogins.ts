import type { AccountSpec } from '../fakeGoogle/GoogleState';
import type { MessageSpec } from '../fakeGoogle/mailbox/types';
import { generateInbox, type SenderDistribution } from './generateInbox';
import { UNUSUAL_BODIES } from './unusual/unusualBodies';
import { UNUSUAL_HEADERS, UNUSUAL_SENDERS } from './unusual/unusualHeaders';

/** In the order of the consent page. */
export const TEST_LOGINS = {
  small: 'small@example.com',
  large: 'large@example.com',
  huge: 'huge@example.com',
  empty: 'empty@example.com',
  unusual: 'unusual@example.com',
};

export type TestLoginName = keyof typeof TEST_LOGINS;

interface TestLogin {
  displayName: string;
  description: string;
  buildMessages(nowMs: number): MessageSpec[];
}

const createInboxBuilder =
  (messageCount: number, distribution: SenderDistribution) =>
  (nowMs: number): MessageSpec[] =>
    generateInbox({ seed: 1, nowMs, messageCount, distribution });

const LOGINS_BY_NAME: Record<TestLoginName, TestLogin> = {
  small: {
    displayName: 'Small Inbox',
    description: '120 emails from 25 senders',
    buildMessages: createInboxBuilder(120, {
      kind: 'explicit',
      counts: [24, 17, 12, 10, 9, 7, 6, 5, 4, 4, 3, 3, 2, 2, 2],
    }),
  },
  large: {
    displayName: 'Large Inbox',
    description: '2,000 emails',
    buildMessages: createInboxBuilder(2000, {
      kind: 'ranked',
      topSenderCount: 300,
    }),
  },
  huge: {
    displayName: 'Huge Inbox',
    description: '20,000 emails',
    buildMessages: createInboxBuilder(20_000, {
      kind: 'ranked',
      topSenderCount: 2300,
    }),
  },
  empty: {
    displayName: 'Empty Inbox',
    description: 'Nothing to clean',
    buildMessages: () => [],
  },
  unusual: {
    displayName: 'Unusual Inbox',
    description: 'Long, odd and broken emails',
    buildMessages: () => [
      ...UNUSUAL_HEADERS,
      ...UNUSUAL_BODIES,
      ...UNUSUAL_SENDERS,
    ],
  },
};

export const buildTestLogin = (
  name: TestLoginName,
  nowMs: number,
): AccountSpec => {
  const { buildMessages, ...profile } = LOGINS_BY_NAME[name];
  return {
    ...profile,
    email: TEST_LOGINS[name],
    messages: buildMessages(nowMs),
  };
};
