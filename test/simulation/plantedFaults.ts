import * as dates from '@ayari/domain/rentals/dates';
import * as pricing from '@ayari/domain/rides/pricing';
import * as seats from '@ayari/domain/rides/seats';
import * as womenOnly from '@ayari/domain/rides/womenOnly';
import * as balances from '@ayari/domain/wallet/balances';
import { vi } from 'vitest';

import * as ledger from '../../functions/src/ledger';
import { rideSweep } from '../../functions/src/rides/deadlines';
import * as providerCalls from '../../functions/src/wallet/callProvider';
import * as outcomes from '../../functions/src/wallet/outcome';
import type { CommandName } from './workload/steps';

interface PlantedFault {
  description: string;
  /** Replaces one production function until `vi.restoreAllMocks`. */
  plantFault(): unknown;
  /** A narrow workload reaches the fault in few steps. */
  commandNames: CommandName[];
  expectedViolation: RegExp;
}

const { getOutcome } = outcomes;

export const PLANTED_FAULTS: PlantedFault[] = [
  {
    description: 'a debit that skips the funds check',
    plantFault: () => vi.spyOn(balances, 'getAvailableAmount').mockReturnValue(Infinity),
    commandNames: ['withdraw'],
    expectedViolation: /checkOverdrafts/,
  },
  {
    description: 'a refund that credits nobody',
    plantFault: () => vi.spyOn(ledger, 'creditWallet').mockImplementation(vi.fn()),
    commandNames: ['recharge', 'changeProviders'],
    expectedViolation: /checkConservation/,
  },
  {
    description: 'a booking that reserves no seat',
    plantFault: () => vi.spyOn(seats, 'reserveSeats').mockImplementation((ride) => ride),
    commandNames: ['offerRide', 'bookRide'],
    expectedViolation: /checkSeats/,
  },
  {
    description: 'a rental that skips the overlap check',
    plantFault: () => vi.spyOn(dates, 'findDateRefusal').mockReturnValue(null),
    commandNames: ['listCar', 'requestRental', 'respondRental'],
    expectedViolation: /checkRentalDates/,
  },
  {
    description: 'a women-only ride that admits anyone',
    plantFault: () => vi.spyOn(womenOnly, 'meetsWomenOnlyRule').mockReturnValue(true),
    commandNames: ['offerRide', 'bookRide'],
    expectedViolation: /checkWomenOnly/,
  },
  {
    description: 'a cancellation that keeps the fare',
    plantFault: () => vi.spyOn(pricing, 'getRefundAmount').mockReturnValue(0),
    commandNames: ['offerRide', 'bookRide', 'respondBooking', 'cancelBooking'],
    expectedViolation: /checkHeldMoney/,
  },
  {
    description: 'an order that is submitted twice',
    plantFault: () =>
      vi
        .spyOn(providerCalls, 'callProvider')
        .mockImplementation((request) => request().then(request)),
    commandNames: ['topUp'],
    expectedViolation: /checkSubmissions/,
  },
  {
    description: 'a reversal that is ignored',
    plantFault: () =>
      vi
        .spyOn(outcomes, 'getOutcome')
        .mockImplementation((operation, status, nowMs) =>
          getOutcome(operation, status?.state === 'reversed' ? undefined : status, nowMs),
        ),
    commandNames: ['reviseOrder'],
    expectedViolation: /checkReconciliation/,
  },
  {
    description: 'a sweep that skips rides',
    plantFault: () => vi.spyOn(rideSweep, 'process').mockResolvedValue(undefined),
    commandNames: ['offerRide', 'advanceClock', 'runSweeps'],
    expectedViolation: /checkDeadlines/,
  },
];
