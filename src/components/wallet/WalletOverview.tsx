import { getLocalDate } from '@ayari/domain/time/zonedTime';
import type { WalletTx } from '@ayari/domain/wallet/documents';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useHomeTimeZone } from '../../hooks/wallet/useHomeTimeZone';
import { useWallet } from '../../hooks/wallet/useWallet';
import { EmptyState } from '../common/EmptyState';
import { LoadableView } from '../common/LoadableView';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRow } from '../common/MenuRow';
import { PagedList } from '../common/PagedList';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';
import { SkeletonRow } from '../common/SkeletonRow';
import { Stack } from '../common/Stack';
import { BalanceCard } from './BalanceCard';
import { HistoryRow } from './HistoryRow';

interface WalletOverviewProps extends Pick<ComponentProps<typeof Screen>, 'header'> {
  actions?: ReactNode;
}

/** The balances above the paged history. */
export function WalletOverview({ header, actions }: WalletOverviewProps) {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const { formatLongDate, formatRelativeDay } = useFormatters();
  const timeZone = useHomeTimeZone();
  const currentYear = getLocalDate(useNow(), timeZone).slice(0, 4);
  const { balances, history, electricity, getRowState } = useWallet();
  // The list shows its own failure, which would otherwise appear twice.
  const hasLoadFailed = [balances, history].every(({ data, failure }) => !data && failure);

  function formatDay(row: WalletTx): string {
    const date = getLocalDate(row.created_at, timeZone);
    return date.startsWith(currentYear) ? formatRelativeDay(date, timeZone) : formatLongDate(date);
  }

  return (
    <Screen title={t('title')} header={header} scroll={false} syncedAtMs={balances.syncedAtMs}>
      <PagedList
        list={history}
        gap="sm"
        getKey={(row) => row.id}
        getSectionTitle={formatDay}
        skeleton={<SkeletonRow />}
        header={
          <Stack>
            {!hasLoadFailed && (
              <LoadableView
                loadable={balances}
                skeleton={<Skeleton height={112} radius="dialog" />}
              >
                {(data) => <BalanceCard balances={data} />}
              </LoadableView>
            )}
            {actions}
            {electricity.data?.some(({ token }) => token !== null) && (
              <MenuGroup>
                <MenuRow
                  icon="meter-electric-outline"
                  label={t('history.tokens')}
                  onPress={() => navigation.navigate('Tokens')}
                />
              </MenuGroup>
            )}
          </Stack>
        }
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
        renderItem={(row) => (
          <HistoryRow
            row={row}
            state={getRowState(row)}
            timeZone={timeZone}
            onPress={() => navigation.navigate('Receipt', { walletTxId: row.id })}
          />
        )}
      />
    </Screen>
  );
}
