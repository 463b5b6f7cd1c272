import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useLocationPermission } from '../../hooks/safety/useLocationPermission';
import { MenuRow } from '../common/MenuRow';

/** Asks for the permission ahead of an emergency. Renders nothing once it is granted. */
export function LocationPermissionRow() {
  const { t } = useTranslation('safety');
  const { isMissing, isDenied, requestPermission } = useLocationPermission();
  if (!isMissing) return null;
  if (isDenied) {
    return (
      <MenuRow
        icon="map-marker-off-outline"
        tone="warning"
        label={t('location.denied')}
        description={t('location.deniedHint')}
        onPress={Platform.OS === 'web' ? undefined : () => Linking.openSettings()}
      />
    );
  }
  return (
    <MenuRow
      icon="map-marker-outline"
      label={t('location.allow')}
      description={t('location.reason')}
      onPress={requestPermission}
    />
  );
}
