import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { SessionStage } from '../hooks/useSession';
import type { StackParams } from '../types/navigation';
import { listRouteNames, STACK_ROUTES } from './stackRoutes';

export function createLinking(stage: SessionStage): LinkingOptions<StackParams> {
  const routeNames = listRouteNames(stage);
  const screens = Object.fromEntries(
    Object.entries(STACK_ROUTES).map(([name, route]) => [name, route.link]),
  );
  return {
    prefixes: [createURL('/')],
    config: { screens },
    // Puts the first screen of its stage under a linked screen, so that Back has somewhere to go.
    getStateFromPath(path) {
      const linkedName = getStateFromPath<StackParams>(path, { screens })?.routes.at(-1)?.name;
      const isInStage = routeNames.some((name) => name === linkedName);
      const initialRouteName = isInStage ? routeNames[0] : 'Tabs';
      return getStateFromPath<StackParams>(path, { screens, initialRouteName });
    },
  };
}
