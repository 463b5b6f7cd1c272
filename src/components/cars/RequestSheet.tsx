import { getRentalAmount } from '@ayari/domain/rentals/cars';
import type { Car, DateRange } from '@ayari/domain/rentals/documents';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateRangeText } from '../../hooks/cars/useDateRangeText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { BottomSheet } from '../common/BottomSheet';
import { Text } from '../common/Text';
import { RentalPrice } from '../rentals/RentalPrice';
import { PayButton } from '../wallet/PayButton';
import { CarSummary } from './CarSummary';
import { InsuranceNote } from './InsuranceNote';

interface RequestSheetProps {
  car: Car;
  range: DateRange;
  visible: boolean;
  onClose: () => void;
}

export function RequestSheet({ car, range, visible, onClose }: RequestSheetProps) {
  const { t } = useTranslation('cars');
  const navigation = useAppNavigation();
  const getDateRangeText = useDateRangeText();
  const requestRental = useCommand('requestRental');
  const rentalIdRef = useRef<string | null>(null);
  const price = { amount: getRentalAmount(car, range), currency: car.currency };

  async function sendRequest() {
    const result = await requestRental.run({ car_id: car.id, ...range, ...price });
    if (!result.ok) return;
    rentalIdRef.current = result.output.rental_id;
    onClose();
  }

  function handleClose() {
    if (!requestRental.isRunning) onClose();
  }

  // Replacing the screen unmounts this sheet, so that waits until the sheet has closed.
  function handleHidden() {
    requestRental.clearFailure();
    if (rentalIdRef.current) navigation.replace('Rental', { rentalId: rentalIdRef.current });
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('request.title')}
      onClose={handleClose}
      onHidden={handleHidden}
      footer={
        <PayButton
          command={requestRental}
          {...price}
          label={t('request.send')}
          onPress={() => void sendRequest()}
        />
      }
    >
      <CarSummary
        car={car}
        photoUrl={car.photo_urls[0] ?? null}
        subtitle={getDateRangeText(range)}
      />
      <RentalPrice car={car} range={range} currency={car.currency} />
      <InsuranceNote reader="borrower" />
      <Text variant="caption" tone="secondary">
        {t('request.terms')}
      </Text>
    </BottomSheet>
  );
}
