import { splitInternationalPhone } from '@ayari/domain/phones/parsePhone';
import { isCountryCode } from '@ayari/domain/places/countries';
import { useLocales } from 'expo-localization';
import { useState } from 'react';

const FALLBACK_COUNTRY = 'NG';

/** The country and initial text of a PhoneField: from `initialPhone`, or else the phone's region. */
export function usePhoneEntry(initialPhone: string | null) {
  const initial = splitInternationalPhone(initialPhone ?? '');
  const regionCodes = useLocales().map((locale) => locale.regionCode);
  const [country, setCountry] = useState(
    initial?.country ?? regionCodes.find(isCountryCode) ?? FALLBACK_COUNTRY,
  );
  return { country, setCountry, initialText: initial?.nationalText ?? '' };
}
