import type { ChatTrip } from '@ayari/domain/chat/documents';
import { LIMITS } from '@ayari/domain/limits';
import { cleanText } from '@ayari/domain/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useChatDraft } from '../../hooks/chat/useChatDraft';
import { useSendMessage } from '../../hooks/chat/useSendMessage';
import { IconButton } from '../common/IconButton';
import { MenuRow } from '../common/MenuRow';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';
import { MessageInput } from './MessageInput';
import { QuickReplies } from './QuickReplies';

interface ComposerProps {
  conversationId: string;
  /** Selects the quick replies. */
  trip: ChatTrip | null;
  onSend: () => void;
}

export function Composer({ conversationId, trip, onSend }: ComposerProps) {
  const { t } = useTranslation(['chat', 'common']);
  const { sendText, sendPhotos, photoCapacity } = useSendMessage(conversationId, onSend);
  const [draft, setDraft] = useChatDraft(conversationId);
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const text = cleanText(draft);
  const isTooLong = text.length > LIMITS.messageLength;

  function sendDraft() {
    if (sendText(text)) setDraft('');
  }

  return (
    <Stack gap="sm" style={styles.panel}>
      {trip && draft === '' && <QuickReplies tripKind={trip.kind} onSelect={sendText} />}
      {isTooLong && (
        <Text role="alert" variant="caption" tone="danger" style={styles.gutter}>
          {t('room.tooLong', { count: text.length, max: String(LIMITS.messageLength) })}
        </Text>
      )}
      <Row gap="sm" align="flex-end" style={styles.gutter}>
        <IconButton
          icon="camera-outline"
          label={t('room.sendPhoto')}
          onPress={() => setIsPickingPhoto(true)}
        />
        <MessageInput value={draft} isInvalid={isTooLong} onChangeText={setDraft} />
        <IconButton
          icon="send"
          variant="filled"
          label={t('common:send')}
          disabled={text === '' || isTooLong}
          onPress={sendDraft}
        />
      </Row>
      <PhotoSourceSheet
        visible={isPickingPhoto}
        title={t('room.sendPhoto')}
        maxCount={photoCapacity}
        onPick={sendPhotos}
        onClose={() => setIsPickingPhoto(false)}
      >
        {photoCapacity === 0 && (
          <MenuRow
            icon="timer-sand"
            tone="warning"
            label={t('limits.outboxPhotos', { max: String(LIMITS.outboxPhotos) })}
          />
        )}
      </PhotoSourceSheet>
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  gutter: { paddingHorizontal: spacing.md },
});
