import { carRecordResource } from '../../redux/api/cars';
import { useResource } from '../useResource';

/** The plate and earnings of a car, which only its owner can read. */
export function useCarRecord(carId: string | null) {
  return useResource(carRecordResource, carId);
}
