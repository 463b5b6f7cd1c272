import {
  findSearchIssue,
  getSearchDateRange,
  searchCriteriaSchema,
  type SearchCriteria,
} from '@ayari/domain/search/criteria';
import { useWatch } from 'react-hook-form';
import { useCurrentUser } from '../useCurrentUser';
import { useFailureText } from '../useFailureText';
import { useNow } from '../useNow';
import { useZodForm } from '../useZodForm';

const ISSUE_FIELDS = { search_same_city: 'toTownId', search_date_out_of_range: 'date' } as const;

/** A town that has not been chosen is the empty string. */
export function useSearchForm(onSearch: (criteria: SearchCriteria) => void) {
  const user = useCurrentUser();
  const nowMs = useNow();
  const getFailureText = useFailureText();
  const getDateRange = (townId: string) => getSearchDateRange(townId || user.home_town_id, nowMs);

  const form = useZodForm(searchCriteriaSchema, {
    fromTownId: user.home_town_id,
    toTownId: '',
    date: getDateRange(user.home_town_id).minDate,
    seats: 1,
    womenOnly: false,
  });
  const { control } = form;
  const [fromTownId, toTownId] = useWatch({ control, name: ['fromTownId', 'toTownId'] });

  function setRoute(nextFromTownId: string, nextToTownId: string) {
    form.clearErrors();
    form.setValue('fromTownId', nextFromTownId);
    form.setValue('toTownId', nextToTownId);
    // In a town further east it can already be tomorrow.
    const { minDate } = getDateRange(nextFromTownId);
    if (form.getValues('date') < minDate) form.setValue('date', minDate);
  }

  const submit = form.handleSubmit((criteria) => {
    const issue = findSearchIssue(criteria, nowMs);
    if (issue) form.setError(ISSUE_FIELDS[issue.code], { message: getFailureText(issue) });
    else onSearch(criteria);
  });

  return {
    control,
    dateRange: getDateRange(fromTownId),
    setFromTown: (townId: string) => setRoute(townId, toTownId),
    setToTown: (townId: string) => setRoute(fromTownId, townId),
    swapTowns: () => setRoute(toTownId, fromTownId),
    submit: () => void submit(),
  };
}

export type SearchForm = ReturnType<typeof useSearchForm>;
