import type { PersonSummary } from '../accounts/documents';
import type { Currency } from '../money/currencies';

export const TRANSMISSIONS = ['manual', 'automatic'] as const;
export type Transmission = (typeof TRANSMISSIONS)[number];

export const FUELS = ['petrol', 'diesel', 'electric', 'hybrid'] as const;
export type Fuel = (typeof FUELS)[number];

/** Both dates are included, and are meant in the time zone of the car's town. */
export interface DateRange {
  start_date: string;
  end_date: string;
}

/** What a borrower agrees to. A rental keeps a copy, which later edits to the car do not change. */
export interface CarTerms {
  make: string;
  model: string;
  year: number;
  colour: string;
  seats: number;
  transmission: Transmission;
  fuel: Fuel;
  town_id: string;
  daily_rate: number;
  rules: string;
}

/** cars/{id}: public while `is_listed`. */
export interface Car extends CarTerms {
  id: string;
  owner_id: string;
  owner: PersonSummary;
  /** In display order; the first is the cover. */
  photo_urls: string[];
  currency: Currency;
  available_from: string;
  available_to: string;
  requires_verified_phone: boolean;
  required_trip_count: number;
  /** The dates of approved and active rentals. */
  booked_ranges: DateRange[];
  blocked_dates: string[];
  status: 'active' | 'paused' | 'deleted';
  /** The car and its owner are active, and `available_to` has not passed. */
  is_listed: boolean;
  city_id: string;
  filter_keys: string[];
  due_at: number | null;
  created_at: number;
}

export type RentalEntry = Pick<
  Rental,
  'id' | 'borrower_id' | 'status' | 'start_date' | 'end_date' | 'due_at'
>;

/** carRecords/{car id}: private to the owner. */
export interface CarRecord {
  id: string;
  owner_id: string;
  plate: string;
  /** By currency, because a car can move to a town in another country. */
  earnings: Partial<Record<Currency, number>>;
  paid_rental_count: number;
  /** Lets a transaction find the car's live rentals without a query. */
  live_rentals: RentalEntry[];
}

export type RentalStatus =
  'requested' | 'approved' | 'declined' | 'cancelled' | 'active' | 'returned';

export const RENTAL_ROLES = ['owner', 'borrower'] as const;
export type RentalRole = (typeof RENTAL_ROLES)[number];

/** A role names the party who declined or cancelled. */
export type ClosureReason = RentalRole | 'dates_taken' | 'expired' | 'no_handover' | 'moderation';

export const CAR_SIDES = ['front', 'back', 'left', 'right'] as const;
export type CarSide = (typeof CAR_SIDES)[number];

export const CONDITION_STAGES = ['handover', 'return'] as const;
export type ConditionStage = (typeof CONDITION_STAGES)[number];

export const FUEL_LEVELS = ['empty', 'quarter', 'half', 'three_quarters', 'full'] as const;
export type FuelLevel = (typeof FUEL_LEVELS)[number];

/** Each party can write one per stage, and nobody can change it. */
export interface ConditionRecord {
  stage: ConditionStage;
  author: RentalRole;
  photo_urls: Record<CarSide, string>;
  fuel_level: FuelLevel;
  odometer_km: number;
  created_at: number;
}

export interface Rental extends DateRange {
  id: string;
  car_id: string;
  car: CarTerms & { photo_url: string | null };
  owner_id: string;
  owner: PersonSummary;
  borrower_id: string;
  borrower: PersonSummary;
  days: number;
  amount: number;
  currency: Currency;
  /** Debited from the borrower, and neither refunded nor paid to the owner yet. */
  held_amount: number;
  refunded_amount: number;
  status: RentalStatus;
  /** `null` while the rental is live, and after an ordinary return. */
  closure_reason: ClosureReason | null;
  /** The owner tried to approve, and the borrower's balance was too low. */
  awaits_funds: boolean;
  respond_by_at: number;
  handed_over_at: number | null;
  /** The borrower's "I have returned it". It can be made once. */
  return_claimed_at: number | null;
  return_denied_at: number | null;
  /** The last step that the server took about a late return. */
  overdue_step: 'notified' | 'reported' | null;
  closed_at: number | null;
  condition_records: ConditionRecord[];
  rated_by: string[];
  due_at: number | null;
  created_at: number;
}

/** rentalPlates/{rental id}: exists from the approval until the rental closes. */
export interface RentalPlate {
  id: string;
  owner_id: string;
  borrower_id: string;
  plate: string;
}

export interface RentalCollections {
  cars: Car;
  carRecords: CarRecord;
  rentals: Rental;
  rentalPlates: RentalPlate;
}
