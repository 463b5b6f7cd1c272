import type { Ride, Segment } from '@ayari/domain/rides/documents';
import { getTown } from '@ayari/domain/towns/towns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ChoicePills } from '../common/ChoicePills';
import { Text } from '../common/Text';
import { PriceBar } from './PriceBar';

interface SegmentPickerProps {
  ride: Ride;
  segment: Segment;
  onChange: (segment: Segment) => void;
}

/** A button and its sheet, for choosing where to get on and off. */
export function SegmentPicker({ ride, segment, onChange }: SegmentPickerProps) {
  const { t } = useTranslation(['rides', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const options = ride.stops.map((id, index) => ({ value: index, label: getTown(id).name }));

  function changeFromIndex(index: number) {
    onChange({ from_index: index, to_index: Math.max(segment.to_index, index + 1) });
  }

  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="map-marker-distance"
        label={t('detail.changeStops')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t('detail.stopsTitle')}
        onClose={closeSheet}
        footer={
          <PriceBar ride={ride} segment={segment} label={t('common:done')} onPress={closeSheet} />
        }
      >
        <ChoicePills
          label={t('detail.getOn')}
          options={options.slice(0, -1)}
          value={segment.from_index}
          onChange={changeFromIndex}
        />
        <ChoicePills
          label={t('detail.getOff')}
          options={options.slice(segment.from_index + 1)}
          value={segment.to_index}
          onChange={(index) => onChange({ ...segment, to_index: index })}
        />
        {ride.leg_prices === null && (
          <Text variant="caption" tone="secondary">
            {t('detail.wholeRidePrice')}
          </Text>
        )}
      </BottomSheet>
    </>
  );
}
