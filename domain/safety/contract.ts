export const safetyContract = {};

export type SafetyRefusalCode = never;
