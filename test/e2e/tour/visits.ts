import { getDayStartMs } from '@ayari/domain/rentals/dates';
import { HOUR_MS } from '@ayari/domain/time/durations';

import type { StackParams, TabParams } from '../../../src/types/navigation';
import { getSearchPath } from '../support/ridingSteps';
import type { TourData } from './tourData';

/** `Tabs` is a navigator, and `SessionLoading` cannot be opened by a link. */
type RouteName = Exclude<keyof StackParams, 'Tabs' | 'SessionLoading'> | keyof TabParams;

export interface Visit {
  /** The base name of the screenshot. */
  name: string;
  path: string;
  /** `null` is signed out. */
  uid: string | null;
  /** The time at which the screen is opened, if not the present. */
  timeMs?: number;
}

const NEW_USER_ID = 'new-user';

/** At least one visit to each route: a route that is missing here fails the type check. */
export function listVisits(data: TourData): Visit[] {
  const { amina, tunde, booking, openRide, ownCar, approvedRental, group } = data;
  const buildVisit = (name: string, path: string, overrides?: Partial<Visit>): Visit => ({
    name,
    path,
    uid: amina.id,
    ...overrides,
  });
  const asDriver = { uid: tunde.id };
  const atHandover = {
    uid: approvedRental.borrower_id,
    timeMs: getDayStartMs(approvedRental.car, approvedRental.start_date) + 9 * HOUR_MS,
  };

  const visitsByRoute: Record<RouteName, [Visit, ...Visit[]]> = {
    FindRide: [buildVisit('find-ride', '/find')],
    RideResults: [buildVisit('ride-results', getSearchPath(openRide))],
    RideDetail: [buildVisit('ride', `/rides/${openRide.id}`)],
    Booking: [
      buildVisit('booking', `/bookings/${booking.id}`),
      buildVisit('booking-past', `/bookings/${data.pastBooking.id}`),
      buildVisit('booking-boarding', `/bookings/${booking.id}`, { timeMs: booking.board_at }),
    ],
    RouteAlerts: [buildVisit('route-alerts', '/alerts')],
    OfferRide: [buildVisit('offer-ride', '/offer')],
    MyTrips: [
      buildVisit('trips-riding', '/trips?tab=riding'),
      buildVisit('trips-driving', '/trips?tab=driving', asDriver),
    ],
    ManageRide: [buildVisit('manage-ride', `/trips/${booking.ride_id}`, asDriver)],

    BorrowCar: [buildVisit('cars', '/cars')],
    CarDetail: [buildVisit('car', `/cars/${data.otherCar.id}`)],
    MyCars: [buildVisit('my-cars', '/my-cars', asDriver)],
    ListCar: [buildVisit('list-car', `/my-cars/listing?carId=${ownCar.id}`)],
    BlockDays: [buildVisit('block-days', `/my-cars/${ownCar.id}/days`)],
    RentalRequests: [buildVisit('rentals', '/rentals?tab=lending', asDriver)],
    Rental: [
      buildVisit('rental-request', `/rentals/${data.rentalRequest.id}`),
      buildVisit('rental-past', `/rentals/${data.pastRental.id}`),
      buildVisit('rental-handover', `/rentals/${approvedRental.id}`, atHandover),
    ],
    RecordCondition: [
      buildVisit('record-condition', `/rentals/${approvedRental.id}/record/handover`, atHandover),
    ],

    Chat: [buildVisit('chats', '/chats')],
    ChatRoom: [buildVisit('chat-room', `/chats/${group.id}`)],
    ChatDetails: [buildVisit('chat-details', `/chats/${group.id}/details`)],
    AddGroupMembers: [buildVisit('chat-add-members', `/chats/${group.id}/add`)],
    NewChat: [buildVisit('chat-new', '/chats/new')],
    NewGroup: [buildVisit('chat-new-group', '/chats/new-group')],

    Wallet: [buildVisit('wallet', '/wallet')],
    TopUp: [buildVisit('top-up', '/wallet/top-up')],
    Recharge: [buildVisit('recharge', '/wallet/recharge')],
    Withdraw: [buildVisit('withdraw', '/wallet/withdraw')],
    Receipt: [buildVisit('receipt', `/wallet/receipts/${data.electricity.wallet_tx_id}`)],
    Tokens: [buildVisit('tokens', '/wallet/tokens')],
    WalletHistory: [buildVisit('wallet-history', '/wallet/history', asDriver)],

    // Never a user's first visit: Home shows no progress indicator while its agenda loads.
    Home: [
      buildVisit('home', '/'),
      buildVisit('home-driver', '/', asDriver),
      buildVisit('home-borrower', '/', atHandover),
    ],
    Notices: [buildVisit('notices', '/notices')],

    Profile: [buildVisit('profile', '/profile')],
    EditProfile: [buildVisit('profile-edit', '/profile/edit')],
    VerifyPhone: [buildVisit('verify-phone', '/profile/phone')],
    DeleteAccount: [buildVisit('delete-account', '/delete-account')],
    PublicProfile: [buildVisit('public-profile', `/people/${tunde.id}`)],
    Rate: [buildVisit('rate', `/people/${tunde.id}/rate/booking/${booking.id}`)],
    Report: [buildVisit('report', `/people/${tunde.id}/report`)],
    BlockedPeople: [buildVisit('blocked-people', '/profile/blocked')],
    TrustedContacts: [buildVisit('trusted-contacts', '/profile/contacts')],
    SafetyTips: [buildVisit('safety-tips', '/safety')],
    Help: [buildVisit('help', '/help')],
    Terms: [buildVisit('terms', '/terms')],
    Privacy: [buildVisit('privacy', '/privacy')],
    Credits: [buildVisit('credits', '/credits')],

    SignIn: [buildVisit('sign-in', '/sign-in', { uid: null })],
    PhoneSignIn: [buildVisit('sign-in-phone', '/sign-in/phone', { uid: null })],
    ProfileSetup: [buildVisit('profile-setup', '/welcome', { uid: NEW_USER_ID })],
    Suspended: [buildVisit('suspended', '/suspended', { uid: data.suspendedUser.id })],
  };
  return Object.values(visitsByRoute).flat();
}
