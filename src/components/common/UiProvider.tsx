import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { colors, paperTheme } from '../../constants/theme';
import { CenteredColumn } from './CenteredColumn';
import type { IconName } from './Icon';
import { OverlayProvider } from './OverlayProvider';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <MaterialCommunityIcons aria-hidden name={name as IconName} size={size} color={color} />
  ),
};

export function UiProvider({ children }: { children: ReactNode }) {
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({ ...paperTheme, animation: { scale: isMotionReduced ? 0 : 1 } }),
    [isMotionReduced],
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          <CenteredColumn>
            <OverlayProvider>{children}</OverlayProvider>
          </CenteredColumn>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
