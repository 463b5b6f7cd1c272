export const accountContract = {};

export type AccountRefusalCode = never;
