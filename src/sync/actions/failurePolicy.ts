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

/** After an interruption an action resumes by itself; other errors fail it. */
export const isInterruption = (error: unknown): boolean =>
  INTERRUPTIONS.includes(getFailureKind(error));
