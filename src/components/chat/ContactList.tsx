import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContacts } from '../../hooks/chat/useContacts';
import type { Contact } from '../../types/chat';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { SearchField } from '../common/SearchField';
import { SkeletonRow } from '../common/SkeletonRow';

interface ContactListProps {
  renderContact: (contact: Contact, clearSearch: () => void) => ReactNode;
  /** Shown above the search field. */
  header?: ReactNode;
  /** Shown below the search field while it is empty. */
  shortcut?: ReactNode;
  error?: string;
  autoFocus?: boolean;
}

/** A search field over recent peers and everyone's names. It needs `<Screen scroll={false}>`. */
export function ContactList({
  renderContact,
  header,
  shortcut,
  error,
  autoFocus,
}: ContactListProps) {
  const { t } = useTranslation('chat');
  const [text, setText] = useState('');
  const { contacts, isSearch } = useContacts(text);

  return (
    <PagedList
      list={contacts}
      getKey={(contact) => contact.id}
      renderItem={(contact) => renderContact(contact, () => setText(''))}
      getSectionTitle={isSearch ? undefined : () => t('people.recent')}
      skeleton={<SkeletonRow />}
      header={
        <>
          {header}
          <SearchField
            label={t('people.search')}
            value={text}
            onChangeText={setText}
            error={error}
            autoFocus={autoFocus}
            autoCapitalize="words"
          />
          {!isSearch && shortcut}
        </>
      }
      empty={
        <EmptyState
          icon="account-search-outline"
          title={t(isSearch ? 'people.emptyTitle' : 'people.hintTitle')}
          message={t(isSearch ? 'people.emptyMessage' : 'people.hintMessage')}
        />
      }
    />
  );
}
