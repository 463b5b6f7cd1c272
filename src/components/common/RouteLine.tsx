import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing, typography } from '../../constants/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface RouteStop {
  title: string;
  time?: string;
  note?: string;
  /** Outside the user's part of the route. */
  dimmed?: boolean;
}

interface RouteLineProps {
  stops: readonly RouteStop[];
  compact?: boolean;
}

/** The green dot and the red pin mark the first and last stops that are not dimmed. */
export function RouteLine({ stops, compact = false }: RouteLineProps) {
  const { fontScale } = useWindowDimensions();
  const markerHeight = typography.subtitle.lineHeight * fontScale;
  const activeFlags = stops.map((stop) => !stop.dimmed);
  const originIndex = activeFlags.indexOf(true);
  const destinationIndex = activeFlags.lastIndexOf(true);

  function renderMarker(index: number) {
    if (index === originIndex) return <View style={styles.origin} />;
    if (index === destinationIndex) return <Icon name="map-marker" tone="danger" />;
    return <View style={styles.waypoint} />;
  }

  return (
    <View role="list">
      {stops.map((stop, index) => {
        const isLast = index === stops.length - 1;
        const isEndpoint = index === originIndex || index === destinationIndex;
        const variant = isEndpoint ? 'subtitle' : 'body';
        const tone = stop.dimmed ? 'muted' : 'primary';
        return (
          <Row key={index} role="listitem" accessible align="stretch">
            <View style={styles.rail}>
              <View style={[styles.marker, { height: markerHeight }]}>{renderMarker(index)}</View>
              {!isLast && <View style={styles.line} />}
            </View>
            <Stack fill gap="none" style={!isLast && (compact ? styles.compactStop : styles.stop)}>
              <Row wrap gap="none" justify="space-between" style={styles.titleRow}>
                <Text variant={variant} tone={tone}>
                  {stop.title}
                </Text>
                {stop.time ? (
                  <Text variant={variant} tone={tone} style={styles.time}>
                    {stop.time}
                  </Text>
                ) : null}
              </Row>
              {stop.note ? (
                <Text variant="caption" tone={stop.dimmed ? 'muted' : 'secondary'}>
                  {stop.note}
                </Text>
              ) : null}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: 20, alignItems: 'center' },
  marker: { justifyContent: 'center' },
  origin: { width: 12, height: 12, borderRadius: radii.pill, backgroundColor: colors.success },
  waypoint: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.borderInput,
  },
  line: { flex: 1, width: 2, borderRadius: radii.pill, backgroundColor: colors.border },
  stop: { paddingBottom: spacing.lg },
  compactStop: { paddingBottom: spacing.sm },
  titleRow: { columnGap: spacing.md },
  time: { fontVariant: ['tabular-nums'] },
});
