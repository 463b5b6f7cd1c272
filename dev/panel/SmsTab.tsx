import { Card } from '../../src/components/common/Card';
import { Text } from '../../src/components/common/Text';
import type { SmsMessage } from '../standIns/smsSender';

export function SmsTab({ messages }: { messages: SmsMessage[] }) {
  if (messages.length === 0) {
    return (
      <Text tone="secondary">No messages yet. Ask for a sign-in code and it appears here.</Text>
    );
  }
  return [...messages].reverse().map(({ id, phone, text }) => (
    <Card key={id} gap="xs">
      <Text variant="caption" tone="secondary">{`To ${phone}`}</Text>
      <Text selectable>{text}</Text>
    </Card>
  ));
}
