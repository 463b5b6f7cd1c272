import type { CountryCode } from '@ayari/domain/places/countries';
import { getEmergencyNumber } from '@ayari/domain/safety/emergencyNumbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialler } from '../../hooks/safety/useDialler';
import { usePositionRefresh } from '../../hooks/safety/usePositionRefresh';
import { useTrustedContacts } from '../../hooks/safety/useTrustedContacts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useShareText } from '../../hooks/useShareText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { MenuRow } from '../common/MenuRow';
import { Section } from '../common/Section';
import { LocationPermissionRow } from './LocationPermissionRow';
import { SosButton } from './SosButton';
import { SosSheet } from './SosSheet';

interface SafetyPanelProps {
  /** Where the trip starts. */
  country: CountryCode;
  /** The country of each stop, so that a cross-border trip offers every emergency number. */
  routeCountries?: CountryCode[];
  /** Goes to other people, so it must not contain the boarding code. */
  tripText: string;
  /** Only a small SOS button, for a screen's header. */
  compact?: boolean;
}

/** Share my trip and SOS. Neither needs a connection. */
export function SafetyPanel({ country, routeCountries = [], tripText, compact }: SafetyPanelProps) {
  const { t } = useTranslation('safety');
  const navigation = useAppNavigation();
  const shareText = useShareText();
  const dialNumber = useDialler();
  const contacts = useTrustedContacts();
  const [isSosVisible, setIsSosVisible] = useState(false);
  const countries = [...new Set([country, ...routeCountries])];

  usePositionRefresh();

  function triggerSos() {
    setIsSosVisible(true);
    // Only the user knows which side of a border she is on.
    if (countries.length === 1) dialNumber(getEmergencyNumber(country));
  }

  const sosControl = (
    <>
      <SosButton compact={compact} onTrigger={triggerSos} />
      {isSosVisible && (
        <SosSheet
          countries={countries}
          tripText={tripText}
          onClose={() => setIsSosVisible(false)}
        />
      )}
    </>
  );
  if (compact) return sosControl;

  return (
    <Section
      title={t('panel.title')}
      action={{ label: t('panel.tips'), onPress: () => navigation.navigate('SafetyTips') }}
    >
      <Card gap="sm">
        {sosControl}
        <Button
          variant="secondary"
          icon="share-variant-outline"
          label={t('panel.share')}
          onPress={() => shareText(tripText)}
        />
        {contacts.data?.length === 0 && (
          <MenuRow
            icon="account-heart-outline"
            label={t('panel.addContacts')}
            description={t('panel.addContactsHint')}
            onPress={() => navigation.navigate('TrustedContacts')}
          />
        )}
        <LocationPermissionRow />
      </Card>
    </Section>
  );
}
