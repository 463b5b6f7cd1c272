import { LIMITS } from '@ayari/domain/limits';
import type { Currency } from '@ayari/domain/money/currencies';
import { formatAmountInput } from '@ayari/domain/money/formatAmount';
import { createAmountTextSchema } from '@ayari/domain/money/parseAmount';
import { getCarCurrency, getNewestCarYear } from '@ayari/domain/rentals/cars';
import { carListingSchema, type CarListing } from '@ayari/domain/rentals/contract';
import { findAvailabilityRefusal, getCarToday } from '@ayari/domain/rentals/dates';
import type { Car } from '@ayari/domain/rentals/documents';
import { wholeNumberTextSchema } from '@ayari/domain/rentals/parseWholeNumber';
import { addDaysToDate } from '@ayari/domain/time/calendar';
import { useState } from 'react';
import { z } from 'zod/v3';
import { carDraftValue } from '../../redux/slices/cars';
import type { CarFormValues } from '../../types/cars';
import { useCommand } from '../useCommand';
import { useCurrentUser } from '../useCurrentUser';
import { useDiscardGuard } from '../useDiscardGuard';
import { useFailureText } from '../useFailureText';
import { useFormatters } from '../useFormatters';
import { useFormDraft } from '../useFormDraft';
import { useNow } from '../useNow';
import { usePhotoUploads } from '../usePhotoUploads';
import { useStoredValue } from '../useStoredValue';
import { useZodForm } from '../useZodForm';

const DEFAULT_SEAT_COUNT = 5;
const DEFAULT_AVAILABILITY_DAYS = 90;

export interface EditedCar {
  car: Car;
  plate: string;
}

/** `transmission` and `fuel` have no default, so that nobody lists a wrong one by oversight. */
function createBlankValues(
  townId: string,
  nowMs: number,
): Omit<CarFormValues, 'transmission' | 'fuel'> {
  const today = getCarToday({ town_id: townId }, nowMs);
  return {
    make: '',
    model: '',
    year: '',
    colour: '',
    plate: '',
    seats: DEFAULT_SEAT_COUNT,
    photo_urls: [],
    town_id: townId,
    daily_rate: '',
    available_from: today,
    available_to: addDaysToDate(today, DEFAULT_AVAILABILITY_DAYS),
    rules: '',
    requires_verified_phone: false,
    required_trip_count: 0,
  };
}

function toFormValues({ car, plate }: EditedCar): CarFormValues {
  return {
    ...carListingSchema.strip().parse({ ...car, plate }),
    year: String(car.year),
    daily_rate: formatAmountInput(car.daily_rate, car.currency),
  };
}

function useCarFormSchema(currency: Currency, nowMs: number) {
  const { formatAmount } = useFormatters();
  const getFailureText = useFailureText();
  const rateMessage = `too_big:${formatAmount(LIMITS.dailyRate, currency)}`;
  return carListingSchema
    .extend({
      year: wholeNumberTextSchema.pipe(carListingSchema.shape.year.max(getNewestCarYear(nowMs))),
      daily_rate: createAmountTextSchema(currency).pipe(
        z.number().max(LIMITS.dailyRate, rateMessage),
      ),
    })
    .transform((listing, context) => {
      const refusal = findAvailabilityRefusal(listing, nowMs);
      if (refusal) {
        context.addIssue({
          code: 'custom',
          path: ['available_to'],
          message: getFailureText(refusal),
        });
      }
      return listing;
    });
}

/** The form of a new listing, which is kept as a draft, or of `edited`, which is not. */
export function useCarForm(edited: EditedCar | undefined, onSaved: () => void) {
  const user = useCurrentUser();
  const nowMs = useNow();
  const listCar = useCommand('listCar');
  const editCar = useCommand('editCar');
  const [draft, updateDraft] = useStoredValue(carDraftValue);
  const [initialValues] = useState(() =>
    edited ? toFormValues(edited) : (draft ?? createBlankValues(user.home_town_id, nowMs)),
  );
  // The schema needs the currency before the form that holds the town exists.
  const [currency, setCurrency] = useState(() => getCarCurrency(initialValues));
  const form = useZodForm<CarFormValues, CarListing>(
    useCarFormSchema(currency, nowMs),
    initialValues,
  );
  useFormDraft(form, edited ? null : carDraftValue);
  const uploads = usePhotoUploads({
    maxCount: LIMITS.carPhotos,
    initialUrls: initialValues.photo_urls,
    onChange: (urls) => form.setValue('photo_urls', urls, { shouldDirty: true }),
  });
  const { isDirty, errors } = form.formState;
  const allowRemoval = useDiscardGuard(!uploads.isComplete || (edited !== undefined && isDirty));

  function setTown(townId: string) {
    form.setValue('town_id', townId, { shouldDirty: true });
    const townCurrency = getCarCurrency({ town_id: townId });
    if (townCurrency === currency) return;
    setCurrency(townCurrency);
    form.setValue('daily_rate', '');
  }

  const submitForm = form.handleSubmit(async (listing) => {
    const result = edited
      ? await editCar.run({ car_id: edited.car.id, listing })
      : await listCar.run({ listing });
    if (!result.ok) return;
    if (!edited) await updateDraft(() => null);
    allowRemoval();
    onSaved();
  });

  return {
    control: form.control,
    command: edited ? editCar : listCar,
    hasErrors: Object.keys(errors).length > 0,
    currency,
    uploads,
    setTown,
    submitForm,
  };
}

export type CarFormState = ReturnType<typeof useCarForm>;
