import type { CallableName, CallInput } from '@ayari/domain/contract';
import type { Ride } from '@ayari/domain/rides/documents';
import { addDaysToDate } from '@ayari/domain/time/calendar';

import { buildProfileInput, NEW_PHONE, requestCode } from './accounts';
import { createAlert } from './alerts';
import { createGroupChat } from './chat';
import { createPlainImage, uploadTestPhoto } from './photos';
import {
  approveTestRental,
  buildCarListing,
  buildDateRange,
  listTestCar,
  requestTestRental,
} from './rentals';
import {
  acceptBooking,
  buildBookingInput,
  buildRideDraft,
  completeRide,
  createPassenger,
  offerRide,
  requestBooking,
  TOWN_IDS,
} from './rides';
import type { ServerHelpers } from './serverHelpers';
import { AIRTIME, ELECTRICITY } from './wallet';

/** `host` offers the rides and cars, `guest` was accepted, and `requester` awaits an answer. */
export const USER_IDS = ['host', 'guest', 'requester', 'stranger'];

export type ValidCalls = { [Name in CallableName]: [uid: string | null, input: CallInput<Name>] };

const CONTACT = { name: 'Mama', phone: '+254712345670' };

async function prepareRideCalls(server: ServerHelpers) {
  const bookSeat = async (ride: Ride) =>
    acceptBooking(server, await requestBooking(server, 'guest', ride));
  const departed = await bookSeat(await offerRide(server, 'host'));
  const disputed = await bookSeat(await offerRide(server, 'host'));
  const completedRide = await offerRide(server, 'host');
  const completed = await bookSeat(completedRide);
  await completeRide(server, completedRide);
  const dispute = { reason: 'driver_no_show', details: 'I waited an hour.' } as const;
  await server.call('guest', 'openDispute', { booking_id: disputed.id, ...dispute });

  const draft = buildRideDraft(server.clock.now(), { leg_prices: [200, 200, 200] });
  const ride = await offerRide(server, 'host', draft);
  const emptyRide = await offerRide(server, 'host', draft);
  const accepted = await bookSeat(ride);
  const requested = await requestBooking(server, 'requester', ride);
  const { boarding_code } = await server.getDocument('tripCards', accepted.id);
  const stops = draft.stops.map((stop, index) => ({ ...stop, offset_minutes: index * 60 }));
  const nextDate = addDaysToDate(draft.date, 1);
  const repeat = { weekdays: [new Date(nextDate).getUTCDay()], until_date: nextDate };

  return {
    offerRide: ['host', { ...draft, stops, repeat }],
    editRide: ['host', { ...draft, stops, ride_id: emptyRide.id }],
    cancelRide: ['host', { ride_id: ride.id, scope: 'single' }],
    completeRide: ['host', { ride_id: departed.ride_id }],
    reportDelay: ['host', { ride_id: ride.id, delay_minutes: 30 }],
    bookRide: ['stranger', buildBookingInput(ride)],
    respondBooking: ['host', { booking_id: requested.id, response: 'accept' }],
    cancelBooking: ['guest', { booking_id: accepted.id, refund_amount: accepted.amount }],
    verifyBoardingCode: ['host', { booking_id: accepted.id, code: boarding_code }],
    confirmTrip: ['guest', { booking_id: completed.id }],
    openDispute: ['guest', { booking_id: departed.id, ...dispute }],
    acceptDispute: ['host', { booking_id: disputed.id }],
    rate: ['guest', { context_type: 'booking', context_id: completed.id, stars: 5, comment: '' }],
    createRouteAlert: [
      'guest',
      {
        from_town: TOWN_IDS.lagos,
        to_town: TOWN_IDS.ore,
        date: draft.date,
        seats: 1,
        women_only: false,
      },
    ],
    removeRouteAlert: ['requester', { alert_id: await createAlert(server, 'requester') }],
  } satisfies Partial<ValidCalls>;
}

