import type { TFunction } from 'i18next';
import type { SwipeType } from '../../types/action';
import type { Card, MessageCard, Mode, SenderGroup } from '../../types/deck';
import {
  formatRelativeDate,
  formatShortRelativeDate,
  formatWeekdayDate,
} from '../../utils/formatDate';

export const getSenderName = (card: Card, t: TFunction): string =>
  card.fromName || card.fromAddress || t('common.unknownSender');

export const getSwipeLabel = (
  mode: Mode,
  type: SwipeType,
  t: TFunction,
): string =>
  mode === 'bulk' ? t(`common.bulkAction.${type}`) : t(`common.action.${type}`);

/** Says how much of the sender's inbox mail a bulk action leaves alone. */
export const describeExcludedMail = (
  { starredCount, keptCount }: SenderGroup,
  t: TFunction,
): string | null => {
  const count = starredCount + keptCount;
  if (count === 0) {
    return null;
  }
  if (keptCount === 0) {
    return t('swipe.card.starredStay', { count });
  }
  return starredCount === 0
    ? t('swipe.card.keptStay', { count })
    : t('swipe.card.starredOrKeptStay', { count });
};

/** Omits the days of past years if the text would exceed `maxLength`. */
export const describeDateRange = (
  group: SenderGroup,
  nowMs: number,
  t: TFunction,
  maxLength = Infinity,
): string => {
  const formatRange = (formatDate: typeof formatRelativeDate): string => {
    const oldest = formatDate(group.oldest, nowMs, t);
    const newest = formatDate(group.newest, nowMs, t);
    return oldest === newest
      ? newest
      : t('swipe.card.dateRange', { oldest, newest });
  };
  const range = formatRange(formatRelativeDate);
  return range.length > maxLength
    ? formatRange(formatShortRelativeDate)
    : range;
};

const listGroupFacts = (
  group: SenderGroup,
  nowMs: number,
  t: TFunction,
): unknown[] => [
  t('swipe.card.bulkLabel', {
    sender: getSenderName(group, t),
    count: group.messageIds.length,
  }),
  group.fromAddress,
  describeDateRange(group, nowMs, t),
  group.unsubscribeMethods.length > 0 && t('swipe.card.canUnsubscribe'),
  describeExcludedMail(group, t),
  ...group.previews.map(({ subject }) => subject),
];

const listMessageFacts = (
  card: MessageCard,
  nowMs: number,
  t: TFunction,
): unknown[] => [
  t('swipe.card.soloLabel', {
    sender: getSenderName(card, t),
    subject: card.subject || t('common.noSubject'),
  }),
  formatWeekdayDate(card.date, nowMs),
  card.isStarred && t('swipe.card.starred'),
  card.hasAttachment && t('swipe.card.attachment'),
  card.threadSiblingCount > 0 &&
    t('swipe.card.threadSiblings', { count: card.threadSiblingCount }),
  card.snippet,
];

/** Everything that `card` shows, as one label for a screen reader. */
export const describeCard = (
  card: Card,
  nowMs: number,
  t: TFunction,
): string => {
  const facts =
    card.mode === 'bulk'
      ? listGroupFacts(card, nowMs, t)
      : listMessageFacts(card, nowMs, t);
  return facts.filter(Boolean).join('. ');
};
