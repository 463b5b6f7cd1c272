import type { StopDraft } from '@ayari/domain/rides/contract';
import { getStop } from '@ayari/domain/rides/route';
import { getSearchDateRange } from '@ayari/domain/search/criteria';
import { getTown } from '@ayari/domain/towns/towns';
import { useFormContext, useWatch } from 'react-hook-form';
import type { OfferValues } from '../../types/offer';
import { useCurrentUser } from '../useCurrentUser';
import { useNow } from '../useNow';
import { findRouteTownIds, getRouteCurrency, remapLegPriceTexts } from '../../utils/offerValues';
import type { Offer } from './useOfferSchema';

/** The offer form of the enclosing FormProvider, with its current values. */
export function useOfferFields() {
  const {
    control,
    setValue,
    formState: { isSubmitted },
  } = useFormContext<OfferValues, unknown, Offer>();
  const values = useWatch({ control }) as OfferValues;
  const nowMs = useNow();
  const homeTownId = useCurrentUser().home_town_id;
  const origin = getTown(getStop(values.stops, 0).town_id || homeTownId);

  const setField: typeof setValue = (name, value) =>
    setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });

  /** Changes the towns of the route, and the fields that depend on them. */
  function setRoute(stops: StopDraft[]) {
    setField('stops', stops);
    setField('currency', getRouteCurrency(values, stops));
    setField('legPriceTexts', remapLegPriceTexts(values, stops));
    if (stops.length === 2) setField('isSoldByLeg', false);
  }

  return {
    values,
    origin,
    townIds: findRouteTownIds(values),
    ...getSearchDateRange(origin.id, nowMs),
    setField,
    setRoute,
  };
}
