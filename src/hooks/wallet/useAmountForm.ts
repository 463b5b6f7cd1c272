import { LIMITS } from '@ayari/domain/limits';
import type { Currency } from '@ayari/domain/money/currencies';
import { formatAmountInput } from '@ayari/domain/money/formatAmount';
import { createAmountTextSchema, parseAmount } from '@ayari/domain/money/parseAmount';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { useFormatters } from '../useFormatters';
import { useZodForm } from '../useZodForm';
import { useBalances } from './useBalances';

/** A form of one amount and its currency. `amountText` is `null` until the amount is valid. */
export function useAmountForm(initial?: { amount: number; currency: Currency }) {
  const { t } = useTranslation('wallet');
  const { formatAmount } = useFormatters();
  const { homeCurrency } = useBalances();
  const [currency, setCurrency] = useState(initial?.currency ?? homeCurrency);
  const amountSchema = createAmountTextSchema(currency).refine(
    (amount) => amount <= LIMITS.paymentAmount,
    t('amountTooLarge', { amount: formatAmount(LIMITS.paymentAmount, currency) }),
  );
  const form = useZodForm(z.object({ amount: amountSchema }), {
    amount: initial ? formatAmountInput(initial.amount, initial.currency) : '',
  });
  const parsed = parseAmount(useWatch({ control: form.control, name: 'amount' }), currency);
  return {
    form,
    currency,
    setCurrency,
    amountText: parsed.ok ? formatAmount(parsed.value, currency) : null,
  };
}
