import { getLocalTime } from '@ayari/domain/time/zonedTime';
import type { WalletTx, WalletTxSubject } from '@ayari/domain/wallet/documents';
import type { RowState } from '@ayari/domain/wallet/history';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useRowText } from '../../hooks/wallet/useRowText';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import type { IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { RowIcon } from '../common/RowIcon';
import { Stack } from '../common/Stack';
import { StatusPill } from '../common/StatusPill';
import { Text } from '../common/Text';
import { STATE_STYLES } from './rowStates';

interface HistoryRowProps {
  row: WalletTx;
  state: RowState;
  timeZone: string;
  onPress: () => void;
}

const SUBJECT_ICONS: Record<WalletTxSubject['kind'], { icon: IconName; tone: Tone }> = {
  booking: { icon: 'road-variant', tone: 'accent' },
  rental: { icon: 'car-key', tone: 'accent' },
  topup: { icon: 'plus', tone: 'accent' },
  airtime: { icon: 'cellphone', tone: 'info' },
  electricity: { icon: 'lightning-bolt', tone: 'info' },
  withdrawal: { icon: 'arrow-top-right', tone: 'success' },
  forfeit: { icon: 'wallet-outline', tone: 'neutral' },
};

const RETURN_ICON = { icon: 'undo-variant', tone: 'neutral' } as const;

function getAmountTone({ status, amount }: WalletTx) {
  if (status !== 'succeeded') return 'muted';
  return amount > 0 ? 'success' : 'primary';
}

export function HistoryRow({ row, state, timeZone, onPress }: HistoryRowProps) {
  const { t } = useTranslation('wallet');
  const { formatSignedAmount } = useFormatters();
  const { getTitle, getTypeLabel, getTarget } = useRowText();
  const title = getTitle(row);
  const subtitle = getTypeLabel(row) ?? getTarget(row);
  const amountText = formatSignedAmount(row.amount, row.currency);
  const statusText =
    state === 'succeeded' ? getLocalTime(row.created_at, timeZone) : t(`state.${state}`);
  const isReturn = row.type === 'refund' || row.type === 'reversal';

  return (
    <Card
      variant="quiet"
      padding="md"
      label={[title, subtitle, amountText, statusText].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row>
        <RowIcon {...(isReturn ? RETURN_ICON : SUBJECT_ICONS[row.subject.kind])} />
        <Row fill wrap gap="xs" justify="flex-end">
          <Column minWidth={90}>
            <Text variant="bodyStrong">{title}</Text>
            {subtitle ? (
              <Text variant="caption" tone="secondary">
                {subtitle}
              </Text>
            ) : null}
          </Column>
          <Stack gap="xxs" align="flex-end">
            <Text
              variant="bodyStrong"
              tone={getAmountTone(row)}
              style={row.status === 'failed' && styles.failedAmount}
            >
              {amountText}
            </Text>
            {state === 'succeeded' ? (
              <Text variant="caption" tone="muted">
                {statusText}
              </Text>
            ) : (
              <StatusPill label={statusText} tone={STATE_STYLES[state].tone} />
            )}
          </Stack>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  failedAmount: { textDecorationLine: 'line-through' },
});
