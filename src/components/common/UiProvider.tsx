import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { colors, paperTheme } from '../../constants/theme';
import { CenteredColumn } from './CenteredColumn';
import { OverlayProvider } from './OverlayProvider';

export function UiProvider({ children }: { children: ReactNode }) {
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({ ...paperTheme, animation: { scale: isMotionReduced ? 0 : 1 } }),
    [isMotionReduced],
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider theme={theme}>
          <CenteredColumn>
            <OverlayProvider>{children}</OverlayProvider>
          </CenteredColumn>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
