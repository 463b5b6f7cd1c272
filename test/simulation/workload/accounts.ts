import type { accountContract } from '@ayari/domain/accounts/contract';
import { GENDERS } from '@ayari/domain/accounts/documents';

import { buildProfileInput, requestCode } from '../../support/accounts';
import {
  getSpendableAmount,
  pickTarget,
  pickUser,
  type CallGenerators,
  type Context,
} from './context';
import { CURRENCIES } from './wallet';

/** In both simulated currencies, a smaller balance cannot be withdrawn. */
const MIN_WITHDRAWAL_AMOUNT = 100;

function pickPhone({ random }: Context): string {
  return `+23480212345${random.pickInteger(10, 40)}`;
}

async function requestPhoneCode(context: Context) {
  const phone = pickPhone(context);
  const code = await requestCode(context.server, phone);
  return { phone, code: context.random.pickBoolean(85) ? code : '000000' };
}

export const ACCOUNT_GENERATORS: CallGenerators<typeof accountContract> = {
  sendSignInCode: {
    weight: 1,
    buildCall: (context) => ({ uid: null, input: { phone: pickPhone(context), language: 'en' } }),
  },
  verifySignInCode: {
    weight: 1,
    buildCall: async (context) => ({ uid: null, input: await requestPhoneCode(context) }),
  },
  verifyPhone: {
    weight: 1,
    buildCall: async (context) => ({
      uid: pickUser(context).id,
      input: await requestPhoneCode(context),
    }),
  },
  saveProfile: {
    weight: 3,
    buildCall(context) {
      const { state, random } = context;
      const user = pickUser(context);
      const input = buildProfileInput({
        display_name: random.pickValue('Chioma Eze', 'Kofi Mensah', 'Zainab Musa'),
        gender: random.pickValue(user.gender, user.gender, user.gender, ...GENDERS),
      });
      return { uid: state.signUps[0]?.id ?? user.id, input };
    },
  },
  setLanguage: {
    weight: 1,
    buildCall: (context) => ({
      uid: pickUser(context).id,
      input: { language: context.random.pickValue('en', 'fr', 'sw') },
    }),
  },
  setSmsNotices: {
    weight: 1,
    buildCall: (context) => ({
      uid: pickUser(context).id,
      input: { sms_notices: context.random.pickBoolean() },
    }),
  },
  deleteAccount: {
    weight: 2,
    buildCall(context) {
      const listBalances = (uid: string) =>
        CURRENCIES.map((currency) => ({
          currency,
          amount: getSpendableAmount(context, uid, currency),
        }));
      const user = pickTarget(
        context.random,
        context.state.users,
        ({ id, deleted_at }) =>
          !deleted_at && listBalances(id).every(({ amount }) => amount < MIN_WITHDRAWAL_AMOUNT),
      );
      if (!user) return undefined;
      const forfeits = listBalances(user.id).filter(({ amount }) => amount > 0);
      return { uid: user.id, input: { forfeits } };
    },
  },
};
