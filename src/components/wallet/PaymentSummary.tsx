import type { RowState } from '@ayari/domain/wallet/history';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../common/IconTile';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { useAnnouncement } from '../common/useAnnouncement';
import { LargeAmount } from './LargeAmount';
import { STATE_STYLES } from './rowStates';

interface PaymentSummaryProps {
  state: RowState;
  amountText: string;
  description: string;
}

export function PaymentSummary({ state, amountText, description }: PaymentSummaryProps) {
  const { t } = useTranslation('wallet');
  const { icon, tone } = STATE_STYLES[state];
  const stateLabel = t(`state.${state}`);
  useAnnouncement(stateLabel);
  return (
    <Stack role="status" align="center" gap="xs">
      <IconTile icon={icon} tone={tone} shape="circle" size={56} />
      <Text variant="bodyStrong" tone={tone}>
        {stateLabel}
      </Text>
      <LargeAmount align="center">{amountText}</LargeAmount>
      <Text tone="secondary" align="center">
        {description}
      </Text>
    </Stack>
  );
}
