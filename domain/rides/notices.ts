import { DRIVER_NOTICES } from './driverNotices';
import { PASSENGER_NOTICES } from './passengerNotices';

export const RIDE_NOTICES = { ...DRIVER_NOTICES, ...PASSENGER_NOTICES };

export type RideNoticeKind = keyof typeof RIDE_NOTICES;
