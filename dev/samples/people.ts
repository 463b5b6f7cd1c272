import type { User } from '@ayari/domain/accounts/documents';

export type SamplePerson = Pick<
  User,
  'display_name' | 'phone' | 'gender' | 'country' | 'home_town_id' | 'language'
>;

const LAGOS = { country: 'NG', home_town_id: '2332459', language: 'en' } as const;
const IBADAN = { country: 'NG', home_town_id: '2339354', language: 'en' } as const;
const BENIN_CITY = { country: 'NG', home_town_id: '2347283', language: 'en' } as const;
const NAIROBI = { country: 'KE', home_town_id: '184745', language: 'en' } as const;
const MOMBASA = { country: 'KE', home_town_id: '186301', language: 'sw' } as const;
const ACCRA = { country: 'GH', home_town_id: '2306104', language: 'en' } as const;
const KUMASI = { country: 'GH', home_town_id: '2298890', language: 'en' } as const;
const JOHANNESBURG = { country: 'ZA', home_town_id: '993800', language: 'en' } as const;
const DURBAN = { country: 'ZA', home_town_id: '1007311', language: 'en' } as const;
const DAKAR = { country: 'SN', home_town_id: '2253354', language: 'fr' } as const;

/** Invented people. Each signs in with their number and the code in the dev panel's inbox. */
export const SAMPLE_PEOPLE = {
  amina: { display_name: 'Amina Bello', phone: '+2348030000001', gender: 'female', ...LAGOS },
  tunde: { display_name: 'Tunde Adeyemi', phone: '+2348030000002', gender: 'male', ...LAGOS },
  ngozi: { display_name: 'Ngozi Okafor', phone: '+2348030000003', gender: 'female', ...IBADAN },
  osaro: {
    display_name: 'Osaro Igbinedion',
    phone: '+2348030000004',
    gender: 'male',
    ...BENIN_CITY,
  },
  wanjiku: { display_name: 'Wanjiku Kamau', phone: '+254712000001', gender: 'female', ...NAIROBI },
  juma: { display_name: 'Juma Mwinyi', phone: '+254712000002', gender: 'male', ...MOMBASA },
  kwame: { display_name: 'Kwame Mensah', phone: '+233240000001', gender: 'male', ...ACCRA },
  abena: { display_name: 'Abena Owusu', phone: '+233240000002', gender: 'female', ...KUMASI },
  thandi: {
    display_name: 'Thandi Nkosi',
    phone: '+27820000001',
    gender: 'female',
    ...JOHANNESBURG,
  },
  sipho: { display_name: 'Sipho Dlamini', phone: '+27820000002', gender: 'undisclosed', ...DURBAN },
  aissatou: { display_name: 'Aïssatou Diop', phone: '+221770000001', gender: 'female', ...DAKAR },
  moussa: { display_name: 'Moussa Ndiaye', phone: '+221770000002', gender: 'male', ...DAKAR },
} satisfies Record<string, SamplePerson>;

/** The stored user of each sample person. */
export type SampleUsers = Record<keyof typeof SAMPLE_PEOPLE, User>;
