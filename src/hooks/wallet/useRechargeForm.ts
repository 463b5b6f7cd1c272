import { getCountryCurrency } from '@ayari/domain/money/currencies';
import { parseAmount } from '@ayari/domain/money/parseAmount';
import type { ParseResult } from '@ayari/domain/parseResult';
import { splitInternationalPhone, parsePhone } from '@ayari/domain/phones/parsePhone';
import type { CountryCode } from '@ayari/domain/places/countries';
import type { Recharge, RechargeKind } from '@ayari/domain/wallet/documents';
import { findAmountRefusal, parseMeterNumber, type Product } from '@ayari/domain/wallet/recharges';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { productsResource } from '../../redux/api/wallet';
import { useCurrentUser } from '../useCurrentUser';
import { useFailureText } from '../useFailureText';
import { useResource } from '../useResource';
import { useZodForm } from '../useZodForm';

export interface RechargeOrder {
  product: Product;
  country: CountryCode;
  target: string;
  amount: number;
}

export type SavedTarget = Pick<Recharge, 'target' | 'country'> & { provider_code?: string };

/** Each kind has a target field of its own name, so that switching tabs loses no typed text. */
const fieldsSchema = z.object({
  airtime: z.string(),
  electricity: z.string(),
  productCode: z.string(),
  amount: z.string(),
});

export function useRechargeForm() {
  const { t } = useTranslation('wallet');
  const getFailureText = useFailureText();
  const [kind, setKind] = useState<RechargeKind>('airtime');
  const [country, setCountry] = useState(useCurrentUser().country);
  const catalog = useResource(productsResource, { country });
  const products = catalog.data?.products.filter((product) => product.kind === kind);

  function findProduct(code: string) {
    return products?.length === 1
      ? products[0]
      : products?.find((product) => product.code === code);
  }

  function getCurrency(product: Product | undefined) {
    return product?.currency ?? getCountryCurrency(country);
  }

  function parseTarget(text: string): ParseResult<string, string> {
    if (kind === 'airtime') return parsePhone(text, country);
    const value = parseMeterNumber(text);
    return value ? { ok: true, value } : { ok: false, code: t('recharge.invalidMeter') };
  }

  function parseOfferedAmount(
    text: string,
    product: Product | undefined,
  ): ParseResult<number, string> {
    const amount = parseAmount(text, getCurrency(product));
    const refusal = amount.ok && product && findAmountRefusal(product, amount.value);
    return refusal ? { ok: false, code: getFailureText(refusal) } : amount;
  }

  const schema = fieldsSchema.transform((values, context): RechargeOrder => {
    const product = findProduct(values.productCode);
    const target = parseTarget(values[kind]);
    const amount = parseOfferedAmount(values.amount, product);
    if (product && target.ok && amount.ok)
      return { product, country, target: target.value, amount: amount.value };

    const addIssue = (field: keyof typeof values, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (!product) addIssue('productCode', t(`recharge.chooseProvider.${kind}`));
    if (!target.ok) addIssue(kind, target.code);
    if (!amount.ok) addIssue('amount', amount.code);
    return z.NEVER;
  });
  const form = useZodForm(schema, { airtime: '', electricity: '', productCode: '', amount: '' });
  const product = findProduct(useWatch({ control: form.control, name: 'productCode' }));

  function selectKind(nextKind: RechargeKind) {
    setKind(nextKind);
    form.clearErrors();
  }

  function selectTarget(saved: SavedTarget) {
    const phone = kind === 'airtime' ? splitInternationalPhone(saved.target) : null;
    setCountry(phone?.country ?? saved.country);
    form.setValue(kind, phone?.nationalText ?? saved.target);
    if (saved.provider_code) form.setValue('productCode', saved.provider_code);
    form.clearErrors();
  }

  return {
    form,
    kind,
    country,
    products: { ...catalog, data: products },
    product,
    currency: getCurrency(product),
    selectKind,
    selectTarget,
    setCountry,
  };
}

export type RechargeForm = ReturnType<typeof useRechargeForm>;
