import type { Notice } from '@ayari/domain/notices/documents';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { noticesResource } from '../../redux/api/notices';
import { sendReadNotices } from '../../services/notices';
import { useCurrentUser } from '../useCurrentUser';
import { useResource } from '../useResource';

function listUnreadIds(notices: Notice[] = []): string[] {
  return notices.filter((notice) => !notice.is_read).map((notice) => notice.id);
}

/** Marks the loaded notices as read. `newIds` keeps those that were unread during this visit. */
export function useInbox() {
  const notices = useResource(noticesResource, useCurrentUser().id);
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState<string[]>([]);
  // A refused write makes its notices unread again, and resending them would loop.
  const sentIds = useRef<string[]>([]);

  const addedIds = listUnreadIds(notices.data).filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  useEffect(() => {
    const unsentIds = listUnreadIds(notices.data).filter((id) => !sentIds.current.includes(id));
    if (!isFocused || notices.isStale || unsentIds.length === 0) return;
    sentIds.current.push(...unsentIds);
    sendReadNotices(unsentIds);
  }, [isFocused, notices.data, notices.isStale]);

  return { notices, newIds };
}
