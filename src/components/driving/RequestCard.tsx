import type { Booking } from '@ayari/domain/rides/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useFailureText } from '../../hooks/useFailureText';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToast } from '../../hooks/useToast';
import { useHomeTimeZone } from '../../hooks/wallet/useHomeTimeZone';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { PassengerHeading } from './PassengerHeading';

export function RequestCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation(['trips', 'common']);
  const { formatRelativeDateTime } = useFormatters();
  const timeZone = useHomeTimeZone();
  const confirm = useConfirm();
  const showToast = useToast();
  const getFailureText = useFailureText();
  const isOffline = useIsOffline();
  const command = useCommand('respondBooking');
  const [lastResponse, setLastResponse] = useState<'accept' | 'decline'>('accept');
  const name = booking.passenger.display_name;

  async function sendResponse(response: typeof lastResponse) {
    setLastResponse(response);
    const result = await command.run({ booking_id: booking.id, response });
    if (result.ok) showToast({ message: t(`request.done.${response}`, { name }) });
  }

  async function declineRequest() {
    const isConfirmed = await confirm({
      title: t('request.declineTitle'),
      message: t('request.declineMessage', { name }),
      confirmLabel: t('request.declineConfirm'),
      cancelLabel: t('common:notNow'),
      tone: 'danger',
    });
    if (isConfirmed) await sendResponse('decline');
  }

  function getButtonProps(response: typeof lastResponse) {
    const loading = command.isRunning && response === lastResponse;
    const disabled = isOffline || (command.isRunning && !loading);
    return { label: t(`common:${response}`), loading, disabled, style: styles.button };
  }

  return (
    <Card variant="emphasis">
      <PassengerHeading booking={booking} />
      <Row gap="xs">
        <Icon name="timer-sand" tone="warning" size={16} />
        <Text variant="captionStrong" tone="warning">
          {t('request.deadline', { time: formatRelativeDateTime(booking.respond_by_at, timeZone) })}
        </Text>
      </Row>
      {command.failure && <Callout tone="warning" message={getFailureText(command.failure)} />}
      {booking.awaits_funds && !command.failure && <Callout message={t('request.awaitsFunds')} />}
      <Row wrap>
        <Button
          compact
          variant="secondary"
          {...getButtonProps('decline')}
          onPress={declineRequest}
        />
        <Button compact {...getButtonProps('accept')} onPress={() => sendResponse('accept')} />
      </Row>
      {isOffline && (
        <Text variant="caption" tone="secondary" align="center">
          {t('common:offline.actionDisabled')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '40%' },
});
