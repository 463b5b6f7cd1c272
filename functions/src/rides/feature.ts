import type { rideContract } from '@ayari/domain/rides/contract';
import type { Feature } from '../core/feature';
import { cancelBooking, respondBooking, verifyBoardingCode } from './bookingCommands';
import { bookRide } from './bookRide';
import { bookingSweep, rideSweep } from './deadlines';
import { acceptDispute, confirmTrip, openDispute } from './disputes';
import { cancelFutureTrips } from './futureTrips';
import { editRide, offerRide } from './offers';
import { eraseUser, refreshPerson } from './personalData';
import { cancelRide, completeRide, reportDelay } from './rideCommands';

export const rideFeature: Feature<keyof typeof rideContract> = {
  handlers: {
    offerRide,
    editRide,
    cancelRide,
    completeRide,
    reportDelay,
    bookRide,
    respondBooking,
    cancelBooking,
    verifyBoardingCode,
    confirmTrip,
    openDispute,
    acceptDispute,
  },
  // Rides first: a late auto-completion can leave an earning that is already due to clear.
  sweeps: [rideSweep, bookingSweep],
  refreshPerson,
  suspendUser: cancelFutureTrips,
  eraseUser,
};
