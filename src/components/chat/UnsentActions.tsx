import type { Failure } from '@ayari/domain/errors';
import { useTranslation } from 'react-i18next';
import { useOutboxActions } from '../../hooks/chat/useOutboxActions';
import { useFailureText } from '../../hooks/useFailureText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { useAnnouncement } from '../common/useAnnouncement';

interface UnsentActionsProps {
  messageId: string;
  failure: Failure | null;
}

export function UnsentActions({ messageId, failure }: UnsentActionsProps) {
  const { t } = useTranslation(['chat', 'common']);
  const getFailureText = useFailureText();
  const { retryMessage, deleteMessage } = useOutboxActions(messageId);
  useAnnouncement(t('status.notSent'));

  return (
    <Stack gap="none" align="flex-end">
      <Row wrap gap="xs" justify="flex-end">
        <Icon name="alert-circle-outline" tone="danger" size={16} />
        <Text role="alert" variant="captionStrong" tone="danger">
          {t('status.notSent')}
        </Text>
        <Button compact variant="text" label={t('common:retry')} onPress={retryMessage} />
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          tone="secondary"
          label={t('common:delete')}
          onPress={deleteMessage}
        />
      </Row>
      {failure && (
        <Text variant="caption" tone="secondary" align="right">
          {getFailureText(failure)}
        </Text>
      )}
    </Stack>
  );
}
