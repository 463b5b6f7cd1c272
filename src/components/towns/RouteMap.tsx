import type { Point } from '@ayari/domain/towns/geography';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { colors } from '../../constants/theme';
import { getRegion } from './routeProjection';
import { getStopColor, type Route } from './routeStyle';

/** Leaves room for the pins at the route's ends. */
const REGION_SCALE = 1.7;

function toCoordinate({ lat, lng }: Point) {
  return { latitude: lat, longitude: lng };
}

/** Import this lazily: react-native-maps throws on import in a browser. */
export function RouteMap({ route }: { route: Route }) {
  const { towns, fromIndex, toIndex } = route;
  const coordinates = towns.map(toCoordinate);
  const region = getRegion(towns);
  return (
    <MapView
      region={{
        ...region,
        latitudeDelta: region.latitudeDelta * REGION_SCALE,
        longitudeDelta: region.longitudeDelta * REGION_SCALE,
      }}
      // Gestures are off so that a drag scrolls the screen.
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      userInterfaceStyle="dark"
      style={StyleSheet.absoluteFill}
    >
      <Polyline coordinates={coordinates} strokeColor={colors.textMuted} strokeWidth={2} />
      <Polyline
        coordinates={coordinates.slice(fromIndex, toIndex + 1)}
        strokeColor={colors.accent}
        strokeWidth={4}
      />
      {towns.map((town, index) => (
        <Marker
          key={index}
          coordinate={toCoordinate(town)}
          pinColor={getStopColor(route, index)}
          title={town.name}
        />
      ))}
    </MapView>
  );
}
