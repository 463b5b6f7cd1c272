import { getCarName } from '@ayari/domain/rentals/cars';
import type { Rental, RentalRole } from '@ayari/domain/rentals/documents';
import { getOtherRole } from '@ayari/domain/rentals/lifecycle';
import type { RentalNoticeKind } from '@ayari/domain/rentals/notices';
import { sendNotice } from '../core/notices';
import type { Transaction } from '../core/transaction';

/** In the notice's text, `name` is the other party. */
export function notifyParty(
  tx: Transaction,
  rental: Rental,
  role: RentalRole,
  kind: RentalNoticeKind,
): Promise<void> {
  const { start_date, end_date, amount, currency } = rental;
  const name = rental[getOtherRole(role)].display_name;
  return sendNotice(tx, rental[`${role}_id`], {
    kind,
    params: { name, subject: getCarName(rental.car), start_date, end_date, amount, currency },
    target: { type: 'rental', id: rental.id },
  });
}
