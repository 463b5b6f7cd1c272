import { ChatRoom } from '../../components/chat/ChatRoom';
import { MembershipGate } from '../../components/chat/MembershipGate';
import type { ScreenProps } from '../../types/navigation';

export function ChatRoomScreen({ route }: ScreenProps<'ChatRoom'>) {
  // A push can change the params of an open room. The key keeps a draft out of the next one.
  return (
    <MembershipGate conversationId={route.params.conversationId}>
      {(membership) => <ChatRoom key={membership.id} membership={membership} />}
    </MembershipGate>
  );
}
