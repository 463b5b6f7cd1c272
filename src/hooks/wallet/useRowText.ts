import { formatPhone } from '@ayari/domain/phones/formatPhone';
import { getTown } from '@ayari/domain/towns/towns';
import type { WalletTx } from '@ayari/domain/wallet/documents';
import { useTranslation } from 'react-i18next';

/** Words a ledger row for the history and the receipt. */
export function useRowText() {
  const { t } = useTranslation(['wallet', 'common']);

  function getTitle({ subject }: WalletTx): string {
    switch (subject.kind) {
      case 'booking':
        return t('row.booking', {
          seats: t('common:seats', { count: subject.seats }),
          from: getTown(subject.from_town_id).name,
          to: getTown(subject.to_town_id).name,
        });
      case 'rental':
        return t('row.rental', {
          car: subject.car_name,
          days: t('common:days', { count: subject.days }),
        });
      case 'airtime':
      case 'electricity':
        return t(`row.${subject.kind}`, { provider: subject.provider_name });
      default:
        return t(`row.${subject.kind}`);
    }
  }

  /** Returns `null` if the title already names the type. */
  function getTypeLabel({ type, amount }: WalletTx): string | null {
    if (type === 'topup' || type === 'recharge' || type === 'withdrawal') return null;
    return type === 'refund' && amount < 0 ? t('row.refundGiven') : t(`row.${type}`);
  }

  function getTarget({ subject }: WalletTx): string | null {
    if (!('target' in subject)) return null;
    return subject.kind === 'electricity' ? subject.target : formatPhone(subject.target);
  }

  return { getTitle, getTypeLabel, getTarget };
}
