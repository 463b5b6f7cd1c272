import { findBorrowerRefusal, getRentalAmount } from '@ayari/domain/rentals/cars';
import { findDateRefusal } from '@ayari/domain/rentals/dates';
import type { Car, DateRange } from '@ayari/domain/rentals/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePriceFormula } from '../../hooks/rentals/usePriceFormula';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFailureText } from '../../hooks/useFailureText';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { CommandButton } from '../common/CommandButton';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { RequestSheet } from './RequestSheet';

interface RequestFooterProps {
  car: Car;
  range: DateRange | null;
  onChooseDates: () => void;
}

/** The next step towards a request, or the reason why the server would refuse one. */
export function RequestFooter({ car, range, onChooseDates }: RequestFooterProps) {
  const { t } = useTranslation('cars');
  const { formatAmount } = useFormatters();
  const getFailureText = useFailureText();
  const getPriceFormula = usePriceFormula();
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const borrowerRefusal = findBorrowerRefusal(car, useCurrentUser());
  if (borrowerRefusal?.code === 'own_car') {
    return (
      <Button
        label={t('form.editTitle')}
        onPress={() => navigation.navigate('ListCar', { carId: car.id })}
      />
    );
  }
  if (borrowerRefusal) {
    return (
      <>
        <Callout tone="warning" message={getFailureText(borrowerRefusal)} />
        {borrowerRefusal.code === 'car_needs_verified_phone' && (
          <Button
            label={t('detail.verifyPhone')}
            onPress={() => navigation.navigate('VerifyPhone')}
          />
        )}
      </>
    );
  }
  if (!range)
    return <Button icon="calendar-range" label={t('detail.chooseDates')} onPress={onChooseDates} />;

  const dateRefusal = findDateRefusal(car, range, nowMs);
  return (
    <>
      {!dateRefusal && (
        <Row wrap role="status" justify="space-between" gap="xs">
          <Text tone="secondary">{getPriceFormula(car, range, car.currency)}</Text>
          <Text variant="section" tone="accent">
            {formatAmount(getRentalAmount(car, range), car.currency)}
          </Text>
        </Row>
      )}
      <CommandButton
        command={{ isRunning: false, failure: dateRefusal }}
        label={t('detail.request')}
        disabled={dateRefusal !== null}
        onPress={() => setIsSheetVisible(true)}
      />
      <RequestSheet
        car={car}
        range={range}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
