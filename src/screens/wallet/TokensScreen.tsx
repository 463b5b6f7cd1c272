import { getLocalDate } from '@ayari/domain/time/zonedTime';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/common/DetailRow';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { Stack } from '../../components/common/Stack';
import { TokenBoxes } from '../../components/wallet/TokenBoxes';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useResource } from '../../hooks/useResource';
import { useHomeTimeZone } from '../../hooks/wallet/useHomeTimeZone';
import { useWallet } from '../../hooks/wallet/useWallet';
import { rechargesResource } from '../../redux/api/wallet';

/** Offline, this reaches tokens whose rows are older than the saved page of the history. */
export function TokensScreen() {
  const { t } = useTranslation('wallet');
  const { formatAmount, formatLongDate } = useFormatters();
  const timeZone = useHomeTimeZone();
  const uid = useCurrentUser().id;
  const latestPurchases = useWallet().electricity;
  const allPurchases = useResource(rechargesResource, { uid, kind: 'electricity' });
  const electricity = allPurchases.isStale ? latestPurchases : allPurchases;
  return (
    <Screen title={t('history.tokens')} scroll={false} syncedAtMs={electricity.syncedAtMs}>
      <PagedList
        list={{ ...electricity, data: electricity.data?.filter(({ token }) => token !== null) }}
        gap="xl"
        getKey={(recharge) => recharge.id}
        getSectionTitle={(recharge) => formatLongDate(getLocalDate(recharge.created_at, timeZone))}
        empty={<EmptyState icon="meter-electric-outline" title={t('history.noTokens')} />}
        renderItem={(recharge) => (
          <Stack gap="sm">
            <DetailRow
              label={recharge.provider_name}
              value={formatAmount(recharge.confirmed_amount ?? recharge.amount, recharge.currency)}
            />
            <TokenBoxes recharge={recharge} />
          </Stack>
        )}
      />
    </Screen>
  );
}
