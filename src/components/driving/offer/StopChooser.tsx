import { LIMITS } from '@ayari/domain/limits';
import { findInsertionIndex, getStop } from '@ayari/domain/rides/route';
import { suggestStops } from '@ayari/domain/towns/suggestStops';
import { getCityId, getTown } from '@ayari/domain/towns/towns';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStop } from '../../../utils/offerValues';
import { useOfferFields } from '../../../hooks/driving/useOfferFields';
import { useToast } from '../../../hooks/useToast';
import { FieldFrame } from '../../common/FieldFrame';
import { Pill } from '../../common/Pill';
import { Row } from '../../common/Row';
import { TownPicker } from '../../towns/TownPicker';

/** Adds intermediate stops to the route `townIds`: a suggested town, or any other by name. */
export function StopChooser({ townIds }: { townIds: string[] }) {
  const { t } = useTranslation('offer');
  const showToast = useToast();
  const { values, setRoute } = useOfferFields();
  const { stops } = values;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const fromId = getStop(townIds, 0);
  const toId = getStop(townIds, -1);
  const suggestedTowns = useMemo(() => suggestStops(fromId, toId), [fromId, toId]);
  const isFull = stops.length - 2 >= LIMITS.intermediateStops;
  const hasSuggestions = suggestedTowns.length > 0;
  const findStopIndex = (townId: string) => townIds.map(getCityId).indexOf(getCityId(townId));

  function addStop(townId: string) {
    if (findStopIndex(townId) >= 0) {
      const town = getTown(getCityId(townId)).name;
      return showToast({ message: t('route.duplicate', { town }), tone: 'info' });
    }
    const index = findInsertionIndex(
      townIds,
      townId,
      suggestedTowns.map((town) => town.id),
    );
    setRoute([...stops.slice(0, index), createStop(townId), ...stops.slice(index)]);
  }

  function toggleStop(townId: string) {
    const stopIndex = findStopIndex(townId);
    if (stopIndex < 0) addStop(townId);
    else setRoute(stops.filter((_, index) => index !== stopIndex));
  }

  return (
    <FieldFrame
      label={t(hasSuggestions ? 'route.suggestions' : 'route.stops')}
      hint={isFull ? t('route.full', { max: String(LIMITS.intermediateStops) }) : t('route.hint')}
    >
      <Row wrap gap="sm">
        {suggestedTowns.map(({ id, name }) => {
          const isSelected = findStopIndex(id) >= 0;
          return (
            <Pill
              key={id}
              label={name}
              selected={isSelected}
              disabled={isFull && !isSelected}
              onPress={() => toggleStop(id)}
            />
          );
        })}
        <Pill
          icon="plus"
          label={t('route.add')}
          disabled={isFull}
          onPress={() => setIsPickerVisible(true)}
        />
      </Row>
      <TownPicker
        visible={isPickerVisible}
        title={t('route.add')}
        onSelect={addStop}
        onClose={() => setIsPickerVisible(false)}
      />
    </FieldFrame>
  );
}
