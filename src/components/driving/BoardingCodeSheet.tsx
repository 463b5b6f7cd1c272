import { LIMITS } from '@ayari/domain/limits';
import { countBoardingAttemptsLeft } from '@ayari/domain/rides/actions';
import type { Booking } from '@ayari/domain/rides/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingBoardingCodes } from '../../hooks/driving/usePendingBoardingCodes';
import { useCommand } from '../../hooks/useCommand';
import { useFailureText } from '../../hooks/useFailureText';
import { useToast } from '../../hooks/useToast';
import { isTransientFailure } from '../../utils/isTransientFailure';
import { BottomSheet } from '../common/BottomSheet';
import { Callout } from '../common/Callout';
import { CodeInput } from '../common/CodeInput';
import { Text } from '../common/Text';

interface BoardingCodeSheetProps {
  booking: Booking;
  visible: boolean;
  onClose: () => void;
}

export function BoardingCodeSheet({ booking, visible, onClose }: BoardingCodeSheetProps) {
  const { t } = useTranslation('trips');
  const showToast = useToast();
  const getFailureText = useFailureText();
  const command = useCommand('verifyBoardingCode');
  const { saveCode } = usePendingBoardingCodes();
  const [text, setText] = useState('');
  const name = booking.passenger.display_name;
  const attemptCount = countBoardingAttemptsLeft(booking);

  function closeSheet() {
    setText('');
    command.clearFailure();
    onClose();
  }

  async function submitCode(code: string) {
    const result = await command.run({ booking_id: booking.id, code });
    setText('');
    if (result.ok) {
      closeSheet();
      showToast({ message: t('boarding.verified', { name }) });
    } else if (isTransientFailure(result.failure)) {
      await saveCode({ bookingId: booking.id, passengerName: name, code });
      closeSheet();
    }
  }

  return (
    <BottomSheet visible={visible} title={t('boarding.title')} onClose={closeSheet}>
      {attemptCount === 0 ? (
        <Callout tone="warning" message={t('boarding.locked')} />
      ) : (
        <>
          <Text tone="secondary">{t('boarding.prompt', { name })}</Text>
          <CodeInput
            autoFocus
            hideLabel
            label={t('boarding.title')}
            length={LIMITS.boardingCodeDigits}
            value={text}
            hint={
              command.isRunning
                ? t('boarding.checking')
                : t('boarding.attemptsLeft', { count: attemptCount })
            }
            error={command.failure && getFailureText(command.failure)}
            onChangeText={setText}
            onComplete={submitCode}
          />
        </>
      )}
    </BottomSheet>
  );
}
