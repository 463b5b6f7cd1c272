import type { NoticeTarget, PushPayload } from '@ayari/domain/notices/documents';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { getSetup } from '../../services/setup';
import type { StackParams } from '../../types/navigation';
import { useCurrentUser } from '../useCurrentUser';
import { useToast } from '../useToast';
import { useOpenNotice } from './useOpenNotice';

/** Shows each push that arrives while the app is open as a toast that opens its target. */
export function usePushBanners(): void {
  const uid = useCurrentUser().id;
  const container = use(NavigationContainerRefContext);
  const showToast = useToast();
  const openNotice = useOpenNotice();

  function isOpenChatRoom(target: NoticeTarget): boolean {
    const route = container?.getCurrentRoute();
    if (target.type !== 'conversation' || route?.name !== 'ChatRoom') return false;
    return (route.params as StackParams['ChatRoom']).conversationId === target.id;
  }

  const showBanner = useEffectEvent(({ title, body, target }: PushPayload) => {
    if (isOpenChatRoom(target)) return;
    showToast({ tone: 'info', message: `${title}\n${body}`, onPress: () => openNotice(target) });
  });

  useEffect(() => getSetup().pushNotifier?.register(uid, (push) => showBanner(push)), [uid]);
}
