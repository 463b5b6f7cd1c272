import { getCarName } from '@ayari/domain/rentals/cars';
import {
  getCarToday,
  getDayStatus,
  getFirstOpenDate,
  type DayStatus,
} from '@ayari/domain/rentals/dates';
import type { Car, DateRange } from '@ayari/domain/rentals/documents';
import { selectRangeDate } from '@ayari/domain/rentals/monthGrid';
import { dateSchema } from '@ayari/domain/time/calendar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { z } from 'zod/v3';
import { CarFacts } from '../../components/cars/CarFacts';
import { CarFallback } from '../../components/cars/CarFallback';
import { CarGallery } from '../../components/cars/CarGallery';
import { CarHeading } from '../../components/cars/CarHeading';
import { CarRules } from '../../components/cars/CarRules';
import { InsuranceNote } from '../../components/cars/InsuranceNote';
import { MonthCalendar } from '../../components/cars/MonthCalendar';
import { RequestFooter } from '../../components/cars/RequestFooter';
import { FactChip } from '../../components/common/FactChip';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { PartyCard } from '../../components/rentals/PartyCard';
import { useBlockedIds } from '../../hooks/useBlockedIds';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { useResource } from '../../hooks/useResource';
import { carResource } from '../../redux/api/cars';
import type { ScreenProps } from '../../types/navigation';

const linkedRangeSchema = z
  .object({ start_date: dateSchema, end_date: dateSchema })
  .nullable()
  .catch(null);

function CarDetail({
  car,
  initialRange,
  syncedAtMs,
}: {
  car: Car;
  initialRange: DateRange | null;
  syncedAtMs: number | null;
}) {
  const { t } = useTranslation('cars');
  const isOwner = useCurrentUser().id === car.owner_id;
  const today = getCarToday(car, useNow());
  const scrollRef = useRef<ScrollView>(null);
  const [range, setRange] = useState(initialRange);

  /** A borrower has no need to know why a day is taken. */
  function getPublicDayStatus(date: string): DayStatus {
    const status = getDayStatus(car, date, today);
    return status === 'blocked' ? 'booked' : status;
  }

  return (
    <Screen
      title={getCarName(car)}
      scrollRef={scrollRef}
      syncedAtMs={syncedAtMs}
      footer={
        <RequestFooter
          car={car}
          range={range}
          onChooseDates={() => scrollRef.current?.scrollToEnd()}
        />
      }
    >
      <CarGallery key={car.photo_urls.join()} urls={car.photo_urls} />
      <CarHeading car={car} variant="heading" />
      <CarFacts car={car}>
        <FactChip icon="palette-outline" label={car.colour} />
      </CarFacts>
      {!isOwner && <PartyCard person={car.owner} party="owner" />}
      <CarRules rules={car.rules} />
      <InsuranceNote reader={isOwner ? 'owner' : 'borrower'} />
      <Section title={t('search.dates')}>
        <Text
          variant="caption"
          tone="secondary"
        >{`${t('calendar.rangeHint')} ${t('calendar.takenHint')}`}</Text>
        <MonthCalendar
          minDate={getFirstOpenDate(car, today)}
          maxDate={car.available_to}
          range={range}
          getStatus={getPublicDayStatus}
          onPressDate={(date) => setRange(selectRangeDate(range, date))}
        />
      </Section>
    </Screen>
  );
}

export function CarDetailScreen({ route }: ScreenProps<'CarDetail'>) {
  const { t } = useTranslation('cars');
  const { carId, startDate, endDate } = route.params;
  const loadable = useResource(carResource, carId);
  const blockedIds = useBlockedIds();
  const car = loadable.data;
  if (!car || car.status === 'deleted' || blockedIds.includes(car.owner_id)) {
    return <CarFallback title={t('detail.title')} loadable={loadable} />;
  }
  const range = linkedRangeSchema.parse({ start_date: startDate, end_date: endDate });
  return <CarDetail key={carId} car={car} initialRange={range} syncedAtMs={loadable.syncedAtMs} />;
}
