import type { Ride, Segment } from '@ayari/domain/rides/documents';
import { getBookingAmount } from '@ayari/domain/rides/pricing';
import { getStop } from '@ayari/domain/rides/route';
import { needsCompanionConfirmation } from '@ayari/domain/rides/womenOnly';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../useCommand';

interface BookingFormOptions {
  ride: Ride;
  segment: Segment;
  initialSeatCount: number;
  onBooked: (bookingId: string) => void;
}

export function useBookingForm({ ride, segment, initialSeatCount, onBooked }: BookingFormOptions) {
  const { t } = useTranslation('failures');
  const command = useCommand('bookRide');
  // Never lowered when others book: the server refuses, so that no companion is left out unnoticed.
  const [seatCount, setSeatCount] = useState(initialSeatCount);
  const [areCompanionsConfirmed, setAreCompanionsConfirmed] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const amount = getBookingAmount(ride, segment, seatCount);
  const needsConfirmation = needsCompanionConfirmation(ride, seatCount);
  const isConfirmationMissing = needsConfirmation && !areCompanionsConfirmed;

  function changeSeatCount(count: number) {
    setSeatCount(count);
    command.clearFailure();
  }

  async function submit() {
    setHasSubmitted(true);
    if (isConfirmationMissing) return;
    const result = await command.run({
      ride_id: ride.id,
      from_town_id: getStop(ride.stops, segment.from_index),
      to_town_id: getStop(ride.stops, segment.to_index),
      seats: seatCount,
      amount,
      currency: ride.currency,
      companions_confirmed: areCompanionsConfirmed,
    });
    if (!result.ok) return;
    void notificationAsync(NotificationFeedbackType.Success);
    onBooked(result.output.booking_id);
  }

  return {
    command,
    amount,
    seatCount,
    changeSeatCount,
    submit,
    /** The props of the companions checkbox, if this booking needs one. */
    companionsField: needsConfirmation && {
      value: areCompanionsConfirmed,
      onChange: setAreCompanionsConfirmed,
      error: hasSubmitted && isConfirmationMissing ? t('companions_unconfirmed') : null,
    },
  };
}
