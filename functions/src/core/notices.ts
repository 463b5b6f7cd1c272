import type { User } from '@ayari/domain/accounts/documents';
import type { Notice } from '@ayari/domain/notices/documents';
import { NOTICE_DEFINITIONS } from '@ayari/domain/notices/kinds';
import { renderNotice } from '@ayari/domain/notices/renderNotice';
import { simplifyForSms } from '@ayari/domain/safety/smsText';
import { DAY_MS } from '@ayari/domain/time/durations';
import type { Ports } from '../ports';
import type { Transaction } from './transaction';

const NOTICE_LIFETIME_MS = 90 * DAY_MS;

async function sendPush({ pushNotifier }: Ports, user: User, notice: Notice): Promise<void> {
  await pushNotifier?.notify(user.id, {
    ...renderNotice(notice, user.language),
    target: notice.target,
  });
}

async function sendSms({ smsSender }: Ports, user: User, notice: Notice): Promise<void> {
  if (!NOTICE_DEFINITIONS[notice.kind].sendsSms || !user.sms_notices || !user.verified_phone)
    return;
  const { body } = renderNotice(notice, user.language);
  await smsSender?.send(user.verified_phone, `Ayari: ${simplifyForSms(body)}`);
}

/** Adds a notice to the user's inbox. Push and SMS follow the commit. */
export async function sendNotice(
  tx: Transaction,
  uid: string,
  content: Pick<Notice, 'kind' | 'params' | 'target'>,
): Promise<void> {
  const user = await tx.find('users', uid);
  if (!user || user.deleted_at) return;
  const notice: Notice = {
    ...content,
    id: tx.createId('notices'),
    user_id: uid,
    is_read: false,
    created_at: tx.nowMs,
    expires_at: tx.nowMs + NOTICE_LIFETIME_MS,
  };
  tx.set('notices', notice);
  tx.afterCommit(() => sendPush(tx.server.ports, user, notice));
  tx.afterCommit(() => sendSms(tx.server.ports, user, notice));
}
