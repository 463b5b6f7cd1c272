import type { Handler } from '../core/handler';
import { requirePort } from '../core/server';
import { openPendingCredit } from '../ledger';
import { buildOperation, startOperation, toCustomer } from './operations';

export const topUp: Handler<'topUp'> = (tx, actor, { amount, currency }) => {
  const gateway = requirePort(tx.server, 'paymentGateway');
  const row = openPendingCredit(tx, {
    user_id: actor.id,
    type: 'topup',
    amount,
    currency,
    ref_id: tx.createId('topUps'),
    subject: { kind: 'topup' },
  });
  return startOperation(
    tx,
    { ...buildOperation(tx, row, gateway), kind: 'topup', next_step: null },
    (order) => gateway.startCharge({ ...order, customer: toCustomer(actor) }),
  );
};
