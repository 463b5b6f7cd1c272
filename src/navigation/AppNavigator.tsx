import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType } from 'react';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { navigationTheme } from '../constants/theme';
import { CurrentUserContext } from '../hooks/useCurrentUser';
import { useSession } from '../hooks/useSession';
import type { StackParams } from '../types/navigation';
import { ActiveSessionEffects } from './ActiveSessionEffects';
import { createLinking } from './linking';
import { listRouteNames, STACK_ROUTES } from './stackRoutes';

const Stack = createNativeStackNavigator<StackParams>();

const DOCUMENT_TITLE = { formatter: () => 'Ayari' };

export function AppNavigator() {
  const { stage, uid, user } = useSession();
  const linking = useMemo(() => createLinking(stage), [stage]);
  return (
    <CurrentUserContext value={user.data ?? null}>
      <NavigationContainer theme={navigationTheme} linking={linking} documentTitle={DOCUMENT_TITLE}>
        <Stack.Navigator
          // A link that was opened while signed out is followed after sign-in.
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
          screenOptions={{ headerShown: false }}
          screenLayout={({ children, navigation }) => (
            <ErrorBoundary onReset={() => navigation.canGoBack() && navigation.goBack()}>
              {children}
            </ErrorBoundary>
          )}
        >
          {listRouteNames(stage).map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              navigationKey={`${stage}:${uid}`}
              getComponent={STACK_ROUTES[name].getComponent as () => ComponentType}
            />
          ))}
        </Stack.Navigator>
        {stage === 'active' && <ActiveSessionEffects />}
      </NavigationContainer>
    </CurrentUserContext>
  );
}
