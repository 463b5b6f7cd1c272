import type { Failure, FailureParams } from '@ayari/domain/errors';
import type { Language } from '@ayari/domain/languages';
import { formatAmount } from '@ayari/domain/money/formatAmount';
import { formatDate } from '@ayari/domain/time/formatDates';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from './useLanguage';

function formatParam(name: string, params: FailureParams, language: Language) {
  const value = params[name];
  if (name.endsWith('amount') && typeof value === 'number' && params.currency) {
    return formatAmount(value, params.currency, language);
  }
  return name.endsWith('date') && typeof value === 'string' ? formatDate(value, language) : value;
}

export function useFailureText(): (failure: Failure) => string {
  const { t } = useTranslation('failures');
  const language = useLanguage();
  return useCallback(
    ({ code, params }) => {
      const entries = Object.keys(params).map(
        (name) => [name, formatParam(name, params, language)] as const,
      );
      // `payer` selects the text for a driver or an owner, such as `insufficient_funds_passenger`.
      const context = params.payer?.toString();
      return t(code, { context, replace: Object.fromEntries(entries) });
    },
    [t, language],
  );
}
