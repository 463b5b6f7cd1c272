import { LIMITS } from '@ayari/domain/limits';
import { rideContract } from '@ayari/domain/rides/contract';
import { DISPUTE_REASONS, type Booking } from '@ayari/domain/rides/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useFormatters } from '../../hooks/useFormatters';
import { useZodForm } from '../../hooks/useZodForm';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ChoicePills } from '../common/ChoicePills';
import { CommandButton } from '../common/CommandButton';
import { TextField } from '../common/TextField';
import { FormField } from '../forms/FormField';
import { TermsLine } from './TermsLine';

const disputeFormSchema = rideContract.openDispute.input.omit({ booking_id: true });

/** A button and its sheet. Closing the sheet keeps what was typed. */
export function DisputeButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation('booking', { keyPrefix: 'dispute' });
  const { formatAmount } = useFormatters();
  const command = useCommand('openDispute');
  const { control, handleSubmit } = useZodForm(disputeFormSchema, { details: '' });
  const [isOpen, setIsOpen] = useState(false);

  const submit = handleSubmit(async (values) => {
    const result = await command.run({ booking_id: booking.id, ...values });
    if (result.ok) setIsOpen(false);
  });

  return (
    <>
      <Button
        variant="secondary"
        icon="alert-circle-outline"
        label={t('action')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t('action')}
        onClose={() => setIsOpen(false)}
        footer={<CommandButton command={command} label={t('send')} onPress={() => submit()} />}
      >
        <FormField
          control={control}
          name="reason"
          render={({ error, ...field }) => (
            <ChoicePills
              {...field}
              label={t('reason')}
              options={DISPUTE_REASONS.map((value) => ({ value, label: t(value) }))}
              error={error && t('reasonRequired')}
            />
          )}
        />
        <FormField
          control={control}
          name="details"
          render={({ onChange, ...field }) => (
            <TextField
              {...field}
              multiline
              label={t('details')}
              characterLimit={LIMITS.reportLength}
              onChangeText={onChange}
            />
          )}
        />
        <TermsLine
          icon="scale-balance"
          text={t('terms', { amount: formatAmount(booking.amount, booking.currency) })}
        />
      </BottomSheet>
    </>
  );
}
