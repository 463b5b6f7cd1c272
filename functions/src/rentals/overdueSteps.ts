import { RENTAL_ROLES, type Rental } from '@ayari/domain/rentals/documents';
import { openReport } from '../core/reports';
import type { Transaction } from '../core/transaction';
import { notifyParty } from './notices';
import { listRentalEntries, saveRental } from './storage';
import { getOverdueReportId } from './transitions';

/** Tells both parties and the car's next borrower. */
export async function announceOverdue(tx: Transaction, rental: Rental): Promise<void> {
  await saveRental(tx, { ...rental, overdue_step: 'notified' });
  for (const role of RENTAL_ROLES) await notifyParty(tx, rental, role, `rental_overdue_${role}`);
  const entries = await listRentalEntries(tx, rental.car_id);
  const next = entries.find(({ status }) => status === 'approved');
  if (next)
    await notifyParty(tx, await tx.get('rentals', next.id), 'borrower', 'rental_car_delayed');
}

export async function reportOverdue(tx: Transaction, rental: Rental): Promise<void> {
  await saveRental(tx, { ...rental, overdue_step: 'reported' });
  const { plate } = await tx.get('rentalPlates', rental.id);
  await openReport(tx, {
    id: getOverdueReportId(rental.id),
    category: 'overdue_rental',
    reporter_id: null,
    target_user: rental.borrower_id,
    reason: `The car was due back on ${rental.end_date} and has not been returned.`,
    context_path: `rentals/${rental.id}`,
    evidence: {
      rental_id: rental.id,
      owner_id: rental.owner_id,
      car: { ...rental.car, plate },
      start_date: rental.start_date,
      end_date: rental.end_date,
      amount: rental.amount,
      currency: rental.currency,
      handed_over_at: rental.handed_over_at,
      return_claimed_at: rental.return_claimed_at,
      return_denied_at: rental.return_denied_at,
      condition_records: rental.condition_records,
    },
  });
  for (const role of RENTAL_ROLES) await notifyParty(tx, rental, role, 'rental_reported');
}
