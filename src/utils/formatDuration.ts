import type { TFunction } from 'i18next';

/** "45 s", "3 min" or "1 h 5 min", rounded up. */
export const formatDuration = (durationMs: number, t: TFunction): string => {
  const seconds = Math.max(1, Math.ceil(durationMs / 1000));
  if (seconds < 60) {
    return t('common.duration.seconds', { seconds });
  }
  const minutes = Math.ceil(seconds / 60);
  if (minutes < 60) {
    return t('common.duration.minutes', { minutes });
  }
  return t('common.duration.hours', {
    hours: Math.floor(minutes / 60),
    minutes: minutes % 60,
  });
};

/** "3:48" */
export const formatMinutesAndSeconds = (durationMs: number): string => {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};
