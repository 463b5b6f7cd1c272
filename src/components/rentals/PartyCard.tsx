import type { PersonSummary } from '@ayari/domain/accounts/documents';
import type { RentalRole } from '@ayari/domain/rentals/documents';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { MessageButton } from '../chat/MessageButton';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { PersonRow } from '../common/PersonRow';
import { Stack } from '../common/Stack';

/** The other party, with the history that helps to decide whether to trust them. */
export function PartyCard({ person, party }: { person: PersonSummary; party: RentalRole }) {
  const { t } = useTranslation(['rentals', 'common']);
  const navigation = useAppNavigation();
  const { data: profile } = useProfile(person.id);
  // A deleted account has no profile to open and nobody to message.
  if (profile === null) return null;
  return (
    <Card>
      <PersonRow
        person={profile ?? person}
        subtitle={t(`roles.${party}`)}
        onPress={() => navigation.navigate('PublicProfile', { userId: person.id })}
      />
      {profile && (
        <Stack gap="xs">
          <DetailRow label={t('tripsCompleted')} value={String(profile.trips_completed)} />
          <DetailRow label={t('tripsCancelled')} value={String(profile.trips_cancelled)} />
        </Stack>
      )}
      <MessageButton compact userId={person.id} label={t('common:message')} />
    </Card>
  );
}
