import type { Currency } from '../money/currencies';
import type { CountryCode } from '../places/countries';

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

export const RECHARGE_KINDS = ['airtime', 'electricity'] as const;
export type RechargeKind = (typeof RECHARGE_KINDS)[number];

/** What a row was for, with enough detail to word it without another read. */
export type WalletTxSubject =
  | { kind: 'booking'; ride_id: string; seats: number; from_town_id: string; to_town_id: string }
  | { kind: 'rental'; car_name: string; days: number }
  | { kind: 'topup' }
  | { kind: RechargeKind; target: string; provider_name: string }
  | { kind: 'withdrawal'; target: string }
  | { kind: 'forfeit' };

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

/** What the payer must do before the gateway confirms a top-up. */
export type NextStep = { type: 'phone_prompt' } | { type: 'checkout'; url: string };

/** A movement of money that an outside provider carries out. */
export interface Operation {
  id: string;
  user_id: string;
  /** The requested amount: positive, in minor units. */
  amount: number;
  currency: Currency;
  status: PaymentStatus;
  /** Created by the adapter, and stored before the provider is called. */
  reference: string;
  /** The credit of a top-up, or the debit of a recharge or a withdrawal. */
  wallet_tx_id: string;
  /** The amount that the provider reported with its success. */
  confirmed_amount: number | null;
  created_at: number;
  reversed_at: number | null;
  /** When the sweep next requests the status from the provider. */
  due_at: number | null;
}

export interface TopUp extends Operation {
  kind: 'topup';
  next_step: NextStep | null;
}

export interface Recharge extends Operation {
  kind: RechargeKind;
  country: CountryCode;
  /** A phone number in E.164, or a meter number. */
  target: string;
  provider_code: string;
  provider_name: string;
  customer_name: string | null;
  /** One token per line: a sale can return several, which the meter takes in order. */
  token: string | null;
}

export interface Withdrawal extends Operation {
  kind: 'withdrawal';
  /** The user's verified phone at the time of the request. */
  target: string;
}

export interface OperationCollections {
  topUps: TopUp;
  recharges: Recharge;
  withdrawals: Withdrawal;
}

export type OperationCollection = keyof OperationCollections;
export type AnyOperation = OperationCollections[OperationCollection];

/** balanceChecks/{uid}_{currency}_{UTC date}: a balance or one of its rows changed on that date. */
export interface BalanceCheck {
  id: string;
  balance_id: string;
  due_at: number;
}

export interface WalletCollections extends OperationCollections {
  balances: Balance;
  balanceChecks: BalanceCheck;
  walletTx: WalletTx;
}
