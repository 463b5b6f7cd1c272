export const chatContract = {};

export type ChatRefusalCode = never;
