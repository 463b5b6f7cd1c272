import type { Message } from '@ayari/domain/chat/documents';
import { getConversationPath } from '@ayari/domain/chat/ids';
import type { ParsedInput } from '@ayari/domain/contract';
import { Refusal } from '@ayari/domain/errors';
import type { Handler } from '../core/handler';
import { openReport } from '../core/reports';
import { consumeDailyQuota } from '../core/usage';
import { retainPhotos } from '../photos/attachments';
import { addBlock } from './blocks';
import { findLatestTrip, listEvidenceMessages } from './evidence';

function getContextPath(input: ParsedInput<'reportUser'>): string {
  if (input.conversation_id === null) return `users/${input.user_id}`;
  const path = getConversationPath(input.conversation_id);
  return input.message_id === null ? path : `${path}/messages/${input.message_id}`;
}

function copyMessage({ sender_id, sender_name, text, photo_url, created_at }: Message) {
  return { sender_id, sender_name, text, photo_url, created_at };
}

export const reportUser: Handler<'reportUser'> = {
  async prepare(server, reporter, input) {
    if (input.user_id === reporter.id) throw new Refusal('invalid_input');
    const messages = await listEvidenceMessages(server.db, reporter.id, input);
    const reportedMessage = messages.find(({ id }) => id === input.message_id);

    return async (tx) => {
      const target = await tx.get('users', input.user_id);
      await consumeDailyQuota(tx, reporter.id, 'reports');
      const reportId = tx.createId('reports');
      await openReport(tx, {
        id: reportId,
        category: input.category,
        reporter_id: reporter.id,
        target_user: target.id,
        reason: input.details,
        context_path: getContextPath(input),
        evidence: {
          profile_photo_url: target.photo_url,
          latest_trip: await findLatestTrip(tx, reporter.id, target.id),
          reported_message: reportedMessage ? copyMessage(reportedMessage) : null,
          messages: messages.map(copyMessage),
        },
      });
      const photoUrls = [target, ...messages].map(({ photo_url }) => photo_url);
      await retainPhotos(tx, `reports/${reportId}`, photoUrls);
      if (input.also_block) await addBlock(tx, reporter.id, target);
      return { report_id: reportId };
    };
  },
};
