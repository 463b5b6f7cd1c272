export const towns = {} as const;
