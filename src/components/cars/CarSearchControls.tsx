import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CarSearchState } from '../../hooks/cars/useCarSearch';
import { useDateRangeText } from '../../hooks/cars/useDateRangeText';
import type { CarSearch } from '../../types/cars';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { TownField } from '../towns/TownField';
import { CarFilterSheet } from './CarFilterSheet';
import { DateRangeSheet } from './DateRangeSheet';

export function CarSearchControls({ search }: { search: CarSearchState }) {
  const { t } = useTranslation('cars');
  const getDateRangeText = useDateRangeText();
  const [openSheet, setOpenSheet] = useState<'dates' | 'filters' | null>(null);
  const { range, filterCount } = search;
  const closeSheet = () => setOpenSheet(null);

  function applyChanges(changes: Partial<CarSearch>) {
    search.updateSearch(changes);
    closeSheet();
  }

  return (
    <Stack>
      <TownField label={t('fields.town')} value={search.townId} onChange={search.setTown} />
      <Row wrap gap="sm">
        <Pill
          role="button"
          icon="calendar-range"
          label={range ? getDateRangeText(range) : t('search.anyDates')}
          selected={range !== null}
          onPress={() => setOpenSheet('dates')}
        />
        <Pill
          role="button"
          icon="tune-variant"
          label={filterCount > 0 ? `${t('search.filters')} (${filterCount})` : t('search.filters')}
          selected={filterCount > 0}
          onPress={() => setOpenSheet('filters')}
        />
      </Row>
      <DateRangeSheet
        visible={openSheet === 'dates'}
        today={search.today}
        range={range}
        onApply={(nextRange) => applyChanges({ range: nextRange })}
        onClose={closeSheet}
      />
      <CarFilterSheet
        visible={openSheet === 'filters'}
        filters={search.filters}
        currency={search.currency}
        onApply={(filters) => applyChanges({ filters })}
        onClose={closeSheet}
      />
    </Stack>
  );
}
