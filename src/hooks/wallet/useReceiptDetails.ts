import { formatDayAndMonth } from '@ayari/domain/time/formatDates';
import { getLocalDate, getLocalTime } from '@ayari/domain/time/zonedTime';
import { findOperationKey } from '@ayari/domain/wallet/operations';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../useLanguage';
import { useHomeTimeZone } from './useHomeTimeZone';
import type { Receipt } from './useReceipt';
import { useRowText } from './useRowText';

/** The label and value rows of a receipt, for the screen and for sharing. */
export function useReceiptDetails({ row, operation }: Receipt): { label: string; value: string }[] {
  const { t } = useTranslation('wallet');
  const language = useLanguage();
  const timeZone = useHomeTimeZone();
  const { getTypeLabel, getTarget } = useRowText();
  const date = getLocalDate(row.created_at, timeZone);
  const [year] = date.split('-');
  const targetKind = row.subject.kind === 'electricity' ? 'electricity' : 'airtime';

  const details = [
    { label: t('receipt.type'), value: getTypeLabel(row) },
    { label: t(`recharge.target.${targetKind}`), value: getTarget(row) },
    {
      label: t('recharge.customer'),
      value: operation?.kind === 'electricity' ? operation.customer_name : null,
    },
    {
      label: t('receipt.date'),
      value: `${formatDayAndMonth(date, language)} ${year}, ${getLocalTime(row.created_at, timeZone)}`,
    },
    {
      label: t('receipt.reference'),
      value: findOperationKey(row) ? operation?.reference : row.ref_id,
    },
  ];
  return details.flatMap(({ label, value }) => (value ? { label, value } : []));
}
