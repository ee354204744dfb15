import type { AccountSpec } from '../../dev/fakeGoogle/GoogleState';
import type { MessageSpec } from '../../dev/fakeGoogle/mailbox/types';
import { FAILING_SITE_HOST } from '../../dev/fakeGoogle/sites/respondAsSite';

/** The user has a filter for this sender that equals the one the app creates. */
export const FILTERED_ADDRESS = `offers@${FAILING_SITE_HOST}`;

const TOP_SENDER: MessageSpec = {
  from: 'news@shop.example',
  unsubscribe: 'mailto',
};

const buildMessages = (topSenderCount: number): MessageSpec[] => {
  const specs: MessageSpec[] = [
    { ...TOP_SENDER, count: 3 },
    // Neither newest nor oldest, so the top sender's card can hold them unread.
    { from: 'payments-news@shop.example', count: 2 },
    { ...TOP_SENDER, labelIds: ['INBOX', 'STARRED'] },
    { ...TOP_SENDER, count: topSenderCount - 3, labelIds: ['INBOX', 'UNREAD'] },
    { from: 'digest@weekly.example', count: 7, unsubscribe: 'one-click' },
    {
      from: FILTERED_ADDRESS,
      count: 3,
      unsubscribe: 'one-click',
      headers: {
        'List-Unsubscribe': `<https://${FAILING_SITE_HOST}/leave>, <mailto:leave@${FAILING_SITE_HOST}>`,
      },
    },
    { from: 'desk@clinic.example', labelIds: ['INBOX', 'IMPORTANT'] },
    { from: null },
  ];
  return specs.flatMap(({ count = 1, ...spec }) => Array(count).fill(spec));
};

const assignIds = (messages: MessageSpec[]): MessageSpec[] =>
  messages.map((message, index) => ({ ...message, id: `m${index}` }));

/** Both mailboxes use the same ids, so a request to the wrong one changes mail. */
export const buildAccounts = (topSenderCount: number): AccountSpec[] => [
  {
    email: 'first@example.com',
    messages: assignIds(buildMessages(topSenderCount)),
  },
  {
    email: 'second@example.com',
    messages: assignIds(buildMessages(4).reverse()),
  },
];
