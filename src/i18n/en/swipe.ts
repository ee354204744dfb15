export const swipe = {} as const;
