import { latestNoticeResource } from '../../redux/api/notices';
import { useCurrentUser } from '../useCurrentUser';
import { useResource } from '../useResource';

export function useLatestNotice() {
  return useResource(latestNoticeResource, useCurrentUser().id).data?.[0];
}
