import { getAvailableAmount } from '@ayari/domain/wallet/balances';
import type { Balance } from '@ayari/domain/wallet/documents';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { DetailRow } from '../common/DetailRow';
import { Divider } from '../common/Divider';
import { HeroCard } from '../common/HeroCard';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { LargeAmount } from './LargeAmount';

function ClearingNote({ balance }: { balance: Balance }) {
  const { t } = useTranslation('wallet');
  const { formatAmount } = useFormatters();
  if (balance.clearing_amount === 0) return null;
  return (
    <Row gap="sm" align="flex-start">
      <Icon name="timer-sand" size={18} tone="accent" />
      <Stack fill gap="xxs">
        <Text variant="captionStrong">
          {t('balance.clearing', {
            amount: formatAmount(balance.clearing_amount, balance.currency),
          })}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('balance.clearingHint')}
        </Text>
      </Stack>
    </Row>
  );
}

export function BalanceCard({
  balances: [home, ...others],
}: {
  balances: [Balance, ...Balance[]];
}) {
  const { t } = useTranslation('wallet');
  const { formatAmount } = useFormatters();
  const formatAvailable = (balance: Balance) =>
    formatAmount(getAvailableAmount(balance), balance.currency);
  const hasDebt = [home, ...others].some((balance) => getAvailableAmount(balance) < 0);

  return (
    <HeroCard role="group" aria-label={t('balance.title')}>
      <Stack gap="xs">
        <Row gap="sm">
          <Icon name="wallet-outline" size={18} tone="accent" />
          <Text variant="overline" tone="secondary">
            {t('balance.title')}
          </Text>
        </Row>
        <LargeAmount>{formatAvailable(home)}</LargeAmount>
      </Stack>
      <ClearingNote balance={home} />
      {others.map((balance) => (
        <Fragment key={balance.id}>
          <Divider />
          <DetailRow label={balance.currency} value={formatAvailable(balance)} />
          <ClearingNote balance={balance} />
        </Fragment>
      ))}
      {hasDebt && <Text variant="captionStrong">{t('balance.debt')}</Text>}
    </HeroCard>
  );
}
