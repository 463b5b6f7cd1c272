export const alertContract = {};

export type AlertRefusalCode = never;
