import type { Language } from '../languages';
import { LIMITS } from '../limits';
import { MINUTE_MS } from '../time/durations';

// Each text keeps to the GSM alphabet and to 160 characters, so that it is billed as one segment.

export function renderCodeSms(code: string, language: Language): string {
  const minutes = LIMITS.signInCodeLifetimeMs / MINUTE_MS;
  return {
    en: `${code} is your Ayari code. It works for ${minutes} minutes. Never share it: nobody from Ayari will ask for it.`,
    fr: `${code} est votre code Ayari, valable ${minutes} minutes. Ne le partagez jamais : Ayari ne vous le demandera pas.`,
    sw: `${code} ni msimbo wako wa Ayari. Unatumika kwa dakika ${minutes}. Usimpe mtu yeyote: Ayari haitakuomba.`,
  }[language];
}

/** Sent to the previous number, whose owner may not be the one who made the change. */
export const PHONE_REPLACED_SMS: Record<Language, string> = {
  en: 'Ayari: your account has moved to another phone number. If you did not do this, contact Ayari support now.',
  fr: "Ayari : votre compte utilise désormais un autre numéro. Si ce n'est pas vous, contactez vite l'assistance Ayari.",
  sw: 'Ayari: akaunti yako imehamishiwa namba nyingine ya simu. Kama si wewe, wasiliana na msaada wa Ayari sasa.',
};
