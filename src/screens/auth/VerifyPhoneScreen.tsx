import type { CallInput } from '@ayari/domain/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { useCommand } from '../../hooks/useCommand';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../types/navigation';
import { formatInlinePhone } from '../../utils/formatInlinePhone';
import { PhoneCodeFlow } from './PhoneCodeFlow';

export function VerifyPhoneScreen({ navigation }: ScreenProps<'VerifyPhone'>) {
  const { t } = useTranslation(['auth', 'common']);
  const user = useCurrentUser();
  const command = useCommand('verifyPhone');
  const [linkedPhone, setLinkedPhone] = useState<string | null>(null);

  async function verifyPhone(input: CallInput<'verifyPhone'>) {
    const result = await command.run(input);
    if (result.ok) setLinkedPhone(input.phone);
  }

  if (linkedPhone) {
    return (
      <Screen
        title={t('verifyPhone.title')}
        footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          icon="check-decagram"
          tone="success"
          title={t('verifyPhone.done')}
          message={t('verifyPhone.doneMessage', { phone: formatInlinePhone(linkedPhone) })}
        />
      </Screen>
    );
  }

  const introduction = user.verified_phone
    ? {
        title: t('verifyPhone.changeTitle'),
        message: t('verifyPhone.changeMessage', { phone: formatInlinePhone(user.verified_phone) }),
        initialPhone: null,
      }
    : {
        title: t('verifyPhone.title'),
        message: t('verifyPhone.message'),
        initialPhone: user.phone,
      };
  return <PhoneCodeFlow {...introduction} verification={{ ...command, run: verifyPhone }} />;
}
