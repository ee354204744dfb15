import { screen } from '@testing-library/react-native';
import type { MessageSpec } from '../../dev/fakeGoogle/mailbox/types';
import { renderApp } from '../renderApp';
import { getTopCard } from './gestures';

const from = 'Shop <news@shop.example>';

const expectCardText = (text: string) =>
  expect(getTopCard()).toHaveTextContent(text, { exact: false });

test.each<[string, string, MessageSpec[]]>([
  ['the address', 'news@shop.example', [{ from, count: 2 }]],
  [
    'the oldest and newest dates',
    'Mar 4, 2025 – Today',
    [{ from }, { from, date: '2025-03-04T12:00:00' }],
  ],
  [
    'an unsubscribe option',
    'Can unsubscribe',
    [{ from, count: 2, unsubscribe: 'one-click' }],
  ],
  [
    'how much starred mail stays',
    '2 starred stay put',
    [
      { from, count: 3 },
      { from, count: 2, labelIds: ['INBOX', 'STARRED'] },
    ],
  ],
  [
    'a subject',
    'Weekend picks',
    [{ from, subject: 'Weekend picks' }, { from }],
  ],
])('a BULK card shows %s', async (_description, expectedText, messages) => {
  await renderApp({ messages });

  expectCardText(expectedText);
});

test.each<[string, string, MessageSpec[]]>([
  ['the subject', 'Your order', [{ from, subject: 'Your order' }]],
  ['the snippet', 'It ships today', [{ from, snippet: 'It ships today' }]],
  ['the date', 'Tue, Jan 5', [{ from, date: '2027-01-05T12:00:00' }]],
  [
    'an attachment',
    'Attachment',
    [
      {
        from,
        attachments: [
          {
            filename: 'receipt.pdf',
            mimeType: 'application/pdf',
            sizeBytes: 900,
          },
        ],
      },
    ],
  ],
  [
    'the rest of its conversation',
    '1 more in this conversation',
    [
      { from, threadId: 'order' },
      { from: 'help@shop.example', threadId: 'order' },
    ],
  ],
  ['a missing subject', '(No subject)', [{ from, subject: null }]],
  ['a missing sender', 'Unknown sender', [{ from: null }]],
])('a SOLO card shows %s', async (_description, expectedText, messages) => {
  await renderApp({ messages, settings: { mode: 'solo' } });

  expectCardText(expectedText);
});

test('translation syntax in a sender name stays text', async () => {
  await renderApp({
    messages: [
      { from: '"$t(common.undo) {{count}}" <news@shop.example>', count: 2 },
    ],
  });

  expect(getTopCard()).toHaveAccessibleName(
    '$t(common.undo) {{count}}, 2 emails',
    { exact: false },
  );
});

test('the status row counts the cards left and the whole inbox', async () => {
  await renderApp({
    messages: [
      { from, count: 5 },
      { from: 'alerts@jobs.example', count: 3 },
      { from: 'desk@library.example' },
    ],
  });

  expect(screen.getByText('2 senders left')).toBeOnTheScreen();
  expect(screen.getByText('9 in inbox')).toBeOnTheScreen();
});
