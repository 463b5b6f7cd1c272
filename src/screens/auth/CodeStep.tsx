import { LIMITS } from '@ayari/domain/limits';
import { SECOND_MS } from '@ayari/domain/time/durations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StepButton } from '../../components/auth/StepButton';
import { StepFailure } from '../../components/auth/StepFailure';
import { StepHeading } from '../../components/auth/StepHeading';
import { Button } from '../../components/common/Button';
import { CodeInput } from '../../components/common/CodeInput';
import { Screen } from '../../components/common/Screen';
import { Stack } from '../../components/common/Stack';
import type { CodeDelivery, CodeRequest } from '../../hooks/accounts/useCodeRequest';
import type { CodeVerification } from '../../hooks/accounts/usePhoneSignIn';
import { useFailureText } from '../../hooks/useFailureText';
import { useNow } from '../../hooks/useNow';
import { useToast } from '../../hooks/useToast';
import { formatInlinePhone } from '../../utils/formatInlinePhone';

interface CodeStepProps {
  title: string;
  delivery: CodeDelivery;
  request: CodeRequest;
  verification: CodeVerification;
  onChangeNumber: () => void;
}

export function CodeStep({
  title,
  delivery,
  request,
  verification,
  onChangeNumber,
}: CodeStepProps) {
  const { t } = useTranslation('auth');
  const getFailureText = useFailureText();
  const showToast = useToast();
  const [typedCode, setTypedCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const seconds = Math.ceil((delivery.resendAtMs - useNow(SECOND_MS)) / SECOND_MS);
  const length = LIMITS.signInCodeDigits;
  const { failure, isRunning } = verification;
  const isCodeRefused = failure?.code.startsWith('code_') ?? false;
  // A refused code leaves the boxes empty for the next attempt.
  const code = isCodeRefused ? '' : typedCode;

  function editCode(text: string) {
    if (isRunning) return;
    setTypedCode(text);
    setIsIncomplete(false);
    verification.clearFailure();
  }

  async function submitCode(text: string) {
    if (isRunning) return;
    if (text.length < length) setIsIncomplete(true);
    else await verification.run({ phone: delivery.phone, code: text });
  }

  async function resendCode() {
    if (!(await request.sendCode(delivery.phone))) return;
    editCode('');
    showToast({ message: t('code.resent') });
  }

  function getCodeError(): string | undefined {
    if (isIncomplete) return t('code.incomplete', { digits: String(length) });
    return failure && isCodeRefused ? getFailureText(failure) : undefined;
  }

  return (
    <Screen
      title={title}
      padding="xl"
      gap="lg"
      onBack={onChangeNumber}
      footer={
        <StepButton
          label={t('code.verify')}
          isRunning={isRunning}
          failure={isCodeRefused ? null : failure}
          onPress={() => submitCode(code)}
        />
      }
    >
      <StepHeading
        icon="message-lock"
        title={t('code.heading')}
        message={t('code.sentTo', {
          digits: String(length),
          phone: formatInlinePhone(delivery.phone),
        })}
      />
      <CodeInput
        autoFocus
        hideLabel
        label={t('code.label')}
        hint={t('code.hint')}
        error={getCodeError()}
        length={length}
        value={code}
        onChangeText={editCode}
        onComplete={submitCode}
      />
      <StepFailure failure={request.failure} />
      <Stack gap="none">
        <Button
          compact
          variant="text"
          label={seconds > 0 ? t('code.resendIn', { seconds: String(seconds) }) : t('code.resend')}
          disabled={seconds > 0 || isRunning}
          loading={request.isRunning}
          onPress={resendCode}
        />
        <Button compact variant="text" label={t('code.changeNumber')} onPress={onChangeNumber} />
      </Stack>
    </Screen>
  );
}
