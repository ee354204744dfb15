export const LEVELS = [
  { number: 1, id: 'rookie', minPoints: 0 },
  { number: 2, id: 'sweeper', minPoints: 250 },
  { number: 3, id: 'sorter', minPoints: 1000 },
  { number: 4, id: 'filer', minPoints: 3000 },
  { number: 5, id: 'inboxMaster', minPoints: 8000 },
  { number: 6, id: 'inboxGod', minPoints: 20000 },
] as const;

export type Level = (typeof LEVELS)[number];

export const getLevel = (points: number): Level =>
  LEVELS.reduce<Level>(
    (highestLevel, level) => (points >= level.minPoints ? level : highestLevel),
    LEVELS[0],
  );

/** Returns null for the top level. */
export const getNextLevel = (level: Level): Level | null =>
  LEVELS.find(({ number }) => number === level.number + 1) ?? null;

/** The completed fraction of the current level, from 0 to 1; 1 at the top level. */
export const getLevelProgress = (points: number): number => {
  const level = getLevel(points);
  const nextLevel = getNextLevel(level);
  return nextLevel
    ? (points - level.minPoints) / (nextLevel.minPoints - level.minPoints)
    : 1;
};
