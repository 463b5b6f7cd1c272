import { Refusal } from '@ayari/domain/errors';
import { getMinimumWithdrawal } from '@ayari/domain/wallet/withdrawals';
import type { Handler } from '../core/handler';
import { requirePort } from '../core/server';
import { debitWallet } from '../ledger';
import { buildOperation, startOperation, toCustomer } from './operations';

export const withdraw: Handler<'withdraw'> = async (tx, actor, { amount, currency }) => {
  const gateway = requirePort(tx.server, 'paymentGateway');
  const phone = actor.verified_phone;
  if (!phone) throw new Refusal('payout_phone_required');
  const minimum = getMinimumWithdrawal(currency);
  if (amount < minimum) throw new Refusal('withdrawal_too_small', { amount: minimum, currency });

  const subject = { kind: 'withdrawal', target: phone } as const;
  const row = await debitWallet(tx, {
    user_id: actor.id,
    type: 'withdrawal',
    amount,
    currency,
    ref_id: tx.createId('withdrawals'),
    subject,
  });
  return startOperation(tx, { ...buildOperation(tx, row, gateway), ...subject }, (order) =>
    gateway.startPayout({ ...order, customer: toCustomer(actor), phone }),
  );
};
