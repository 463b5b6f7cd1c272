import { SECOND_MS } from '@ayari/domain/time/durations';
import { useEffect, useEffectEvent, useState } from 'react';
import { drainOutbox } from '../../redux/drainOutbox';
import { outbox, resumeOutbox } from '../../redux/slices/outbox';
import { useCurrentUser } from '../useCurrentUser';
import { useIsOffline } from '../useIsOffline';
import { useAppDispatch } from '../useStore';
import { useStoredValue } from '../useStoredValue';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** Sends the outbox. Paused entries resume at start, when the signal returns, and at intervals. */
export function useOutboxDelivery(): void {
  const dispatch = useAppDispatch();
  const sender = useCurrentUser();
  const isOffline = useIsOffline();
  const [entries] = useStoredValue(outbox);
  const [lockedConversationIds] = useState(() => new Set<string>());

  useEffect(() => {
    for (const { conversationId, status } of entries) {
      if (status === 'sending')
        void dispatch(drainOutbox(sender, conversationId, lockedConversationIds));
    }
  }, [dispatch, sender, entries, lockedConversationIds]);

  const resumeIfPaused = useEffectEvent(() => {
    if (entries.some((entry) => entry.status === 'waiting')) void dispatch(resumeOutbox());
  });
  useEffect(() => {
    if (isOffline) return;
    resumeIfPaused();
    const interval = setInterval(() => resumeIfPaused(), RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isOffline]);
}
