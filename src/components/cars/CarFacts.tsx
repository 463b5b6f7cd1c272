import type { CarTerms } from '@ayari/domain/rentals/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FactChip } from '../common/FactChip';
import { Row } from '../common/Row';

export function CarFacts({ car, children }: { car: CarTerms; children?: ReactNode }) {
  const { t } = useTranslation(['cars', 'common']);
  return (
    <Row wrap gap="sm">
      <FactChip icon="car-seat" label={t('common:seats', { count: car.seats })} />
      <FactChip icon="car-shift-pattern" label={t(`transmissions.${car.transmission}`)} />
      <FactChip
        icon={car.fuel === 'electric' ? 'ev-station' : 'gas-station'}
        label={t(`fuels.${car.fuel}`)}
      />
      {children}
    </Row>
  );
}
