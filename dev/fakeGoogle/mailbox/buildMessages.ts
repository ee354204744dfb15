import { millisecondsInHour } from 'date-fns/constants';
import type { MessageSpec, StoredMessage } from './types';

const DEFAULT_BODY_BYTES = 20_000;

/** Independent of the app's parser, so that tests can check that parser. */
const findAddress = (from: string | null): string | null => {
  const lastAddress = from?.match(/[^\s<>"]+@[^\s<>"]+/g)?.pop();
  return lastAddress?.toLowerCase() ?? null;
};

const getSubject = ({ subject }: MessageSpec, index: number): string | null => {
  if (subject === undefined) {
    return `Message ${index + 1}`;
  }
  return typeof subject === 'function' ? subject(index) : subject;
};

const getSizeBytes = ({ sizeBytes, attachments = [] }: MessageSpec): number =>
  sizeBytes ??
  attachments.reduce(
    (total, attachment) => total + attachment.sizeBytes,
    DEFAULT_BODY_BYTES,
  );

interface MessageDefaults {
  generateId(): string;
  /** Receives the message's index among all those of `specs`. */
  getDateMs(messageIndex: number): number;
}

export const buildMessages = (
  specs: MessageSpec[],
  defaults: MessageDefaults,
): StoredMessage[] => {
  const messages: StoredMessage[] = [];
  for (const spec of specs) {
    for (let index = 0; index < (spec.count ?? 1); index += 1) {
      const id = spec.id ?? defaults.generateId();
      messages.push({
        id,
        threadId: spec.threadId ?? id,
        labelIds: new Set(spec.labelIds ?? ['INBOX']),
        from: spec.from,
        fromAddress: findAddress(spec.from),
        subject: getSubject(spec, index),
        dateMs:
          spec.date === undefined
            ? defaults.getDateMs(messages.length)
            : new Date(spec.date).getTime() - index * millisecondsInHour,
        sizeBytes: getSizeBytes(spec),
        spec,
      });
    }
  }
  return messages;
};
