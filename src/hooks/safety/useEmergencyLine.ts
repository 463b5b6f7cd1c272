import { getCountryName, type CountryCode } from '@ayari/domain/places/countries';
import { getEmergencyNumber } from '@ayari/domain/safety/emergencyNumbers';
import { useLanguage } from '../useLanguage';

/** The emergency number and the translated country name, as text parameters. */
export function useEmergencyLine(country: CountryCode) {
  return { number: getEmergencyNumber(country), country: getCountryName(country, useLanguage()) };
}
