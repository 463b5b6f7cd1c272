import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackParams } from '../types/navigation';
import { STACK_ROUTES } from './stackRoutes';

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/')],
  config: {
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: Object.fromEntries(
      Object.entries(STACK_ROUTES).map(([name, route]) => [name, route.link]),
    ),
  },
};
