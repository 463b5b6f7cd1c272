import { countBoardingAttemptsLeft, getBookingActions } from '@ayari/domain/rides/actions';
import type { Booking } from '@ayari/domain/rides/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingBoardingCodes } from '../../hooks/driving/usePendingBoardingCodes';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { BoardingCodeSheet } from './BoardingCodeSheet';

/** The state of an accepted booking's boarding code, and the way to enter it. */
export function BoardingCheck({ booking }: { booking: Booking }) {
  const { t } = useTranslation('trips');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const canVerify = getBookingActions(booking, 'driver', useNow()).verifyBoardingCode;
  const pendingCode = usePendingBoardingCodes().pendingCodes.find(
    (entry) => entry.bookingId === booking.id,
  );

  function renderNotice() {
    if (booking.boarded_at !== null) return null;
    if (pendingCode)
      return (
        <Callout
          icon="cloud-clock-outline"
          message={t('boarding.pending', { code: pendingCode.code })}
        />
      );
    if (booking.boarding_attempts === 0 || isSheetVisible) return null;
    const count = countBoardingAttemptsLeft(booking);
    return (
      <Callout
        tone="warning"
        message={count === 0 ? t('boarding.locked') : t('boarding.wrong', { count })}
      />
    );
  }

  return (
    <>
      {renderNotice()}
      {canVerify && (
        <Button
          compact
          variant="secondary"
          icon="dialpad"
          label={t('boarding.enter')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <BoardingCodeSheet
        booking={booking}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
