import { DAY_MS, HOUR_MS, MINUTE_MS } from './time/durations';

/** Every product limit. firestore.rules repeats those that apply to client writes. */
export const LIMITS = {
  nameLength: 60,
  groupNameLength: 60,
  meetingPointLength: 120,
  notesLength: 1000,
  carRulesLength: 1000,
  reportLength: 1000,
  messageLength: 2000,
  ratingCommentLength: 500,
  carTextLength: 60,
  plateLength: 15,

  photoBytes: 2 * 1024 * 1024,
  photoPixels: 25_000_000,
  carPhotos: 6,
  groupMembers: 256,
  outboxMessages: 50,
  /** The outbox is one AsyncStorage row, which holds 2 MB on Android. */
  outboxPhotos: 5,

  pendingRequests: 10,
  openRides: 100,
  cars: 20,
  alerts: 20,
  trustedContacts: 5,
  blockedPeople: 500,

  newChatsPerDay: 30,
  photosPerDay: 200,
  reportsPerDay: 20,

  signInCodeDigits: 6,
  signInCodeLifetimeMs: 10 * MINUTE_MS,
  signInCodeAttempts: 5,
  signInCodesPerPhonePerHour: 5,
  signInCodesPerIpPerHour: 200,
  signInCodesPerDay: 20_000,

  rideSeats: 6,
  intermediateStops: 5,
  suggestedStops: 8,
  seatPrice: 100_000,
  departureHorizonMs: 90 * DAY_MS,
  bookingRequestLifetimeMs: 12 * HOUR_MS,
  lateCancellationMs: 24 * HOUR_MS,
  autoCompleteMs: 48 * HOUR_MS,
  clearingMs: 24 * HOUR_MS,
  rideDelayMinutes: 12 * 60,
  rideDurationMinutes: 14 * 24 * 60,
  boardingCodeDigits: 4,
  boardingCodeAttempts: 5,

  carSeats: 18,
  oldestCarYear: 1950,
  carRequiredTrips: 20,
  carAvailabilityDays: 730,
  carRequests: 50,
  odometerKm: 2_000_000,
  conditionRecordMs: 2 * HOUR_MS,
  dailyRate: 1_000_000,
  rentalDays: 30,
  rentalRequestLifetimeMs: 24 * HOUR_MS,
  returnConfirmationMs: 48 * HOUR_MS,
  overdueReportMs: 48 * HOUR_MS,

  /** The largest single payment: the longest rental at the highest rate. */
  paymentAmount: 30_000_000,
  pendingPaymentReportMs: 24 * HOUR_MS,

  pageSize: 20,
  messagePageSize: 30,
} as const;
