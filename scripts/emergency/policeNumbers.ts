import type { CountryCode } from '@ayari/domain/places/countries';

/**
 * libphonenumber lists a country's emergency numbers without naming their services. Where it lists
 * several, this table selects the police line, or the general line that dispatches the police.
 */
// prettier-ignore
export const POLICE_NUMBERS: Partial<Record<CountryCode, string>> = {
  AO: '113', BF: '17', BI: '112', BJ: '117', BW: '999', CF: '117', CG: '117', CI: '170',
  CM: '117', CV: '132', DJ: '17', DZ: '17', EG: '122', ER: '127799', ET: '991', GA: '1730',
  GH: '191', GM: '117', GW: '117', KE: '999', KM: '17', LR: '911', LS: '112', MA: '19',
  MG: '117', ML: '17', MR: '17', MU: '999', MW: '997', MZ: '119', NE: '17', RW: '112',
  SL: '019', SN: '17', SO: '888', TD: '17', TG: '117', TN: '197', TZ: '112', ZA: '10111',
  ZM: '991', ZW: '995',
};

/** Numbers that libphonenumber does not list. docs/safety.md gives their sources. */
export const UNLISTED_NUMBERS: Partial<Record<CountryCode, string>> = {
  CD: '112',
  GN: '122',
  GQ: '113',
  LY: '1515',
  NG: '112',
};
