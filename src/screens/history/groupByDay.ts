import type { Action } from '../../types/action';

export interface DaySection {
  /** The local date, as YYYY-MM-DD. */
  key: string;
  data: Action[];
}

export const groupByDay = (actions: Action[]): DaySection[] => {
  const sectionByDate = new Map<string, DaySection>();
  for (const action of actions) {
    const section = sectionByDate.get(action.localDate) ?? {
      key: action.localDate,
      data: [],
    };
    section.data.push(action);
    sectionByDate.set(action.localDate, section);
  }
  return [...sectionByDate.values()];
};
