import { pendingBoardingCodes, type PendingBoardingCode } from '../../redux/slices/driving';
import { useStoredValue } from '../useStoredValue';

export function usePendingBoardingCodes() {
  const [pendingCodes, updateCodes] = useStoredValue(pendingBoardingCodes);
  return {
    pendingCodes,
    saveCode: (entry: PendingBoardingCode) =>
      updateCodes((codes) => [
        ...codes.filter((other) => other.bookingId !== entry.bookingId),
        entry,
      ]),
    /** Keeps a code that replaced this one while it was being sent. */
    removeCode: ({ bookingId, code }: PendingBoardingCode) =>
      updateCodes((codes) =>
        codes.filter((other) => other.bookingId !== bookingId || other.code !== code),
      ),
  };
}
