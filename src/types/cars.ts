import type { CarListing } from '@ayari/domain/rentals/contract';
import type { DateRange } from '@ayari/domain/rentals/documents';
import type { CarFilter } from '@ayari/domain/rentals/search';

export interface CarSearchFilters extends CarFilter {
  maxDailyRate: number | null;
}

export interface CarSearch {
  townId: string;
  range: DateRange | null;
  filters: CarSearchFilters;
}

type TypedField = 'year' | 'daily_rate';

/** A listing as the form holds it, with its numbers as typed. */
export type CarFormValues = Omit<CarListing, TypedField> & Record<TypedField, string>;
