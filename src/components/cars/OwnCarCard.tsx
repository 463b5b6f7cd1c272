import { getCarName } from '@ayari/domain/rentals/cars';
import type { Car } from '@ayari/domain/rentals/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { StatusPill } from '../common/StatusPill';
import { Touchable } from '../common/Touchable';
import { CarEarnings } from './CarEarnings';
import { CarSummary } from './CarSummary';
import { ManageCarSheet } from './ManageCarSheet';

const STATUS_TONES = { listed: 'success', paused: 'warning', ended: 'neutral' } as const;

function getListingStatus(car: Car): keyof typeof STATUS_TONES {
  if (car.status === 'paused') return 'paused';
  return car.is_listed ? 'listed' : 'ended';
}

export function OwnCarCard({ car }: { car: Car }) {
  const { t } = useTranslation(['cars', 'common']);
  const { formatAmount } = useFormatters();
  const navigation = useAppNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const status = getListingStatus(car);
  const params = { carId: car.id };
  return (
    <Card>
      <Touchable
        accessibilityHint={t('mine.view')}
        onPress={() => navigation.navigate('CarDetail', params)}
      >
        <CarSummary
          car={car}
          photoUrl={car.photo_urls[0] ?? null}
          subtitle={t('dailyRate', { amount: formatAmount(car.daily_rate, car.currency) })}
        >
          <StatusPill label={t(`mine.status.${status}`)} tone={STATUS_TONES[status]} />
        </CarSummary>
      </Touchable>
      <Divider />
      <CarEarnings car={car} />
      <Row gap="xs" align="flex-start">
        <Row fill wrap gap="sm">
          <Pill
            icon="pencil-outline"
            label={t('common:edit')}
            onPress={() => navigation.navigate('ListCar', params)}
          />
          <Pill
            icon="calendar-remove-outline"
            label={t('calendar.title')}
            onPress={() => navigation.navigate('BlockDays', params)}
          />
        </Row>
        <IconButton
          icon="dots-horizontal"
          label={t('mine.manage', { car: getCarName(car) })}
          onPress={() => setIsSheetVisible(true)}
        />
      </Row>
      <ManageCarSheet car={car} visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Card>
  );
}
