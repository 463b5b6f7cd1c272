import type { Membership } from '@ayari/domain/chat/documents';
import { Avatar } from '../common/Avatar';

export function ChatAvatar({ membership, size }: { membership: Membership; size: number }) {
  const { kind, title, photo_url, peer_id } = membership;
  if (kind === 'group') return <Avatar name={title} icon="account-group" size={size} />;
  if (peer_id === null) return <Avatar name={title} icon="account-off-outline" size={size} />;
  return <Avatar name={title} photoUrl={photo_url} size={size} />;
}
