import { getFirebase } from './firebase';
import { markNoticesRead } from './queries/notices';

/** A lost write needs no handling: the inbox marks the notices again when it next opens. */
export function sendReadNotices(noticeIds: string[]): void {
  markNoticesRead(getFirebase().firestore, noticeIds).catch(() => undefined);
}
