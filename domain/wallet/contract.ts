import { z } from 'zod/v3';
import { defineCallable } from '../callables';
import { currencySchema } from '../money/currencies';
import { countryCodeSchema } from '../places/countries';
import { amountSchema, idSchema } from '../schemas';
import { RECHARGE_KINDS } from './documents';
import { productSchema } from './recharges';

const moneyFields = { amount: amountSchema, currency: currencySchema };
const operationFields = { operation_id: idSchema, wallet_tx_id: idSchema };
const recipientFields = {
  country: countryCodeSchema,
  provider_code: z.string().min(1).max(100),
  target: z.string().min(1).max(40),
};

export const walletContract = {
  topUp: defineCallable('payment', moneyFields, operationFields),
  withdraw: defineCallable('payment', moneyFields, operationFields),
  recharge: defineCallable(
    'payment',
    { kind: z.enum(RECHARGE_KINDS), ...recipientFields, ...moneyFields },
    operationFields,
  ),
  listRechargeProducts: defineCallable(
    'query',
    { country: countryCodeSchema },
    { products: z.array(productSchema) },
  ),
  lookUpMeter: defineCallable('query', recipientFields, { customer_name: z.string() }),
};

export type WalletRefusalCode =
  | 'payout_phone_required'
  | 'withdrawal_too_small'
  | 'unknown_product'
  | 'unknown_meter'
  | 'wrong_airtime_number'
  | 'recharge_amount_out_of_range'
  | 'recharge_amount_not_offered';
