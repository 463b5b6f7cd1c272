import { getTown } from '@ayari/domain/towns/towns';
import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { RouteDrawing } from './RouteDrawing';
import type { Route } from './routeStyle';

interface RouteViewProps {
  townIds: readonly string[];
  /** The ends of the highlighted segment, as indexes of `townIds`. Default to the whole route. */
  fromIndex?: number;
  toIndex?: number;
}

const HEIGHT = 190;

// Evaluated on first render, because react-native-maps throws on import in a browser.
function LazyRouteMap({ route }: { route: Route }) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro's inline require.
  const { RouteMap } = require('./RouteMap') as typeof import('./RouteMap');
  return <RouteMap route={route} />;
}

function hasNativeMap(): boolean {
  // Google Maps crashes an Android build that has no API key.
  if (Platform.OS === 'android') return Constants.expoConfig?.extra?.hasAndroidMapKey === true;
  return Platform.OS === 'ios';
}

export function RouteView({
  townIds,
  fromIndex = 0,
  toIndex = townIds.length - 1,
}: RouteViewProps) {
  const { t } = useTranslation('towns');
  const isOffline = useIsOffline();
  const [width, setWidth] = useState(0);
  const route = { towns: townIds.map(getTown), fromIndex, toIndex };
  return (
    <View
      accessible
      role="img"
      aria-label={t('routeMap', { towns: route.towns.map((town) => town.name).join(', ') })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      {hasNativeMap() && !isOffline ? (
        <LazyRouteMap route={route} />
      ) : (
        width > 0 && <RouteDrawing route={route} size={{ width, height: HEIGHT }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: tones.info.tint,
  },
});
