import { LIMITS } from '@ayari/domain/limits';
import { USER_REPORT_CATEGORIES } from '@ayari/domain/moderation/documents';
import { safetyContract } from '@ayari/domain/safety/contract';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useEmergencyLine } from '../../hooks/safety/useEmergencyLine';
import { useBlockedIds } from '../../hooks/useBlockedIds';
import { useCommand } from '../../hooks/useCommand';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useZodForm } from '../../hooks/useZodForm';
import type { SafetyParams } from '../../types/routes/safety';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { CheckboxRow } from '../common/CheckboxRow';
import { ChoicePills } from '../common/ChoicePills';
import { CommandButton } from '../common/CommandButton';
import { PersonRow } from '../common/PersonRow';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { FormField } from '../forms/FormField';

type ReportSubject = SafetyParams['Report'];

function getSubjectKind({ conversationId, messageId }: ReportSubject) {
  if (messageId) return 'message';
  return conversationId ? 'chat' : 'person';
}

export function ReportForm({ subject, onSent }: { subject: ReportSubject; onSent: () => void }) {
  const { t } = useTranslation('safety');
  const command = useCommand('reportUser');
  const profile = useProfile(subject.userId).data;
  const isBlocked = useBlockedIds().includes(subject.userId);
  const emergencyLine = useEmergencyLine(useCurrentUser().country);
  const kind = getSubjectKind(subject);
  const { control, formState, handleSubmit } = useZodForm(safetyContract.reportUser.input, {
    user_id: subject.userId,
    conversation_id: subject.conversationId ?? null,
    message_id: subject.messageId ?? null,
    details: '',
    also_block: false,
  });
  useDiscardGuard(formState.dirtyFields.details === true);

  const submitReport = handleSubmit(async (input) => {
    const result = await command.run(input);
    if (result.ok) onSent();
  });

  const categoryOptions = USER_REPORT_CATEGORIES.map((value) => ({
    value,
    label: t(`report.categories.${value}`),
  }));

  return (
    <Screen
      title={t(`report.title.${kind}`)}
      footer={<CommandButton command={command} label={t('report.send')} onPress={submitReport} />}
    >
      <Card variant="quiet" gap="sm" padding="md">
        {profile && <PersonRow compact person={profile} />}
        <Text variant="caption" tone="secondary">
          {t(`report.evidence.${kind}`)}
        </Text>
      </Card>
      <FormField
        control={control}
        name="category"
        render={(field) => (
          <ChoicePills label={t('report.category')} options={categoryOptions} {...field} />
        )}
      />
      <FormField
        control={control}
        name="details"
        render={({ onChange, ...field }) => (
          <TextField
            multiline
            label={t('report.details')}
            hint={t('report.detailsHint')}
            characterLimit={LIMITS.reportLength}
            onChangeText={onChange}
            {...field}
          />
        )}
      />
      {profile && !isBlocked && (
        <FormField
          control={control}
          name="also_block"
          render={({ value, onChange }) => (
            <CheckboxRow
              label={t('report.alsoBlock', { name: profile.display_name })}
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
      <Callout icon="phone-alert-outline" message={t('report.urgent', emergencyLine)} />
    </Screen>
  );
}
