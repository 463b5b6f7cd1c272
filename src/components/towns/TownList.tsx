import { getCountryName } from '@ayari/domain/places/countries';
import { getTown, type Town } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import type { IconName } from '../common/Icon';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRow } from '../common/MenuRow';

interface TownListProps {
  title?: string;
  icon: IconName;
  towns: readonly Town[];
  onSelect: (townId: string) => void;
}

export function TownList({ title, icon, towns, onSelect }: TownListProps) {
  const { t } = useTranslation('towns');
  const language = useLanguage();

  function describeLocation(town: Town): string {
    const isSuburb = town.city_id !== town.id;
    const area = isSuburb ? t('suburbOf', { city: getTown(town.city_id).name }) : town.region;
    return [area, getCountryName(town.country, language)].filter(Boolean).join(', ');
  }

  if (towns.length === 0) return null;
  return (
    <MenuGroup title={title}>
      {towns.map((town, index) => (
        <MenuRow
          // Rows hold no state, and a keystroke updates them faster than it remounts them.
          key={index}
          icon={icon}
          label={town.name}
          description={describeLocation(town)}
          right={false}
          onPress={() => onSelect(town.id)}
        />
      ))}
    </MenuGroup>
  );
}
