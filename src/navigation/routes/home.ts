import { NoticesScreen } from '../../screens/notices/NoticesScreen';
import type { HomeParams } from '../../types/routes/home';
import type { RouteTable } from '../routeTable';

export const HOME_ROUTES: RouteTable<HomeParams> = {
  Notices: { getComponent: () => NoticesScreen, link: 'notices' },
};
