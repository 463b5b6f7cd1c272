import { getCarName } from '@ayari/domain/rentals/cars';
import type { Car } from '@ayari/domain/rentals/documents';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCarRecord } from '../../../hooks/cars/useCarRecord';
import { useMyCars } from '../../../hooks/cars/useMyCars';
import { useOfferFields } from '../../../hooks/driving/useOfferFields';
import { FieldFrame } from '../../common/FieldFrame';
import { Pill } from '../../common/Pill';
import { Row } from '../../common/Row';

/** Fills the car fields from one of the cars that the user lists. Renders nothing without any. */
export function ListedCarPills() {
  const { t } = useTranslation('offer');
  const { values, setField } = useOfferFields();
  const cars = useMyCars().data ?? [];
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const plate = useCarRecord(selectedId).data?.plate;

  // The plate is in a private document, which loads after its car is selected.
  const fillPlate = useEffectEvent(() => {
    if (plate && values.plate === '') setField('plate', plate);
  });
  useEffect(() => fillPlate(), [selectedId, plate]);

  function selectCar(car: Car) {
    setField('car', { description: getCarName(car), colour: car.colour });
    setField('plate', car.id === selectedId ? (plate ?? '') : '');
    setSelectedId(car.id);
  }

  if (cars.length === 0) return null;
  return (
    <FieldFrame label={t('car.mine')}>
      <Row wrap gap="sm" role="radiogroup" aria-label={t('car.mine')}>
        {cars.map((car) => (
          <Pill
            key={car.id}
            role="radio"
            icon="car-side"
            label={`${getCarName(car)} ${car.year}`}
            selected={car.id === selectedId && getCarName(car) === values.car.description}
            onPress={() => selectCar(car)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
