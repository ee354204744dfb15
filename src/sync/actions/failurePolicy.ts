import { getFailureKind, type FailureKind } from '../../types/failure';

const INTERRUPTIONS: FailureKind[] = [
  'network',
  'timeout',
  'unauthorized',
  'scope_denied',
  'auth_unavailable',
  'storage',
  'cancelled',
];

const FIRST_RESUME_DELAY_MS = 2000;
const MAX_RESUME_DELAY_MS = 30_000;

/** After an interruption an action resumes by itself; other errors fail it. */
export const isInterruption = (error: unknown): boolean =>
  INTERRUPTIONS.includes(getFailureKind(error));

export const getResumeDelayMs = (attemptIndex: number): number =>
  Math.min(FIRST_RESUME_DELAY_MS * 2 ** attemptIndex, MAX_RESUME_DELAY_MS);
