import { SECOND_MS } from '@ayari/domain/time/durations';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { PendingBoardingCode } from '../../redux/slices/driving';
import { isTransientFailure } from '../../utils/isTransientFailure';
import { useCommand } from '../useCommand';
import { useFailureText } from '../useFailureText';
import { useIsOffline } from '../useIsOffline';
import { useToast } from '../useToast';
import { usePendingBoardingCodes } from './usePendingBoardingCodes';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Sends the saved boarding codes one at a time while there is a connection, and reports each. */
export function useBoardingCodeDelivery(): void {
  const { t } = useTranslation('trips');
  const showToast = useToast();
  const getFailureText = useFailureText();
  const isOffline = useIsOffline();
  const command = useCommand('verifyBoardingCode');
  const { pendingCodes, removeCode } = usePendingBoardingCodes();
  const [nextEntry] = pendingCodes;

  const sendCode = useEffectEvent(async (entry: PendingBoardingCode) => {
    const result = await command.run({ booking_id: entry.bookingId, code: entry.code });
    if (!result.ok && isTransientFailure(result.failure)) return;
    const name = entry.passengerName;
    if (result.ok) showToast({ message: t('boarding.verified', { name }) });
    // `invalid_state` means that the booking has ended or boarded, so its code no longer matters.
    else if (result.failure.code !== 'invalid_state') {
      showToast({
        message: t('boarding.refused', { name, reason: getFailureText(result.failure) }),
        tone: 'warning',
      });
    }
    await removeCode(entry);
  });

  useEffect(() => {
    if (isOffline || !nextEntry) return;
    void sendCode(nextEntry);
    const interval = setInterval(() => void sendCode(nextEntry), RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isOffline, nextEntry]);
}
