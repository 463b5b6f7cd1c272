import type { CarFormValues, CarSearch } from '../../types/cars';
import { defineStoredValue } from '../storedValues';

export const carDraftValue = defineStoredValue<CarFormValues | null>('carDraft', null);

/** Stored, so that Borrow a car reopens on the search whose results have an offline copy. */
export const carSearchValue = defineStoredValue<CarSearch | null>('carSearch', null);
