import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact } from '../../types/chat';
import { Icon } from '../common/Icon';
import { ContactList } from './ContactList';
import { ContactRow } from './ContactRow';
import { SelectedContacts } from './SelectedContacts';

interface MemberPickerProps {
  value: Contact[];
  onChange: (contacts: Contact[]) => void;
  error?: string;
  /** Shown as checked, and cannot be changed. */
  memberIds?: string[];
  header?: ReactNode;
}

export function MemberPicker({
  value,
  onChange,
  error,
  memberIds = [],
  header,
}: MemberPickerProps) {
  const { t } = useTranslation('chat');
  const removeContact = (id: string) => onChange(value.filter((contact) => contact.id !== id));

  function renderContact(contact: Contact, clearSearch: () => void) {
    const isMember = memberIds.includes(contact.id);
    const isSelected = value.some(({ id }) => id === contact.id);

    function toggleContact() {
      if (isSelected) return removeContact(contact.id);
      onChange([...value, contact]);
      clearSearch();
    }

    return (
      <ContactRow
        role="checkbox"
        aria-checked={isMember || isSelected}
        contact={contact}
        note={isMember ? t('people.alreadyMember') : undefined}
        disabled={isMember}
        onPress={toggleContact}
        right={
          <Icon
            name={isMember || isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
            tone={isSelected ? 'accent' : 'muted'}
            size={26}
          />
        }
      />
    );
  }

  return (
    <ContactList
      renderContact={renderContact}
      error={error}
      header={
        <>
          {header}
          {value.length > 0 && <SelectedContacts contacts={value} onRemove={removeContact} />}
        </>
      }
    />
  );
}
