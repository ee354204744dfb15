import type { CrashReport } from '../../api/TelemetryApi';

/** The server's limit. */
const MAX_FRAME_COUNT = 30;

/** An error's `name` is free text, so only these values are reported. */
const KNOWN_ERROR_CLASSES: CrashReport['errorClass'][] = [
  'AggregateError',
  'AppError',
  'AxiosError',
  'Error',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
  'ZodError',
];

/** Hermes's own InternalBytecode.js has no position in our source map. */
const FRAME_PATTERN =
  /^ {4}at (?!.*InternalBytecode\.js).*:(\d{1,9}):(\d{1,9})\)?$/gm;

const parseFrames = ({
  name,
  message,
  stack,
}: Error): CrashReport['frames'] => {
  // `stack` starts with the name and the message, and their lines can look like
  // frames. If the message has since changed, that text cannot be located.
  if (typeof stack !== 'string' || !stack.includes(message)) {
    return [];
  }
  const frameLines = stack.replace(message, '').replace(name, '');
  return [...frameLines.matchAll(FRAME_PATTERN)]
    .slice(0, MAX_FRAME_COUNT)
    .map(([, line, column]) => ({
      line: Number(line),
      column: Number(column),
    }));
};

/** Copies no text from `error`, whose message can quote a subject or a sender. */
export const describeError = (
  error: unknown,
): Pick<CrashReport, 'errorClass' | 'frames'> => {
  if (!(error instanceof Error)) {
    return { errorClass: 'NonError', frames: [] };
  }
  return {
    errorClass:
      KNOWN_ERROR_CLASSES.find(name => name === error.name) ?? 'OtherError',
    frames: parseFrames(error),
  };
};
