import type { Ride } from '@ayari/domain/rides/documents';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { MessageButton } from '../chat/MessageButton';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { Divider } from '../common/Divider';
import { PersonRow } from '../common/PersonRow';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

interface DriverCardProps extends Pick<Ride, 'driver' | 'car'> {
  plate?: string;
  notes?: string;
}

export function DriverCard({ driver, car, plate, notes }: DriverCardProps) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const isCurrentUser = useCurrentUser().id === driver.id;
  const isDeleted = driver.display_name === '';
  const openProfile = () => navigation.navigate('PublicProfile', { userId: driver.id });
  return (
    <Card>
      <PersonRow person={driver} onPress={isDeleted ? undefined : openProfile} />
      <Divider />
      <Stack gap="sm">
        <DetailRow label={t('detail.car')} value={car.description} />
        {car.colour ? <DetailRow label={t('detail.colour')} value={car.colour} /> : null}
        {plate ? <DetailRow label={t('detail.plate')} value={plate} tone="accent" /> : null}
      </Stack>
      {notes ? (
        <>
          <Divider />
          <Stack gap="xs">
            <Text variant="overline" tone="muted">
              {t('detail.notes')}
            </Text>
            <Text>{notes}</Text>
          </Stack>
        </>
      ) : null}
      {!isDeleted && !isCurrentUser && (
        <MessageButton userId={driver.id} label={t('detail.messageDriver')} />
      )}
    </Card>
  );
}
