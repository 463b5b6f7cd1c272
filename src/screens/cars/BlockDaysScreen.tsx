import {
  getCarToday,
  getDayStatus,
  getFirstOpenDate,
  type DayStatus,
} from '@ayari/domain/rentals/dates';
import type { Car } from '@ayari/domain/rentals/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CarFallback } from '../../components/cars/CarFallback';
import { CarSummary } from '../../components/cars/CarSummary';
import { MonthCalendar } from '../../components/cars/MonthCalendar';
import { CommandButton } from '../../components/common/CommandButton';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { StatusPill } from '../../components/common/StatusPill';
import { Text } from '../../components/common/Text';
import { useDateRangeText } from '../../hooks/cars/useDateRangeText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNow } from '../../hooks/useNow';
import { useResource } from '../../hooks/useResource';
import { useToast } from '../../hooks/useToast';
import { carResource } from '../../redux/api/cars';
import type { ScreenProps } from '../../types/navigation';

function BlockDaysForm({ car, syncedAtMs }: { car: Car; syncedAtMs: number | null }) {
  const { t } = useTranslation(['cars', 'common']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const getDateRangeText = useDateRangeText();
  const today = getCarToday(car, useNow());
  const command = useCommand('changeBlockedDates');
  const [isBlockedByDate, setIsBlockedByDate] = useState<Record<string, boolean>>({});

  const changedDates = Object.keys(isBlockedByDate).filter(
    (date) => getEditedStatus(date) !== getDayStatus(car, date, today),
  );
  const allowRemoval = useDiscardGuard(changedDates.length > 0);

  function getEditedStatus(date: string): DayStatus {
    const status = getDayStatus(car, date, today);
    if (status !== 'free' && status !== 'blocked') return status;
    return (isBlockedByDate[date] ?? status === 'blocked') ? 'blocked' : 'free';
  }

  function toggleDate(date: string) {
    setIsBlockedByDate({ ...isBlockedByDate, [date]: getEditedStatus(date) === 'free' });
  }

  async function saveChanges() {
    const result = await command.run({
      car_id: car.id,
      block: changedDates.filter((date) => isBlockedByDate[date]),
      unblock: changedDates.filter((date) => !isBlockedByDate[date]),
    });
    if (!result.ok) return;
    showToast({ message: t('common:saved') });
    allowRemoval();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('calendar.title')}
      syncedAtMs={syncedAtMs}
      footer={
        <CommandButton
          command={command}
          label={t('common:save')}
          disabled={changedDates.length === 0}
          onPress={() => void saveChanges()}
        />
      }
    >
      <CarSummary
        car={car}
        photoUrl={car.photo_urls[0] ?? null}
        subtitle={getDateRangeText({ start_date: car.available_from, end_date: car.available_to })}
      />
      <Text variant="caption" tone="secondary">
        {t('calendar.hint')}
      </Text>
      <MonthCalendar
        minDate={getFirstOpenDate(car, today)}
        maxDate={car.available_to}
        getStatus={getEditedStatus}
        disabledStatuses={['unavailable', 'booked']}
        onPressDate={toggleDate}
      />
      <Row wrap gap="sm">
        <StatusPill tone="warning" label={t('calendar.days.blocked')} />
        <StatusPill tone="danger" label={t('calendar.days.booked')} />
      </Row>
    </Screen>
  );
}

export function BlockDaysScreen({ route }: ScreenProps<'BlockDays'>) {
  const { t } = useTranslation('cars');
  const user = useCurrentUser();
  const car = useResource(carResource, route.params.carId);
  if (car.data?.owner_id !== user.id || car.data.status === 'deleted') {
    return <CarFallback title={t('calendar.title')} loadable={car} />;
  }
  return <BlockDaysForm car={car.data} syncedAtMs={car.syncedAtMs} />;
}
