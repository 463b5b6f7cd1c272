import { createPhoneTextSchema } from '@ayari/domain/phones/parsePhone';
import { safetyContract } from '@ayari/domain/safety/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { BottomSheet } from '../common/BottomSheet';
import { CommandButton } from '../common/CommandButton';
import { TextField } from '../common/TextField';
import { PhoneField } from '../fields/PhoneField';
import { FormField } from '../forms/FormField';

/** Keeps its typed text when it is closed without saving. */
export function AddContactSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation(['safety', 'common']);
  const showToast = useToast();
  const command = useCommand('addTrustedContact');
  const [country, setCountry] = useState(useCurrentUser().country);
  const form = useZodForm(
    safetyContract.addTrustedContact.input.extend({ phone: createPhoneTextSchema(country) }),
    { name: '', phone: '' },
  );

  const submitContact = form.handleSubmit(async (contact) => {
    const result = await command.run(contact);
    if (!result.ok) return;
    form.reset();
    onClose();
    showToast({ message: t('contacts.added', { name: contact.name }) });
  });

  return (
    <BottomSheet
      visible={visible}
      title={t('contacts.add')}
      onClose={onClose}
      footer={<CommandButton command={command} label={t('common:save')} onPress={submitContact} />}
    >
      <FormField
        control={form.control}
        name="name"
        render={({ onChange, ...field }) => (
          <TextField
            label={t('contacts.name')}
            autoCapitalize="words"
            autoComplete="off"
            onChangeText={onChange}
            {...field}
          />
        )}
      />
      <FormField
        control={form.control}
        name="phone"
        render={(field) => (
          <PhoneField
            label={t('contacts.phone')}
            autoComplete="off"
            country={country}
            onCountryChange={setCountry}
            {...field}
          />
        )}
      />
    </BottomSheet>
  );
}
