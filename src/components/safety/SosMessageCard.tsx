import type { CountryCode } from '@ayari/domain/places/countries';
import { useTranslation } from 'react-i18next';
import { useSosMessage } from '../../hooks/safety/useSosMessage';
import { useTrustedContacts } from '../../hooks/safety/useTrustedContacts';
import { useShareText } from '../../hooks/useShareText';
import { useToast } from '../../hooks/useToast';
import { openSmsComposer } from '../../services/emergency';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

export function SosMessageCard({ country, tripText }: { country: CountryCode; tripText: string }) {
  const { t } = useTranslation('safety');
  const shareText = useShareText();
  const showToast = useToast();
  const contacts = useTrustedContacts().data ?? [];
  const message = useSosMessage(country, tripText);
  const names = contacts.map(({ name }) => name).join(', ');

  function composeSms() {
    const phones = contacts.map(({ phone }) => phone);
    openSmsComposer(phones, message).catch(() =>
      showToast({ tone: 'danger', message: t('sos.textFailed') }),
    );
  }

  return (
    <Card gap="sm">
      <Text variant="captionStrong" tone="secondary" numberOfLines={2}>
        {names ? t('sos.recipients', { names }) : t('sos.noRecipients')}
      </Text>
      <Button
        icon="message-alert-outline"
        label={t(names ? 'sos.textContacts' : 'sos.textAnyone')}
        onPress={composeSms}
      />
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
  );
}
