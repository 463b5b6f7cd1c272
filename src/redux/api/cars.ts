import { LIMITS } from '@ayari/domain/limits';
import { buildCarSearchQuery, buildMyCarsQuery } from '../../services/queries/cars';
import { defineLiveDocument, defineLiveList } from './resources';

const CAR_SEARCH_PAGE_SIZE = 12;

export const carResource = defineLiveDocument('cars', { savedCount: 5 });
export const carRecordResource = defineLiveDocument('carRecords', { savedCount: LIMITS.cars });

export const carSearchResource = defineLiveList('carSearch', buildCarSearchQuery, {
  savedCount: 3,
  pageSize: CAR_SEARCH_PAGE_SIZE,
});
export const myCarsResource = defineLiveList('myCars', buildMyCarsQuery, {
  savedCount: 1,
  // A page that is never full never offers another.
  pageSize: LIMITS.cars + 1,
});
