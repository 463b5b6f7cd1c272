import type { PersonSummary } from '../accounts/documents';
import type { Currency } from '../money/currencies';

export type RideStatus = 'open' | 'full' | 'departed' | 'completed' | 'cancelled';

export interface RideStop {
  town_id: string;
  /** The scheduled time, without `delay_minutes`. */
  stop_at: number;
  /** Empty if the driver named none. */
  meeting_point: string;
}

/** A part of a route, as stop indexes. Leg `i` runs from stop `i` to stop `i + 1`. */
export interface Segment {
  from_index: number;
  to_index: number;
}

export interface RideCar {
  description: string;
  colour: string;
}

/** Search downloads this document, so whatever only the server needs is in `RideManifest`. */
export interface Ride {
  id: string;
  driver_id: string;
  driver: PersonSummary;
  /** The town ids of `itinerary`. */
  stops: string[];
  itinerary: RideStop[];
  depart_at: number;
  /** How late the driver expects to be at every stop. It moves no deadline. */
  delay_minutes: number;
  seats_total: number;
  /** The free seats of the emptiest leg. */
  seats_free: number;
  /** Per leg, the seats of requested, accepted and completed bookings. */
  leg_seats_taken: number[];
  /** The price of the whole route. */
  price_per_seat: number;
  /** One price per leg if the ride is sold by leg; otherwise `null`. */
  leg_prices: number[] | null;
  currency: Currency;
  car: RideCar;
  women_only: boolean;
  instant_booking: boolean;
  notes: string;
  /** Shared by the rides of one repeating offer. */
  series_id: string | null;
  status: RideStatus;
  /** One key per city pair and date that can be booked now. */
  search_keys: string[];
  due_at: number | null;
  created_at: number;
}

export type BookingStatus = 'requested' | 'accepted' | 'declined' | 'cancelled' | 'completed';

export type CancellationReason =
  | 'expired'
  | 'passenger'
  | 'driver'
  | 'ride_cancelled'
  | 'dispute'
  /** The passenger was suspended or her gender was corrected. The driver cannot tell which. */
  | 'moderation';

export const DISPUTE_REASONS = ['driver_no_show', 'wrong_car_or_driver'] as const;
export type DisputeReason = (typeof DISPUTE_REASONS)[number];

export interface Dispute {
  reason: DisputeReason;
  status: 'open' | 'refunded' | 'released';
  opened_at: number;
}

/** Carries copies of the ride's details, so that a list row or a trip card needs no other read. */
export interface Booking extends Segment {
  id: string;
  ride_id: string;
  passenger_id: string;
  passenger: PersonSummary;
  driver_id: string;
  driver: PersonSummary;
  from_town_id: string;
  to_town_id: string;
  /** When the ride leaves its origin. Cancellation and dispute deadlines count from it. */
  depart_at: number;
  /** The scheduled times at the passenger's own stops, without `delay_minutes`. */
  board_at: number;
  arrive_at: number;
  delay_minutes: number;
  meeting_point: string;
  car: RideCar;
  women_only: boolean;
  crosses_border: boolean;
  seats: number;
  amount: number;
  currency: Currency;
  /** Debited from the passenger and in nobody's balance. */
  held_amount: number;
  /** Credited to the driver and included in that balance's `clearing_amount`. */
  clearing_amount: number;
  refunded_amount: number;
  status: BookingStatus;
  cancellation_reason: CancellationReason | null;
  /** The driver tried to accept this request while the passenger's balance was too low. */
  awaits_funds: boolean;
  /** When an unanswered request expires. */
  respond_by_at: number;
  boarded_at: number | null;
  /** Wrong boarding codes that the driver has entered. */
  boarding_attempts: number;
  /** The end of the clearing period. Set on completion. */
  clears_at: number | null;
  dispute: Dispute | null;
  rated_by: string[];
  /** True once the booking is not live and no money is held or clearing. */
  is_settled: boolean;
  due_at: number | null;
  created_at: number;
}

export type ManifestEntry = Pick<Booking, 'id' | 'passenger_id' | 'status' | 'respond_by_at'>;

/** rideManifests/{rideId}: private to the driver. */
export interface RideManifest {
  id: string;
  driver_id: string;
  plate: string;
  /** The bookings that are live or hold money, so that a transaction finds them without a query. */
  entries: ManifestEntry[];
  completed_booking_count: number;
}

/** tripCards/{bookingId}: private to the passenger, from acceptance until any cancellation. */
export interface TripCard {
  id: string;
  passenger_id: string;
  driver_id: string;
  plate: string;
  boarding_code: string;
  /** Lets a retry after a lost response cost no further attempt. */
  last_wrong_code: string | null;
}

/** routePrices/{fromCityId}_{toCityId}_{currency} */
export interface RoutePrice {
  id: string;
  /** The seat prices of the latest rides that carried a passenger, oldest first. */
  recent_prices: number[];
  typical_price: number;
}

export interface RideCollections {
  rides: Ride;
  rideManifests: RideManifest;
  bookings: Booking;
  tripCards: TripCard;
  routePrices: RoutePrice;
}
