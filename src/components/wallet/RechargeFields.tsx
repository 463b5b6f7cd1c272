import { listRechargePresets } from '@ayari/domain/wallet/recharges';
import { useTranslation } from 'react-i18next';
import type { RechargeForm } from '../../hooks/wallet/useRechargeForm';
import { TextField } from '../common/TextField';
import { CountryField } from '../fields/CountryField';
import { PhoneField } from '../fields/PhoneField';
import { FormField } from '../forms/FormField';
import { AmountPicker } from './AmountPicker';
import { ProductPicker } from './ProductPicker';
import { RecentTargets } from './RecentTargets';

export function RechargeFields({ recharge }: { recharge: RechargeForm }) {
  const { t } = useTranslation('wallet');
  const { kind, country, currency, product, products, setCountry } = recharge;
  const { control } = recharge.form;
  return (
    <>
      <RecentTargets kind={kind} onSelect={recharge.selectTarget} />
      <FormField
        key={kind}
        control={control}
        name={kind}
        render={({ onChange, ...field }) =>
          kind === 'airtime' ? (
            <PhoneField
              label={t('recharge.target.airtime')}
              country={country}
              onCountryChange={setCountry}
              onChange={onChange}
              {...field}
            />
          ) : (
            <TextField
              label={t('recharge.target.electricity')}
              icon="meter-electric-outline"
              inputMode="numeric"
              autoComplete="off"
              onChangeText={onChange}
              {...field}
            />
          )
        }
      />
      {kind === 'electricity' && (
        <CountryField label={t('recharge.country')} value={country} onChange={setCountry} />
      )}
      <FormField
        control={control}
        name="productCode"
        render={(field) => (
          <ProductPicker kind={kind} products={products} {...field} value={product?.code ?? ''} />
        )}
      />
      <FormField
        control={control}
        name="amount"
        render={(field) => (
          <AmountPicker
            currency={currency}
            presets={listRechargePresets(kind, currency, product)}
            isFixed={product?.amounts.type === 'fixed'}
            {...field}
          />
        )}
      />
    </>
  );
}
