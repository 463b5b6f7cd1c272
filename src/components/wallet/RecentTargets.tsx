import { formatPhone } from '@ayari/domain/phones/formatPhone';
import type { RechargeKind } from '@ayari/domain/wallet/documents';
import { listRecentTargets } from '@ayari/domain/wallet/recharges';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { SavedTarget } from '../../hooks/wallet/useRechargeForm';
import { useRecharges } from '../../hooks/wallet/useRecharges';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';

interface RecentTargetsProps {
  kind: RechargeKind;
  onSelect: (saved: SavedTarget) => void;
}

export function RecentTargets({ kind, onSelect }: RecentTargetsProps) {
  const { t } = useTranslation('wallet');
  const user = useCurrentUser();
  const recent = listRecentTargets(useRecharges(kind).data ?? []);
  const isAirtime = kind === 'airtime';
  if (!isAirtime && recent.length === 0) return null;

  const ownPhone = user.verified_phone ?? user.phone;
  const own = recent.find(({ target }) => target === ownPhone) ?? {
    target: ownPhone,
    country: user.country,
  };
  return (
    <Row wrap gap="sm">
      {isAirtime && (
        <Pill
          icon="account-outline"
          label={t('recharge.ownNumber')}
          onPress={() => onSelect(own)}
        />
      )}
      {recent
        .filter(({ target }) => target !== ownPhone)
        .map((saved) => (
          <Pill
            key={saved.id}
            icon="history"
            label={isAirtime ? formatPhone(saved.target) : saved.target}
            onPress={() => onSelect(saved)}
          />
        ))}
    </Row>
  );
}
