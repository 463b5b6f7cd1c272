import { LIMITS } from '@ayari/domain/limits';
import type { TrustedContact } from '@ayari/domain/safety/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadableView } from '../../components/common/LoadableView';
import { Screen } from '../../components/common/Screen';
import { SkeletonRow } from '../../components/common/SkeletonRow';
import { Stack } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { AddContactSheet } from '../../components/safety/AddContactSheet';
import { LocationPermissionRow } from '../../components/safety/LocationPermissionRow';
import { TrustedContactRow } from '../../components/safety/TrustedContactRow';
import { useTrustedContacts } from '../../hooks/safety/useTrustedContacts';

function ContactList({ contacts }: { contacts: TrustedContact[] }) {
  const { t } = useTranslation('safety');
  const max = String(LIMITS.trustedContacts);
  if (contacts.length === 0) {
    return (
      <EmptyState
        icon="account-heart-outline"
        title={t('contacts.emptyTitle')}
        message={t('contacts.emptyMessage', { max })}
      />
    );
  }
  return (
    <Stack gap="lg">
      <Text tone="secondary">{t('contacts.intro')}</Text>
      <Stack gap="sm">
        <Text variant="overline" tone="muted">
          {t('contacts.count', { count: contacts.length, max })}
        </Text>
        {contacts.map((contact) => (
          <TrustedContactRow key={contact.phone} contact={contact} />
        ))}
      </Stack>
      <LocationPermissionRow />
      <Callout icon="lock-outline" tone="neutral" message={t('contacts.privacy')} />
    </Stack>
  );
}

export function TrustedContactsScreen() {
  const { t } = useTranslation('safety');
  const contacts = useTrustedContacts();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isFull = (contacts.data?.length ?? 0) >= LIMITS.trustedContacts;
  const footer = isFull ? (
    <Callout message={t('contacts.full')} />
  ) : (
    <Button icon="plus" label={t('contacts.add')} onPress={() => setIsSheetVisible(true)} />
  );
  return (
    <Screen title={t('contacts.title')} syncedAtMs={contacts.syncedAtMs} footer={footer}>
      <LoadableView loadable={contacts} skeleton={<SkeletonRow />}>
        {(data) => <ContactList contacts={data} />}
      </LoadableView>
      <AddContactSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}
