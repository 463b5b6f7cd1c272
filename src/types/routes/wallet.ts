import type { Currency } from '@ayari/domain/money/currencies';

export type WalletParams = {
  TopUp: { amount: number; currency: Currency } | undefined;
  Recharge: undefined;
  Withdraw: undefined;
  Receipt: { walletTxId: string };
  WalletHistory: undefined;
  Tokens: undefined;
};
