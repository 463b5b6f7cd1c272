import type { StopDraft } from '@ayari/domain/rides/contract';
import { getStop } from '@ayari/domain/rides/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStop } from '../../../utils/offerValues';
import { useOfferFields } from '../../../hooks/driving/useOfferFields';
import { Card } from '../../common/Card';
import { Divider } from '../../common/Divider';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Row';
import { Stack } from '../../common/Stack';
import { RouteTownRow } from '../../riding/RouteTownRow';
import { OfferField } from './OfferField';
import { StopChooser } from './StopChooser';
import { StopConnector, StopRow } from './StopRow';

export function RouteEditor() {
  const { t } = useTranslation('rides');
  const { values, townIds, setRoute } = useOfferFields();
  const { stops } = values;
  const lastIndex = stops.length - 1;

  /** For a change of order or of either end, after which the stops' times no longer apply. */
  function replaceRoute(nextStops: StopDraft[]) {
    setRoute(nextStops.map((stop) => ({ ...stop, offset_minutes: null })));
  }

  function setTown(index: number, townId: string) {
    if (townId === getStop(stops, index).town_id) return;
    replaceRoute(stops.map((stop, stopIndex) => (stopIndex === index ? createStop(townId) : stop)));
  }

  function moveStopUp(index: number) {
    const swappedPair = stops.slice(index - 1, index + 1).reverse();
    replaceRoute([...stops.slice(0, index - 1), ...swappedPair, ...stops.slice(index + 1)]);
  }

  function renderEnd(index: number, label: string, marker: ReactNode) {
    return (
      <OfferField
        name={`stops.${index}.town_id`}
        render={({ error }) => (
          <RouteTownRow
            label={label}
            marker={marker}
            value={getStop(stops, index).town_id}
            error={error}
            onChange={(townId) => setTown(index, townId)}
          />
        )}
      />
    );
  }

  return (
    <Card>
      <View>
        <Row>
          <Stack fill>
            {renderEnd(0, t('find.from'), <Icon name="circle" tone="success" size={14} />)}
          </Stack>
          <IconButton
            icon="swap-vertical"
            label={t('find.swap')}
            onPress={() => replaceRoute([...stops].reverse())}
          />
        </Row>
        {stops.slice(1, -1).map((stop, offset) => (
          <View key={stop.town_id}>
            <StopConnector />
            <StopRow
              townId={stop.town_id}
              index={offset + 1}
              onMoveUp={() => moveStopUp(offset + 1)}
              onRemove={() => setRoute(stops.filter((other) => other !== stop))}
            />
          </View>
        ))}
        <StopConnector />
        <View key={lastIndex}>
          {renderEnd(lastIndex, t('find.to'), <Icon name="map-marker" tone="danger" />)}
        </View>
      </View>
      {townIds && (
        <>
          <Divider />
          <StopChooser townIds={townIds} />
        </>
      )}
    </Card>
  );
}
