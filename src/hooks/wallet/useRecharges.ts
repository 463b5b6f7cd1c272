import type { RechargeKind } from '@ayari/domain/wallet/documents';
import { rechargesResource } from '../../redux/api/wallet';
import { useCurrentUser } from '../useCurrentUser';
import { useResource } from '../useResource';

export function useRecharges(kind: RechargeKind) {
  return useResource(rechargesResource, { uid: useCurrentUser().id, kind });
}
