import type { RechargeKind } from '@ayari/domain/wallet/documents';
import type { Product } from '@ayari/domain/wallet/recharges';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../hooks/useFailureText';
import type { Loadable } from '../../types/loadable';
import { Callout } from '../common/Callout';
import { ChoicePills } from '../common/ChoicePills';
import { LoadingState } from '../common/LoadingState';
import { Skeleton } from '../common/Skeleton';
import type { FieldBinding } from '../forms/FormField';

interface ProductPickerProps extends FieldBinding<string> {
  kind: RechargeKind;
  products: Loadable<Product[]>;
}

export function ProductPicker({
  kind,
  products: { data, failure, retry },
  ...field
}: ProductPickerProps) {
  const { t } = useTranslation(['wallet', 'common']);
  const getFailureText = useFailureText();

  if (failure && (!data || failure.code === 'provider_unavailable')) {
    return (
      <Callout
        tone="danger"
        message={getFailureText(failure)}
        action={{ label: t('common:retry'), onPress: retry }}
      />
    );
  }
  if (!data) {
    return (
      <LoadingState>
        <Skeleton width={80} />
        <Skeleton height={44} radius="pill" />
      </LoadingState>
    );
  }
  if (data.length === 0) return <Callout message={t(`recharge.notOffered.${kind}`)} />;
  return (
    <ChoicePills
      label={t(`recharge.provider.${kind}`)}
      options={data.map(({ code, name }) => ({ value: code, label: name }))}
      {...field}
    />
  );
}
