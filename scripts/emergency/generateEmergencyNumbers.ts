import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { COUNTRY_CODES, type CountryCode } from '@ayari/domain/places/countries';
import { ShortNumberInfo } from 'google-libphonenumber';
import { POLICE_NUMBERS, UNLISTED_NUMBERS } from './policeNumbers';

const OUTPUT_PATH = path.resolve(__dirname, '../../domain/safety/emergencyNumbers.generated.json');
/** The library tests a number but cannot list them, so every number of up to five digits is tested. */
const CANDIDATE_NUMBERS = Array.from({ length: 100_000 }, (_, index) => String(index));

function selectNumber(country: CountryCode): string {
  const policeNumber = POLICE_NUMBERS[country];
  const candidates = policeNumber ? [policeNumber] : CANDIDATE_NUMBERS;
  const [number, ...otherNumbers] = candidates.filter((candidate) =>
    ShortNumberInfo.getInstance().isEmergencyNumber(candidate, country),
  );
  if (number === undefined || otherNumbers.length > 0) {
    throw new Error(`POLICE_NUMBERS.${country} must be one of libphonenumber's emergency numbers`);
  }
  return number;
}

const numberByCountry = Object.fromEntries(
  COUNTRY_CODES.map((country) => [country, UNLISTED_NUMBERS[country] ?? selectNumber(country)]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(numberByCountry, null, 2)}\n`);
console.log(`Wrote ${COUNTRY_CODES.length} emergency numbers.`);
