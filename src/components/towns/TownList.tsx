import { getCountryName } from '@ayari/domain/places/countries';
import { getTown, type Town } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import type { IconName } from '../common/Icon';
import { MenuGroup } from '../common/MenuGroup';
import { TownRow } from './TownRow';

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
        <TownRow
          // Rows hold no state, and a keystroke updates them faster than it remounts them.
          key={index}
          icon={icon}
          townId={town.id}
          name={town.name}
          location={describeLocation(town)}
          onSelect={onSelect}
        />
      ))}
    </MenuGroup>
  );
}
