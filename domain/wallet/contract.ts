export const walletContract = {};

export type WalletRefusalCode = never;
