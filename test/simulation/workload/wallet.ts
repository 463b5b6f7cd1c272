import type { walletContract } from '@ayari/domain/wallet/contract';

import { AIRTIME, ELECTRICITY } from '../../support/wallet';
import { getSpendableAmount, pickUser, type CallGenerators } from './context';

/** One currency without a subunit and one with. */
export const CURRENCIES = ['NGN', 'GHS'] as const;

const GHANA_AIRTIME: typeof AIRTIME = {
  ...AIRTIME,
  country: 'GH',
  provider_code: 'gh-mtn',
  target: '+233241234567',
  currency: 'GHS',
};

export const WALLET_GENERATORS: CallGenerators<typeof walletContract> = {
  topUp: {
    weight: 14,
    buildCall(context) {
      const amount = context.random.pickInteger(1, 15_000);
      return {
        uid: pickUser(context).id,
        input: { amount, currency: context.random.pickValue(...CURRENCIES) },
      };
    },
  },
  withdraw: {
    weight: 7,
    buildCall(context) {
      const { state, random } = context;
      // Emptying the wallet behind an open request makes its acceptance short of funds.
      const requesterIds = state.usage
        .filter(({ holdings }) => holdings.pending_requests.length > 0)
        .map(({ id }) => id);
      const uid = random.pickValue(pickUser(context).id, pickUser(context).id, ...requesterIds);
      const currency = random.pickValue(...CURRENCIES);
      const spendableAmount = Math.max(getSpendableAmount(context, uid, currency), 100);
      const amount = random.pickValue(
        spendableAmount,
        spendableAmount - 1,
        spendableAmount + 1,
        random.pickInteger(1, 5000),
      );
      return { uid, input: { amount, currency } };
    },
  },
  recharge: {
    weight: 8,
    buildCall(context) {
      const product = context.random.pickValue(GHANA_AIRTIME, AIRTIME, ELECTRICITY);
      const amount = context.random.pickInteger(900, 4000);
      return { uid: pickUser(context).id, input: { ...product, amount } };
    },
  },
  listRechargeProducts: {
    weight: 1,
    buildCall: (context) => ({ uid: pickUser(context).id, input: { country: 'NG' } }),
  },
  lookUpMeter: {
    weight: 1,
    buildCall(context) {
      const { country, provider_code, target } = ELECTRICITY;
      return { uid: pickUser(context).id, input: { country, provider_code, target } };
    },
  },
};
