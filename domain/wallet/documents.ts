import type { Currency } from '../money/currencies';

/** balances/{uid}_{currency} */
export interface Balance {
  id: string;
  user_id: string;
  currency: Currency;
  /** The sum of the user's succeeded `walletTx` rows in this currency. */
  amount: number;
  /** The part of `amount` that cannot be spent yet, because a passenger can still dispute it. */
  clearing_amount: number;
  updated_at: number;
}

export type WalletTxType =
  'topup' | 'payment' | 'earning' | 'refund' | 'recharge' | 'withdrawal' | 'reversal';

export type PaymentStatus = 'pending' | 'succeeded' | 'failed';

/** What a row was for, with enough detail to word it without another read. */
export type WalletTxSubject =
  | { kind: 'booking'; ride_id: string; seats: number; from_town_id: string; to_town_id: string }
  | { kind: 'rental'; car_name: string; days: number }
  | { kind: 'topup' }
  | { kind: 'airtime' | 'electricity'; target: string; provider_name: string }
  | { kind: 'withdrawal'; target: string };

export interface WalletTx {
  id: string;
  user_id: string;
  type: WalletTxType;
  /** Signed, in minor units. */
  amount: number;
  currency: Currency;
  /** The id of the booking, rental, top-up, recharge or withdrawal that `subject.kind` names. */
  ref_id: string;
  subject: WalletTxSubject;
  status: PaymentStatus;
  created_at: number;
}

export interface WalletCollections {
  balances: Balance;
  walletTx: WalletTx;
}
