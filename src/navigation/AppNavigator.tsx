import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { navigationTheme } from '../constants/theme';
import { CurrentUserContext } from '../hooks/useCurrentUser';
import { useSession, type SessionStage } from '../hooks/useSession';
import type { StackParams } from '../types/navigation';
import { ActiveSessionEffects } from './ActiveSessionEffects';
import { linking } from './linking';
import { STACK_ROUTES } from './stackRoutes';

const Stack = createNativeStackNavigator<StackParams>();

const DOCUMENT_TITLE = { formatter: () => 'Ayari' };

function listRouteNames(stage: SessionStage): (keyof StackParams)[] {
  const names = Object.keys(STACK_ROUTES) as (keyof StackParams)[];
  return names.filter((name) => (STACK_ROUTES[name].stages ?? ['active']).includes(stage));
}

export function AppNavigator({ onReady }: { onReady: () => void }) {
  const { stage, uid, user } = useSession();
  return (
    <CurrentUserContext value={user.data ?? null}>
      <NavigationContainer
        theme={navigationTheme}
        linking={linking}
        documentTitle={DOCUMENT_TITLE}
        onReady={onReady}
      >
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
