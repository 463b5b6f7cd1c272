import { BlockDaysScreen } from '../../screens/cars/BlockDaysScreen';
import { BorrowCarScreen } from '../../screens/cars/BorrowCarScreen';
import { CarDetailScreen } from '../../screens/cars/CarDetailScreen';
import { ListCarScreen } from '../../screens/cars/ListCarScreen';
import { MyCarsScreen } from '../../screens/cars/MyCarsScreen';
import type { CarParams } from '../../types/routes/cars';
import type { RouteTable } from '../routeTable';

export const CAR_ROUTES: RouteTable<CarParams> = {
  BorrowCar: { getComponent: () => BorrowCarScreen, link: 'cars' },
  CarDetail: { getComponent: () => CarDetailScreen, link: 'cars/:carId' },
  MyCars: { getComponent: () => MyCarsScreen, link: 'my-cars' },
  ListCar: { getComponent: () => ListCarScreen, link: 'my-cars/listing' },
  BlockDays: { getComponent: () => BlockDaysScreen, link: 'my-cars/:carId/days' },
};
