import type { ChatEvent, ChatTrip, Message, NamedPerson } from '@ayari/domain/chat/documents';
import { getTown } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../useCurrentUser';

export function getTripTitle(trip: ChatTrip): string {
  if (trip.kind === 'rental') return trip.car_name;
  return `${getTown(trip.from_town_id).name} → ${getTown(trip.to_town_id).name}`;
}

/** Words for messages and events, from the reader's point of view. */
export function useMessageText() {
  const { t } = useTranslation(['chat', 'common', 'photos']);
  const uid = useCurrentUser().id;

  const formatName = (name: string) => name || t('deletedAccount');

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

  return { formatName, describeMessage };
}
