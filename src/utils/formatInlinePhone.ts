import { formatPhone } from '@ayari/domain/phones/formatPhone';

/** Formats a number for use in a sentence, where it must not wrap. */
export function formatInlinePhone(e164: string): string {
  return formatPhone(e164).replaceAll(' ', '\u00a0');
}
