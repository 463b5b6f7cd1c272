import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { ChoicePills } from '../../components/common/ChoicePills';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { DrivingList } from '../../components/driving/DrivingList';
import { RequestCard } from '../../components/driving/RequestCard';
import { RidingList } from '../../components/driving/RidingList';
import { spacing } from '../../constants/theme';
import { useBookingRequests } from '../../hooks/driving/useBookingRequests';
import type { ScreenProps } from '../../types/navigation';

const PERIODS = ['upcoming', 'past'] as const;

export function MyTripsScreen({ navigation, route }: ScreenProps<'MyTrips'>) {
  const { t } = useTranslation(['trips', 'common']);
  const tab = route.params?.tab === 'driving' ? 'driving' : 'riding';
  const period = route.params?.period === 'past' ? 'past' : 'upcoming';
  const requestList = useBookingRequests();
  const requests = requestList.data ?? [];
  const TripList = tab === 'driving' ? DrivingList : RidingList;

  const header = (
    <>
      {tab === 'driving' && requests.length > 0 && (
        <Section title={t('request.title')}>
          {requests.map((booking) => (
            <RequestCard key={booking.id} booking={booking} />
          ))}
          {requestList.hasMore && (
            <Button
              variant="text"
              label={t('common:showMore')}
              loading={requestList.isLoadingMore}
              onPress={requestList.loadMore}
            />
          )}
        </Section>
      )}
      <ChoicePills<(typeof PERIODS)[number]>
        hideLabel
        label={t('periodLabel')}
        options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={period}
        onChange={(value) => navigation.setParams({ period: value })}
      />
    </>
  );

  return (
    <Screen title={t('title')} scroll={false} syncedAtMs={requestList.syncedAtMs}>
      <View style={styles.tabs}>
        <SegmentedTabs
          options={[
            { value: 'driving', label: t('tabs.driving'), badgeCount: requests.length },
            { value: 'riding', label: t('tabs.riding') },
          ]}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      </View>
      <TripList key={period} isPast={period === 'past'} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
