import { createPhoneTextSchema } from '@ayari/domain/phones/parsePhone';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';
import { StepButton } from '../../components/auth/StepButton';
import { StepHeading } from '../../components/auth/StepHeading';
import { Screen } from '../../components/common/Screen';
import { PhoneField } from '../../components/fields/PhoneField';
import { FormField } from '../../components/forms/FormField';
import { useCodeRequest } from '../../hooks/accounts/useCodeRequest';
import { usePhoneEntry } from '../../hooks/accounts/usePhoneEntry';
import type { CodeVerification } from '../../hooks/accounts/usePhoneSignIn';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useZodForm } from '../../hooks/useZodForm';
import { CodeStep } from './CodeStep';

interface PhoneCodeFlowProps {
  title: string;
  message: string;
  initialPhone: string | null;
  verification: CodeVerification;
}

/** Asks for a number and then its code. One route holds both, which keeps the number out of URLs. */
export function PhoneCodeFlow({ title, message, initialPhone, verification }: PhoneCodeFlowProps) {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const request = useCodeRequest();
  const [isCodeStep, setIsCodeStep] = useState(false);
  const { country, setCountry, initialText } = usePhoneEntry(initialPhone);
  const form = useZodForm(z.object({ phone: createPhoneTextSchema(country) }), {
    phone: initialText,
  });
  const submitPhone = form.handleSubmit(async ({ phone }) => {
    // The code step's KeyboardAvoidingView ignores a keyboard that opened before it mounted.
    Keyboard.dismiss();
    if (await request.sendCode(phone)) setIsCodeStep(true);
  });

  function showNumberStep() {
    request.clearFailure();
    verification.clearFailure();
    setIsCodeStep(false);
  }

  usePreventRemove(isCodeStep, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') showNumberStep();
    else navigation.dispatch(action);
  });

  if (isCodeStep && request.delivery) {
    return (
      <CodeStep
        title={title}
        delivery={request.delivery}
        request={request}
        verification={verification}
        onChangeNumber={showNumberStep}
      />
    );
  }

  return (
    <Screen
      title={title}
      padding="xl"
      gap="lg"
      footer={
        <StepButton
          label={t('phone.send')}
          isRunning={request.isRunning}
          failure={request.failure}
          onPress={submitPhone}
        />
      }
    >
      <StepHeading icon="cellphone" title={t('phone.heading')} message={message} />
      <FormField
        control={form.control}
        name="phone"
        render={(field) => (
          <PhoneField
            {...field}
            autoFocus
            label={t('phone.label')}
            hint={t('phone.hint')}
            country={country}
            onCountryChange={setCountry}
            onSubmitEditing={() => submitPhone()}
          />
        )}
      />
    </Screen>
  );
}
