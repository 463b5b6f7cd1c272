import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDirectChat } from '../../hooks/chat/useDirectChat';
import { Button, type ButtonProps } from '../common/Button';

interface MessageButtonProps extends Omit<ButtonProps, 'onPress' | 'loading'> {
  userId: string;
}

/** Opens the direct conversation with `userId`. */
export function MessageButton({ userId, ...buttonProps }: MessageButtonProps) {
  const navigation = useAppNavigation();
  const { openChat, isOpening } = useDirectChat((conversationId) =>
    navigation.navigate('ChatRoom', { conversationId }),
  );
  return (
    <Button
      variant="secondary"
      icon="message-text-outline"
      loading={isOpening}
      onPress={() => openChat(userId)}
      {...buttonProps}
    />
  );
}
