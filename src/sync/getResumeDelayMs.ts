const FIRST_RESUME_DELAY_MS = 2000;
const MAX_RESUME_DELAY_MS = 30_000;

/** The delay before a scan or an action resumes after an interruption. */
export const getResumeDelayMs = (attemptIndex: number): number =>
  Math.min(FIRST_RESUME_DELAY_MS * 2 ** attemptIndex, MAX_RESUME_DELAY_MS);
