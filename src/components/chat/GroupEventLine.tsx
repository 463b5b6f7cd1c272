import type { Message } from '@ayari/domain/chat/documents';
import { useMessageText } from '../../hooks/chat/useMessageText';
import { Text } from '../common/Text';

export function GroupEventLine({ message }: { message: Message }) {
  const describeMessage = useMessageText();
  return (
    <Text variant="caption" tone="muted" align="center">
      {describeMessage(message)}
    </Text>
  );
}
