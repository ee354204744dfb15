import { Buffer } from 'node:buffer';
import type { MessageSpec, PartSpec } from '../../fakeGoogle/mailbox/types';
import { renderNewsletter } from './renderNewsletter';

const ONE_MEGABYTE_ROW_COUNT = 1150;
const LOG_LINE = 'backup: copied 1 file, 0 errors\n';
const LOG_SIZE_BYTES = 8 * 1024 * 1024;

const NESTED_BODY: PartSpec = {
  mimeType: 'multipart/related',
  parts: [
    {
      mimeType: 'multipart/alternative',
      parts: [
        { mimeType: 'text/plain', content: '' },
        {
          mimeType: 'text/html',
          content:
            '<h2>See you on Friday</h2><p>Doors open at <b>7 pm</b>. Show this code at the entrance.</p><img src="cid:ticket-code" width="120" height="120" alt="Ticket code">',
        },
      ],
    },
    {
      mimeType: 'image/png',
      filename: 'code.png',
      sizeBytes: 2400,
      headers: {
        'Content-ID': '<ticket-code>',
        'Content-Disposition': 'inline; filename="code.png"',
      },
    },
  ],
};

const LEGACY_CHARSET_MESSAGES: MessageSpec[] = [
  {
    from: 'Panadería La Espiga <pedidos@laespiga.example>',
    subject: 'Su pedido está listo',
    snippet: '¡Buenos días! Puede recogerlo mañana.',
    body: {
      mimeType: 'text/plain',
      charset: 'ISO-8859-1',
      content: Buffer.from('¡Buenos días! Puede recogerlo mañana.', 'latin1'),
    },
  },
  {
    from: '旅館やまびこ <yoyaku@yamabiko.example>',
    subject: 'ご予約の確認',
    snippet: 'ご予約を承りました。ご到着をお待ちしております。',
    body: {
      mimeType: 'text/plain',
      charset: 'Shift_JIS',
      content: Buffer.from(
        'grKXXJbxgvCPs4LogtyCtYK9gUKCspOekoWC8IKokdKCv4K1gsSCqILogtyCt4FC',
        'base64',
      ),
    },
  },
  {
    from: 'Мастерская «Циферблат» <zakaz@tsiferblat.example>',
    subject: 'Заказ готов',
    snippet: 'Ваш заказ готов. Ждём вас до восьми вечера.',
    body: {
      mimeType: 'text/plain',
      charset: 'KOI8-R',
      content: Buffer.from(
        '98HbINrBy8HaIMfP1M/XLiD2xKPNINfB0yDEzyDXz9PYzckg18XexdLBLg==',
        'base64',
      ),
    },
  },
  {
    from: 'つばめ宅配 <haitatsu@tsubame.example>',
    subject: 'お届け予定のお知らせ',
    snippet: 'お荷物は明日の午前中にお届けします。',
    // Transcoded to UTF-8 by Gmail, but still labelled with its first charset.
    body: {
      mimeType: 'text/plain',
      charset: 'ISO-2022-JP',
      content: 'お荷物は明日の午前中にお届けします。',
    },
  },
];

/** One message per sender, each with a body that Email Detail must handle. */
export const UNUSUAL_BODIES: MessageSpec[] = [
  {
    from: 'The Trail Post <letters@trailpost.example>',
    subject: 'Short days, long views',
    snippet: 'Twelve winter walks that get you home before dark.',
    html: () => renderNewsletter(2),
    unsubscribe: 'one-click',
  },
  {
    from: 'Old Mill Concerts <tickets@oldmill.example>',
    subject: 'Your tickets for Friday',
    snippet: 'Doors open at 7 pm. Show this code at the entrance.',
    body: NESTED_BODY,
    attachments: [
      {
        filename: 'Tickets.pdf',
        mimeType: 'application/pdf',
        sizeBytes: 96_000,
      },
      { filename: 'Directions.txt', mimeType: 'text/plain', sizeBytes: 640 },
    ],
  },
  {
    from: 'Parking Services <permits@parking.example>',
    subject: 'Permit renewed',
    text: '',
  },
  {
    from: 'Tenants Association <minutes@tenants.example>',
    subject: 'Notes from the spring meeting',
    snippet: 'The bicycle shed was approved by 31 votes to 2.',
    body: {
      mimeType: 'text/html',
      content: '<p>The bicycle shed was <b>approved</b> by 31 votes to 2.</p>',
      hasAttachmentId: true,
    },
  },
  ...LEGACY_CHARSET_MESSAGES,
  {
    from: 'The Trail Post Annual <annual@trailpost.example>',
    subject: 'Every walk we have ever published',
    snippet: 'The complete collection, in one very long email.',
    html: () => renderNewsletter(ONE_MEGABYTE_ROW_COUNT),
    sizeBytes: 1024 * 1024,
  },
  {
    from: 'Nightly Backup <cron@homeserver.example>',
    subject: 'Full backup log',
    snippet: LOG_LINE.repeat(3),
    body: () => ({
      mimeType: 'text/plain',
      content: LOG_LINE.repeat(LOG_SIZE_BYTES / LOG_LINE.length),
      hasAttachmentId: true,
    }),
    sizeBytes: LOG_SIZE_BYTES,
  },
];
