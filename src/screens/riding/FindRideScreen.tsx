import { LIMITS } from '@ayari/domain/limits';
import type { SearchCriteria } from '@ayari/domain/search/criteria';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { MenuGroup } from '../../components/common/MenuGroup';
import { Screen } from '../../components/common/Screen';
import { Stepper } from '../../components/common/Stepper';
import { SwitchRow } from '../../components/common/SwitchRow';
import { DateField } from '../../components/fields/DateField';
import { FormField } from '../../components/forms/FormField';
import { RecentSearches } from '../../components/riding/RecentSearches';
import { RouteFields } from '../../components/riding/RouteFields';
import { useSearchForm } from '../../hooks/riding/useSearchForm';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../types/navigation';

export function FindRideScreen({ navigation }: ScreenProps<'FindRide'>) {
  const { t } = useTranslation(['rides', 'common']);
  const isFemale = useCurrentUser().gender === 'female';
  const showResults = (criteria: SearchCriteria) => navigation.navigate('RideResults', criteria);
  const form = useSearchForm(showResults);

  return (
    <Screen
      title={t('find.title')}
      headerRight={
        <IconButton
          icon="bell-ring-outline"
          label={t('alerts.title')}
          onPress={() => navigation.navigate('RouteAlerts')}
        />
      }
      footer={<Button icon="magnify" label={t('common:search')} onPress={form.submit} />}
    >
      <RecentSearches onSelect={showResults} />
      <RouteFields form={form} />
      <FormField
        control={form.control}
        name="date"
        render={(field) => <DateField {...field} {...form.dateRange} label={t('find.date')} />}
      />
      <MenuGroup>
        <FormField
          control={form.control}
          name="seats"
          render={(field) => (
            <Stepper
              {...field}
              icon="seat-passenger"
              label={t('find.seats')}
              min={1}
              max={LIMITS.rideSeats}
            />
          )}
        />
        {isFemale && (
          <FormField
            control={form.control}
            name="womenOnly"
            render={({ value, onChange }) => (
              <SwitchRow
                icon="human-female"
                tone="women"
                label={t('common:womenOnly')}
                description={t('find.womenOnlyHint')}
                value={value}
                onChange={onChange}
              />
            )}
          />
        )}
      </MenuGroup>
    </Screen>
  );
}
