import type { ChatTrip } from '@ayari/domain/chat/documents';
import { useTranslation } from 'react-i18next';
import { Pill } from '../common/Pill';
import { ScrollRow } from '../common/ScrollRow';

interface QuickRepliesProps {
  tripKind: ChatTrip['kind'];
  onSelect: (text: string) => void;
}

const REPLY_KEYS = {
  booking: ['onMyWay', 'arrived', 'whereAreYou', 'late', 'whereToMeet', 'thanks'],
  rental: ['whereToMeet', 'whenToMeet', 'onMyWay', 'late', 'thanks'],
} as const;

export function QuickReplies({ tripKind, onSelect }: QuickRepliesProps) {
  const { t } = useTranslation('chat');
  const replies = REPLY_KEYS[tripKind].map((key) => t(`quickReplies.${key}`));
  return (
    <ScrollRow inset="md">
      {replies.map((reply) => (
        <Pill key={reply} label={reply} onPress={() => onSelect(reply)} />
      ))}
    </ScrollRow>
  );
}
