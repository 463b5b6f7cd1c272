import type { rentalContract } from '@ayari/domain/rentals/contract';
import type { Feature } from '../core/feature';
import { changeBlockedDates, deleteCar, editCar, listCar, setCarPaused } from './carCommands';
import { carSweep, rentalSweep } from './deadlines';
import {
  cancelRental,
  claimReturn,
  confirmHandover,
  denyReturn,
  recordCondition,
  returnRental,
} from './rentalCommands';
import { requestRental } from './requestRental';
import { respondRental } from './respondRental';
import { eraseUser, refreshCars, refreshPerson, suspendUser } from './userHooks';

export const rentalFeature: Feature<keyof typeof rentalContract> = {
  handlers: {
    listCar,
    editCar,
    setCarPaused,
    deleteCar,
    changeBlockedDates,
    requestRental,
    respondRental,
    cancelRental,
    confirmHandover,
    claimReturn,
    denyReturn,
    returnRental,
    recordCondition,
  },
  sweeps: [rentalSweep, carSweep],
  refreshPerson,
  suspendUser,
  restoreUser: refreshCars,
  eraseUser,
};
