import { removeEntries, retryEntry } from '../../redux/slices/outbox';
import { useAppDispatch } from '../useStore';

export function useOutboxActions(messageId: string) {
  const dispatch = useAppDispatch();
  return {
    retryMessage: () => void dispatch(retryEntry(messageId)),
    deleteMessage: () => dispatch(removeEntries([messageId])),
  };
}
