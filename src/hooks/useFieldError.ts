import { useTranslation } from 'react-i18next';
import { fields } from '../locales/en/fields';

function isValidationCode(code: string): code is keyof typeof fields.validation {
  return Object.hasOwn(fields.validation, code);
}

/**
 * Translates a form error. A schema's message is either a key of `fields:validation`, optionally
 * followed by `:limit`, or text that the form has already translated.
 */
export function useFieldError(): (message: string | undefined) => string | undefined {
  const { t } = useTranslation('fields');
  return (message) => {
    const [code = '', limit = ''] = message?.split(':') ?? [];
    return isValidationCode(code) ? t(`validation.${code}`, { min: limit, max: limit }) : message;
  };
}
