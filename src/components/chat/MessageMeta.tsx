import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMessageTime } from '../../hooks/chat/useChatTimes';
import type { DeliveryStatus } from '../../types/chat';
import type { TextTone } from '../../constants/theme';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

interface MessageMetaProps {
  timeMs: number;
  status: DeliveryStatus | null;
  tone: TextTone;
}

const STATUS_ICONS: Record<Exclude<DeliveryStatus, 'notSent'>, IconName> = {
  sending: 'clock-outline',
  sent: 'check',
  read: 'check-all',
};

/** The time and the ticks in the corner of a bubble. */
export function MessageMeta({ timeMs, status, tone }: MessageMetaProps) {
  const { t } = useTranslation('chat');
  return (
    <Row gap="xs" style={styles.meta}>
      <Text variant="micro" tone={tone}>
        {formatMessageTime(timeMs)}
      </Text>
      {status !== null && status !== 'notSent' && (
        <View accessible role="img" aria-label={t(`status.${status}`)}>
          <Icon name={STATUS_ICONS[status]} tone={tone} size={15} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  meta: { marginLeft: 'auto' },
});
