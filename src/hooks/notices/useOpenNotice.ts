import type { NoticeParams, NoticeTarget } from '@ayari/domain/notices/documents';
import { StackActions } from '@react-navigation/native';
import { getNoticeRoute } from '../../utils/getNoticeRoute';
import { useAppNavigation } from '../useAppNavigation';

/** Pushes the target's screen: `navigate` would reuse an open screen of the same name. */
export function useOpenNotice(): (target: NoticeTarget, params?: NoticeParams) => void {
  const navigation = useAppNavigation();
  return (target, params) => {
    const route = getNoticeRoute(target, params);
    navigation.dispatch(StackActions.push(route.name, route.params));
  };
}
