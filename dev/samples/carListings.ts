import type { CarListing } from '@ayari/domain/rentals/contract';

import type { CarAppearance } from './carPictures';
import type { SampleUsers } from './people';

type RequiredField = 'make' | 'model' | 'year' | 'colour' | 'plate' | 'daily_rate';

export interface SampleCar {
  owner: keyof SampleUsers;
  appearance: CarAppearance;
  listing: Pick<CarListing, RequiredField> & Partial<CarListing>;
}

const IKEJA_ID = '2338313';

/** Invented cars. Each is in its owner's home town unless it names another. */
export const SAMPLE_CARS = {
  corolla: {
    owner: 'tunde',
    appearance: { style: 'saloon', paint: '#b9c0c8', scene: 'sunset' },
    listing: {
      make: 'Toyota',
      model: 'Corolla',
      year: 2017,
      colour: 'Silver',
      plate: 'KJA 482 XY',
      daily_rate: 35_000,
      rules: 'No smoking. Within Lagos and Ogun only. Return it with the same fuel.',
    },
  },
  picanto: {
    owner: 'amina',
    appearance: { style: 'hatchback', paint: '#c8283a', scene: 'morning' },
    listing: {
      make: 'Kia',
      model: 'Picanto',
      year: 2019,
      colour: 'Red',
      plate: 'LND 215 GH',
      daily_rate: 24_000,
      seats: 4,
      transmission: 'manual',
      town_id: IKEJA_ID,
    },
  },
  sienna: {
    owner: 'tunde',
    appearance: { style: 'van', paint: '#27477a', scene: 'noon' },
    listing: {
      make: 'Toyota',
      model: 'Sienna',
      year: 2015,
      colour: 'Blue',
      plate: 'EKY 903 AB',
      daily_rate: 60_000,
      seats: 7,
      required_trip_count: 1,
    },
  },
  crv: {
    owner: 'ngozi',
    appearance: { style: 'suv', paint: '#1f5c4a', scene: 'noon' },
    listing: {
      make: 'Honda',
      model: 'CR-V',
      year: 2016,
      colour: 'Green',
      plate: 'BDJ 118 KT',
      daily_rate: 42_000,
    },
  },
  aqua: {
    owner: 'wanjiku',
    appearance: { style: 'hatchback', paint: '#e5852c', scene: 'morning' },
    listing: {
      make: 'Toyota',
      model: 'Aqua',
      year: 2018,
      colour: 'Orange',
      plate: 'KDA 417M',
      daily_rate: 3_500,
      fuel: 'hybrid',
    },
  },
  prado: {
    owner: 'wanjiku',
    appearance: { style: 'suv', paint: '#eef0f2', scene: 'sunset' },
    listing: {
      make: 'Toyota',
      model: 'Land Cruiser Prado',
      year: 2016,
      colour: 'White',
      plate: 'KCP 882T',
      daily_rate: 11_000,
      seats: 7,
      fuel: 'diesel',
      requires_verified_phone: true,
    },
  },
  noah: {
    owner: 'juma',
    appearance: { style: 'van', paint: '#b9c0c8', scene: 'morning' },
    listing: {
      make: 'Toyota',
      model: 'Noah',
      year: 2015,
      colour: 'Fedha',
      plate: 'KCH 306B',
      daily_rate: 6_000,
      seats: 8,
      rules: 'Hakuna kuvuta sigara. Rudisha gari likiwa safi.',
    },
  },
  elantra: {
    owner: 'kwame',
    appearance: { style: 'saloon', paint: '#27477a', scene: 'noon' },
    listing: {
      make: 'Hyundai',
      model: 'Elantra',
      year: 2018,
      colour: 'Blue',
      plate: 'GR 4521-22',
      daily_rate: 55_000,
    },
  },
  polo: {
    owner: 'thandi',
    appearance: { style: 'hatchback', paint: '#eef0f2', scene: 'sunset' },
    listing: {
      make: 'Volkswagen',
      model: 'Polo Vivo',
      year: 2021,
      colour: 'White',
      plate: 'KD 27 LM GP',
      daily_rate: 380,
      transmission: 'manual',
    },
  },
  duster: {
    owner: 'moussa',
    appearance: { style: 'suv', paint: '#8a5a33', scene: 'morning' },
    listing: {
      make: 'Renault',
      model: 'Duster',
      year: 2019,
      colour: 'Marron',
      plate: 'AA 731 BC',
      daily_rate: 28_000,
      transmission: 'manual',
      fuel: 'diesel',
      rules: 'Non-fumeur. Pas de piste ni de plage.',
    },
  },
} satisfies Record<string, SampleCar>;
