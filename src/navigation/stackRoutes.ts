import type { SessionStage } from '../hooks/useSession';
import { SessionLoadingScreen } from '../screens/session/SessionLoadingScreen';
import type { StackParams } from '../types/navigation';
import { ACCOUNT_ROUTES } from './routes/accounts';
import { CAR_ROUTES } from './routes/cars';
import { CHAT_ROUTES } from './routes/chat';
import { DRIVING_ROUTES } from './routes/driving';
import { HOME_ROUTES } from './routes/home';
import { RENTAL_ROUTES } from './routes/rentals';
import { RIDING_ROUTES } from './routes/riding';
import { SAFETY_ROUTES } from './routes/safety';
import { WALLET_ROUTES } from './routes/wallet';
import type { RouteTable } from './routeTable';
import { TabNavigator } from './TabNavigator';

/** A stage opens on the first route that it contains. */
export const STACK_ROUTES: RouteTable<StackParams> = {
  Tabs: {
    getComponent: () => TabNavigator,
    link: { screens: { Home: '', Chat: 'chats', Wallet: 'wallet', Profile: 'profile' } },
  },
  SessionLoading: {
    getComponent: () => SessionLoadingScreen,
    link: 'loading',
    stages: ['loading'],
  },
  ...ACCOUNT_ROUTES,
  ...CAR_ROUTES,
  ...CHAT_ROUTES,
  ...DRIVING_ROUTES,
  ...HOME_ROUTES,
  ...RENTAL_ROUTES,
  ...RIDING_ROUTES,
  ...SAFETY_ROUTES,
  ...WALLET_ROUTES,
};

export function listRouteNames(stage: SessionStage): (keyof StackParams)[] {
  const names = Object.keys(STACK_ROUTES) as (keyof StackParams)[];
  return names.filter((name) => (STACK_ROUTES[name].stages ?? ['active']).includes(stage));
}
