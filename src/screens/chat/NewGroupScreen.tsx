import { groupNameSchema } from '@ayari/domain/chat/contract';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { GroupNameField } from '../../components/chat/GroupNameField';
import { MemberPicker } from '../../components/chat/MemberPicker';
import { CommandButton } from '../../components/common/CommandButton';
import { Screen } from '../../components/common/Screen';
import { FormField } from '../../components/forms/FormField';
import { useCommand } from '../../hooks/useCommand';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useZodForm } from '../../hooks/useZodForm';
import { groupDraft } from '../../redux/slices/chatDrafts';
import type { Contact } from '../../types/chat';
import type { ScreenProps } from '../../types/navigation';

const formSchema = z.object({
  name: groupNameSchema,
  members: z.array(z.custom<Contact>()).min(1),
});

const EMPTY_VALUES = { name: '', members: [] };

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>) {
  const { t } = useTranslation('chat');
  const command = useCommand('createGroup');
  const [draft] = useStoredValue(groupDraft);
  const form = useZodForm(formSchema, draft ?? EMPTY_VALUES);
  useFormDraft(form, groupDraft);

  const createGroup = form.handleSubmit(async ({ name, members }) => {
    const result = await command.run({ name, user_ids: members.map(({ id }) => id) });
    if (!result.ok) return;
    form.reset(EMPTY_VALUES);
    navigation.replace('ChatRoom', { conversationId: result.output.conversation_id });
  });

  return (
    <Screen
      title={t('newGroup')}
      scroll={false}
      footer={<CommandButton command={command} label={t('group.create')} onPress={createGroup} />}
    >
      <FormField
        control={form.control}
        name="members"
        render={({ value, onChange, error }) => (
          <MemberPicker
            value={value}
            onChange={onChange}
            error={error && t('group.noMembers')}
            header={
              <FormField
                control={form.control}
                name="name"
                render={(field) => <GroupNameField {...field} />}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
