import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useReducer } from 'react';
import { formatLocalDate } from '../game/calendar';
import { useDependencies } from './useDependencies';

/** Today as YYYY-MM-DD. It updates at midnight and on a return to the foreground. */
export const useLocalDate = (): string => {
  const { clock, appState } = useDependencies();
  const [refreshCount, refreshDate] = useReducer(count => count + 1, 0);
  useEffect(() => appState.addListener(() => refreshDate()), [appState]);
  useEffect(() => {
    const nextMidnightMs = endOfDay(clock.now()).getTime() + 1;
    return clock.setTimer(refreshDate, nextMidnightMs - clock.now());
  }, [clock, refreshCount]);
  return formatLocalDate(clock.now());
};
