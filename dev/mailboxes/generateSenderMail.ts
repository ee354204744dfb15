import { createHash } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import type { MessageSpec } from '../fakeGoogle/mailbox/types';
import { getCyclicItem } from './getCyclicItem';
import { renderCampaign } from './renderCampaign';
import type { SeededRandom } from './SeededRandom';
import type { Sender, Topic } from './types';

const MAX_AGE_MS = 900 * millisecondsInDay;
const UNREAD_PROBABILITY = 0.6;
/** One message in 100 is starred, and none of a sender with fewer than 20. */
const STAR_INTERVAL = 100;
const FIRST_STARRED_INDEX = 19;
/** Mailers pad the preview text so that the body does not show after it. */
const SNIPPET_PADDING = ' \u200c'.repeat(12);
const CITIES = ['Lisbon', 'Kyoto', 'Oslo', 'Montréal', 'Seville', 'Kraków'];
const BRAND_COLORS = ['#c2410c', '#0f766e', '#6d28d9', '#1d4ed8', '#be185d'];
const MONTHS = `January February March April May June July August September
  October November December`.split(/\s+/);

/** Returns a function that fills every template with the same values. */
const createTemplateFiller = (
  dateMs: number,
  random: SeededRandom,
): ((template: string) => string) => {
  const values: Record<string, string | number> = {
    amount: `$${(random.getInteger(1200, 14000) / 100).toFixed(2)}`,
    city: getCyclicItem(CITIES, random.getInteger(1, CITIES.length)),
    month: getCyclicItem(MONTHS, new Date(dateMs).getUTCMonth()),
    number: random.getInteger(10_000, 99_999),
    percent: 5 * random.getInteger(2, 10),
  };
  return template =>
    template.replace(/\{(\w+)\}/g, (_, name: string) => String(values[name]));
};

const generateLabelIds = (
  topic: Topic,
  index: number,
  random: SeededRandom,
): string[] => [
  'INBOX',
  `CATEGORY_${topic.category}`,
  ...(random.getNumber() < UNREAD_PROBABILITY ? ['UNREAD'] : []),
  ...(index % STAR_INTERVAL === FIRST_STARRED_INDEX ? ['STARRED'] : []),
];

const deriveThreadId = (address: string, subject: string): string =>
  createHash('sha256')
    .update(address + subject)
    .digest('hex')
    .slice(0, 16);

const generateMessage = (
  { names, address, topic, unsubscribe }: Sender,
  index: number,
  dateMs: number,
  random: SeededRandom,
): MessageSpec => {
  const { attachment, buttonLabel, isConversation } = topic;
  const templates = Object.entries(topic.textsBySubject);
  // The offset makes senders that share a topic start at different subjects.
  const [subjectTemplate, textTemplate] = getCyclicItem(
    templates,
    index + address.length,
  );
  const fillTemplate = createTemplateFiller(dateMs, random);
  const senderName = getCyclicItem(names, index);
  const subject = fillTemplate(subjectTemplate);
  const text = fillTemplate(textTemplate);

  const message: MessageSpec = {
    from: `${senderName} <${address}>`,
    subject,
    snippet: text,
    text: `${text}\n\n${senderName}`,
    date: dateMs,
    labelIds: generateLabelIds(topic, index, random),
    sizeBytes: random.getInteger(8000, 120_000) + (attachment?.sizeBytes ?? 0),
    attachments: attachment && [
      { ...attachment, filename: fillTemplate(attachment.filename) },
    ],
    threadId: isConversation ? deriveThreadId(address, subject) : undefined,
    unsubscribe,
  };
  if (!buttonLabel) {
    return message;
  }
  const domain = address.slice(address.indexOf('@') + 1);
  const color = getCyclicItem(BRAND_COLORS, address.length);
  return {
    ...message,
    snippet: text + SNIPPET_PADDING,
    html: () =>
      renderCampaign({ senderName, domain, color, subject, text, buttonLabel }),
  };
};

/** Newest first. Squaring the age makes recent mail denser than old mail. */
export const generateSenderMail = (
  sender: Sender,
  count: number,
  nowMs: number,
  random: SeededRandom,
): MessageSpec[] =>
  Array.from({ length: count }, () =>
    Math.ceil(MAX_AGE_MS * random.getNumber() ** 2),
  )
    .sort((firstAgeMs, secondAgeMs) => firstAgeMs - secondAgeMs)
    .map((ageMs, index) =>
      generateMessage(sender, index, nowMs - ageMs, random),
    );
