import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { DrivingParams } from '../../types/routes/driving';
import type { IconName } from '../common/Icon';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRow } from '../common/MenuRow';

export function RideMenu({ rideId, canEdit }: { rideId: string; canEdit: boolean }) {
  const { t } = useTranslation('offer');
  const navigation = useAppNavigation();

  function renderRow(mode: NonNullable<DrivingParams['OfferRide']>['mode'], icon: IconName) {
    return (
      <MenuRow
        icon={icon}
        label={t(`titles.${mode}`)}
        onPress={() => navigation.navigate('OfferRide', { rideId, mode })}
      />
    );
  }

  return (
    <MenuGroup>
      {canEdit && renderRow('edit', 'pencil-outline')}
      {renderRow('return', 'swap-horizontal')}
      {renderRow('again', 'repeat')}
    </MenuGroup>
  );
}
