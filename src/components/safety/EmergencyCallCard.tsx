import type { CountryCode } from '@ayari/domain/places/countries';
import { GSM_EMERGENCY_NUMBER } from '@ayari/domain/safety/emergencyNumbers';
import { useTranslation } from 'react-i18next';
import { useDialler } from '../../hooks/safety/useDialler';
import { useEmergencyLine } from '../../hooks/safety/useEmergencyLine';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

export function EmergencyCallCard({ country }: { country: CountryCode }) {
  const { t } = useTranslation('safety');
  const dialNumber = useDialler();
  const line = useEmergencyLine(country);
  return (
    <Card gap="sm">
      <Text variant="captionStrong" tone="secondary">
        {t('sos.numberLabel', line)}
      </Text>
      <Button
        variant="destructive"
        icon="phone"
        label={t('sos.call', line)}
        onPress={() => dialNumber(line.number)}
      />
      {line.number !== GSM_EMERGENCY_NUMBER && (
        <Button
          compact
          variant="text"
          label={t('sos.callFallback', { number: GSM_EMERGENCY_NUMBER })}
          onPress={() => dialNumber(GSM_EMERGENCY_NUMBER)}
        />
      )}
    </Card>
  );
}
