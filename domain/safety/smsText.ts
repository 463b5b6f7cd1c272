/** One character outside the GSM alphabet cuts an SMS segment from 160 characters to 70. */
export function simplifyForSms(text: string): string {
  return text
    .replace(/[→–]/g, '-')
    .replaceAll('’', "'")
    .replaceAll('₦', 'N')
    .replaceAll('₵', 'C')
    .replace(/[\u00a0\u202f]/g, ' ');
}
