import { getCountryName, type CountryCode } from '@ayari/domain/places/countries';
import { getEmergencyNumber } from '@ayari/domain/safety/emergencyNumbers';
import { getMapUrl, getPositionAge } from '@ayari/domain/safety/position';
import { simplifyForSms } from '@ayari/domain/safety/smsText';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { watchForeground } from '../../services/appState';
import { refreshPosition } from '../../services/emergency';
import { getLastKnownPosition, type Position } from '../../services/location';
import { useCurrentUser } from '../useCurrentUser';
import { useLanguage } from '../useLanguage';
import { useNow } from '../useNow';

/** The cached position, replaced by a GPS fix if one arrives. */
function useLastKnownPosition(): Position | null {
  const [position, setPosition] = useState<Position | null>(null);
  useEffect(() => {
    async function loadPosition() {
      setPosition(await getLastKnownPosition());
      await refreshPosition();
      setPosition(await getLastKnownPosition());
    }
    void loadPosition();
    // The system can drop a location request while the dialler is in front.
    return watchForeground(() => void loadPosition());
  }, []);
  return position;
}

/** The message is complete from the first render, with or without a position. */
export function useSosMessage(countries: CountryCode[], tripText: string): string {
  const { t } = useTranslation('safety');
  const user = useCurrentUser();
  const nowMs = useNow();
  const position = useLastKnownPosition();
  const language = useLanguage();
  const numbers = countries.map(
    (country) => `${getEmergencyNumber(country)} (${getCountryName(country, language)})`,
  );

  function describePosition(): string {
    if (!position) return t('sos.message.noPosition');
    const { unit, count } = getPositionAge(nowMs - position.measuredAtMs);
    return t('sos.message.position', {
      age: t(`sos.age.${unit}`, { count }),
      url: getMapUrl(position),
    });
  }

  const lines = [
    t('sos.message.opening', { name: user.display_name }),
    describePosition(),
    tripText,
    t('sos.message.closing', { numbers: numbers.join(', ') }),
  ];
  return simplifyForSms(lines.join('\n'));
}
