import { routePriceResource } from '../../redux/api/rides';
import { useResource } from '../useResource';

export function useRoutePrice(routePriceId: string | null) {
  return useResource(routePriceResource, routePriceId);
}