async function prepareRentalCalls(server: ServerHelpers) {
  const url = await uploadTestPhoto(server, 'host');
  const listing = buildCarListing(server.clock.now(), { plate: 'LND 907 AB', photo_urls: [url] });
  const listCar = () => listTestCar(server, 'host', listing);
  const rentCar = async () =>
    approveTestRental(server, await requestTestRental(server, 'guest', await listCar()));

  const { id: car_id, daily_rate, currency } = await listCar();
  const requested = await requestTestRental(server, 'requester', await listCar());
  const approved = await rentCar();
  const active = await rentCar();
  const claimed = await rentCar();
  await server.call('guest', 'confirmHandover', { rental_id: active.id });
  await server.call('guest', 'confirmHandover', { rental_id: claimed.id });
  await server.call('guest', 'claimReturn', { rental_id: claimed.id });
  const tomorrow = buildDateRange(server.clock.now(), 1, 1);
  const photo_urls = { front: url, back: url, left: url, right: url };
  const condition = { photo_urls, fuel_level: 'half', odometer_km: 80_000 } as const;

  return {
    listCar: ['host', { listing }],
    editCar: ['host', { car_id, listing }],
    setCarPaused: ['host', { car_id, is_paused: true }],
    deleteCar: ['host', { car_id }],
    changeBlockedDates: [
      'host',
      { car_id, block: [tomorrow.start_date], unblock: [listing.available_to] },
    ],
    requestRental: ['stranger', { car_id, ...tomorrow, amount: daily_rate, currency }],
    respondRental: ['host', { rental_id: requested.id, response: 'approve' }],
    cancelRental: ['guest', { rental_id: approved.id }],
    confirmHandover: ['guest', { rental_id: approved.id }],
    claimReturn: ['guest', { rental_id: active.id }],
    denyReturn: ['host', { rental_id: claimed.id }],
    returnRental: ['host', { rental_id: active.id }],
    recordCondition: ['host', { rental_id: active.id, stage: 'handover', condition }],
  } satisfies Partial<ValidCalls>;
}

async function prepareCommunityCalls(server: ServerHelpers) {
  const host = await server.getDocument('users', 'host');
  const guest = await server.getDocument('users', 'guest');
  const group = await createGroupChat(server, host, [guest]);
  const conversation_id = group.id;
  const { id: message_id } = await group.postMessage(host);
  await server.call('guest', 'addTrustedContact', CONTACT);

  return {
    openDirectChat: ['guest', { user_id: 'requester' }],
    setChatMuted: ['guest', { conversation_id, is_muted: true }],
    createGroup: ['host', { name: 'Road crew', user_ids: ['guest'] }],
    renameGroup: ['host', { conversation_id, name: 'Friday crew' }],
    addGroupMembers: ['host', { conversation_id, user_ids: ['requester'] }],
    removeGroupMember: ['host', { conversation_id, user_id: 'guest' }],
    setGroupAdmin: ['host', { conversation_id, user_id: 'guest' }],
    leaveGroup: ['host', { conversation_id }],
    addTrustedContact: ['host', { name: 'Kofi', phone: '+233241234567' }],
    removeTrustedContact: ['guest', { phone: CONTACT.phone }],
    blockUser: ['guest', { user_id: 'host' }],
    unblockUser: ['guest', { user_id: 'host' }],
    reportUser: [
      'guest',
      {
        user_id: 'host',
        conversation_id,
        message_id,
        category: 'other',
        details: '',
        also_block: true,
      },
    ],
  } satisfies Partial<ValidCalls>;
}

async function prepareAccountCalls(server: ServerHelpers) {
  const codeInput = { phone: NEW_PHONE, code: await requestCode(server, NEW_PHONE) };
  const photo_url = await uploadTestPhoto(server, 'guest');
  const photoBytes = await createPlainImage().jpeg().toBuffer();
  const { country, provider_code, target } = ELECTRICITY;

  return {
    sendSignInCode: [null, { phone: NEW_PHONE, language: 'en' }],
    verifySignInCode: [null, codeInput],
    verifyPhone: ['guest', codeInput],
    saveProfile: ['guest', buildProfileInput({ photo_url })],
    setLanguage: ['guest', { language: 'fr' }],
    setSmsNotices: ['guest', { sms_notices: false }],
    deleteAccount: ['leaver', { forfeits: [{ amount: 1, currency: 'NGN' }] }],
    uploadPhoto: ['guest', { base64: photoBytes.toString('base64') }],
    topUp: ['guest', { amount: 1000, currency: 'NGN' }],
    withdraw: ['guest', { amount: 1000, currency: 'NGN' }],
    recharge: ['guest', AIRTIME],
    listRechargeProducts: ['guest', { country }],
    lookUpMeter: ['guest', { country, provider_code, target }],
  } satisfies Partial<ValidCalls>;
}

/** Runs real flows until every callable has a call that would succeed, and returns those calls. */
export async function prepareValidCalls(server: ServerHelpers): Promise<ValidCalls> {
  for (const id of USER_IDS) await createPassenger(server, 100_000, { id });
  await createPassenger(server, 1, { id: 'leaver' });
  // Rides come first, because completing one moves the clock.
  return {
    ...(await prepareRideCalls(server)),
    ...(await prepareRentalCalls(server)),
    ...(await prepareCommunityCalls(server)),
    ...(await prepareAccountCalls(server)),
  };
}
