import type { CountryCode } from '@ayari/domain/places/countries';
import { useTranslation } from 'react-i18next';
import { useSmsComposer } from '../../hooks/safety/useSmsComposer';
import { useSosMessage } from '../../hooks/safety/useSosMessage';
import { useTrustedContacts } from '../../hooks/safety/useTrustedContacts';
import { useShareText } from '../../hooks/useShareText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { EmergencyCallCard } from './EmergencyCallCard';

interface SosSheetProps {
  countries: CountryCode[];
  tripText: string;
  onClose: () => void;
}

export function SosSheet({ countries, tripText, onClose }: SosSheetProps) {
  const { t } = useTranslation('safety');
  const shareText = useShareText();
  const composeSms = useSmsComposer();
  const contacts = useTrustedContacts().data ?? [];
  const message = useSosMessage(countries, tripText);
  const names = contacts.map(({ name }) => name).join(', ');
  const phones = contacts.map(({ phone }) => phone);

  const smsButton = (
    <Button
      icon="message-alert-outline"
      label={t(names ? 'sos.textContacts' : 'sos.textAnyone')}
      onPress={() => composeSms(phones, message)}
    />
  );

  return (
    <BottomSheet visible title={t('sos.title')} onClose={onClose} footer={smsButton}>
      <Callout tone="warning" message={t('sos.notSent')} />
      {countries.map((country) => (
        <EmergencyCallCard key={country} country={country} />
      ))}
      <Card gap="sm">
        <Text variant="captionStrong">
          {names ? t('sos.recipients', { names }) : t('sos.noRecipients')}
        </Text>
        <Text selectable variant="caption" tone="secondary">
          {message}
        </Text>
        <Button
          compact
          variant="text"
          icon="share-variant-outline"
          label={t('sos.shareMessage')}
          onPress={() => shareText(message)}
        />
      </Card>
    </BottomSheet>
  );
}
