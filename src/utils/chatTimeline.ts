import type { Message } from '@ayari/domain/chat/documents';
import { isSameDay } from 'date-fns/isSameDay';
import type { DeliveryStatus, OutboxEntry, TimelineItem } from '../types/chat';

interface TimelineSources {
  uid: string;
  /** Newest first. */
  messages: Message[];
  /** Oldest first. */
  entries: OutboxEntry[];
  hiddenSenderIds: string[];
  /** Every other member has read the messages up to this time. */
  readByAllAtMs: number;
}

type TimelineContent = Omit<TimelineItem, 'startsDay' | 'startsRun'>;

const ENTRY_STATUSES: Record<OutboxEntry['status'], DeliveryStatus> = {
  sending: 'sending',
  waiting: 'notSent',
  refused: 'notSent',
  sent: 'sent',
};

export function getDeliveryStatus(entry: OutboxEntry): DeliveryStatus {
  return ENTRY_STATUSES[entry.status];
}

/** A blocked person's group events stay, because they explain who is in the group. */
export function isHiddenMessage(message: Message, hiddenSenderIds: string[]): boolean {
  return message.event === null && hiddenSenderIds.includes(message.sender_id);
}

function getStoredStatus(
  message: Message,
  { uid, readByAllAtMs }: TimelineSources,
): DeliveryStatus | null {
  if (message.event || message.sender_id !== uid) return null;
  return message.created_at <= readByAllAtMs ? 'read' : 'sent';
}

/** The rows of a room, newest first: the outbox, then the stored messages. */
export function buildTimeline(sources: TimelineSources): TimelineItem[] {
  const { messages, entries, hiddenSenderIds } = sources;
  const storedIds = new Set(messages.map((message) => message.id));
  const pending = entries
    .filter((entry) => !storedIds.has(entry.message.id))
    .map((entry) => ({
      message: entry.message,
      localPhoto: entry.localPhoto,
      failure: entry.failure,
      status: getDeliveryStatus(entry),
    }))
    .reverse();
  const stored = messages
    .filter((message) => !isHiddenMessage(message, hiddenSenderIds))
    .map((message) => ({
      message,
      localPhoto: null,
      failure: null,
      status: getStoredStatus(message, sources),
    }));
  const contents: TimelineContent[] = [...pending, ...stored];

  return contents.map((content, index) => {
    const previous = contents[index + 1]?.message;
    const startsDay = !previous || !isSameDay(previous.created_at, content.message.created_at);
    const startsRun =
      startsDay || previous.event !== null || previous.sender_id !== content.message.sender_id;
    return { ...content, startsDay, startsRun };
  });
}
