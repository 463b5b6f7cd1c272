import type { CountryCode } from '../places/countries';
import numberByCountry from './emergencyNumbers.generated.json';

/** Every GSM phone treats 112 as an emergency call. Whether it is answered depends on the network. */
export const GSM_EMERGENCY_NUMBER = '112';

export function getEmergencyNumber(country: CountryCode): string {
  return numberByCountry[country];
}
