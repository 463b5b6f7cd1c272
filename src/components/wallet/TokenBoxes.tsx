import type { Recharge } from '@ayari/domain/wallet/documents';
import { listFormattedTokens } from '@ayari/domain/wallet/recharges';
import { useTranslation } from 'react-i18next';
import { CodeBox } from '../common/CodeBox';

export function TokenBoxes({ recharge }: { recharge: Recharge }) {
  const { t } = useTranslation('wallet');
  const tokens = listFormattedTokens(recharge);
  const total = tokens.length;
  const hint = t(total > 1 ? 'receipt.tokenOrderHint' : 'receipt.tokenHint', {
    meter: recharge.target,
  });
  return tokens.map((token, index) => (
    <CodeBox
      key={token}
      copyable
      code={token}
      label={
        total > 1
          ? t('receipt.numberedToken', { number: String(index + 1), total: String(total) })
          : t('receipt.token')
      }
      hint={index === 0 ? hint : undefined}
    />
  ));
}
