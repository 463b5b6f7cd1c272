import type { ChatEvent, Message, NamedPerson } from '@ayari/domain/chat/documents';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../useCurrentUser';
import { useNameFormatter } from './useNameFormatter';

/** Words for messages and events, from the reader's point of view. */
export function useMessageText(): (message: Message) => string {
  const { t } = useTranslation(['chat', 'common', 'photos']);
  const uid = useCurrentUser().id;
  const formatName = useNameFormatter();

  function describeEvent(event: ChatEvent, sender: NamedPerson): string {
    const voice = sender.id === uid ? 'own' : 'other';
    const name = formatName(sender.name);
    switch (event.kind) {
      case 'booking':
        return t(`events.${voice}.booking`, {
          name,
          seats: t('common:seats', { count: event.seats }),
        });
      case 'group_renamed':
        return t(`events.${voice}.group_renamed`, { name, groupName: event.name });
      case 'admin_changed':
        return t(`events.${event.person.id === uid ? 'own' : 'other'}.admin_changed`, {
          name: formatName(event.person.name),
        });
      case 'member_removed':
        return t(`events.${voice}.member_removed`, { name, people: formatName(event.person.name) });
      case 'members_added': {
        const firstName = formatName(event.person.name);
        const count = event.other_count;
        const people = count === 0 ? firstName : t('events.andOthers', { name: firstName, count });
        return t(`events.${voice}.members_added`, { name, people });
      }
      default:
        return t(`events.${voice}.${event.kind}`, { name });
    }
  }

  function describeMessage({ event, text, sender_id, sender_name }: Message): string {
    if (event) return describeEvent(event, { id: sender_id, name: sender_name });
    return text || t('photos:photo');
  }

  return describeMessage;
}
