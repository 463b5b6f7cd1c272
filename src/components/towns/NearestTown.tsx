import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';
import type { NearestTownState } from '../../hooks/useNearestTown';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRow } from '../common/MenuRow';
import { TownList } from './TownList';

interface NearestTownProps {
  nearest: NearestTownState;
  onRequest: () => void;
  onSelect: (townId: string) => void;
}

export function NearestTown({ nearest, onRequest, onSelect }: NearestTownProps) {
  const { t } = useTranslation('towns');
  const title = t('nearest.title');
  if (nearest.status === 'found') {
    return (
      <TownList title={title} icon="crosshairs-gps" towns={[nearest.town]} onSelect={onSelect} />
    );
  }
  return (
    <MenuGroup title={title}>
      <MenuRow
        icon="crosshairs-gps"
        label={t('nearest.action')}
        description={t(`nearest.${nearest.status}`)}
        right={
          nearest.status === 'locating' && <ActivityIndicator aria-hidden color={colors.accent} />
        }
        onPress={nearest.status === 'locating' ? undefined : onRequest}
      />
    </MenuGroup>
  );
}
