import type { RideDraft } from '@ayari/domain/rides/contract';
import type { SampleUsers } from './people';

/** The town id and a usual meeting point of each sample stop. */
export const SAMPLE_STOPS = {
  lagos: { town_id: '2332459', meeting_point: 'Ojota motor park, main gate' },
  sagamu: { town_id: '2323411', meeting_point: 'Sagamu interchange' },
  ore: { town_id: '2325821', meeting_point: 'Ore junction' },
  beninCity: { town_id: '2347283', meeting_point: 'Uselu motor park' },
  ibadan: { town_id: '2339354', meeting_point: 'Iwo Road roundabout' },
  cotonou: { town_id: '2394819', meeting_point: 'Étoile Rouge' },
  nairobi: { town_id: '184745', meeting_point: 'Railways bus station' },
  naivasha: { town_id: '184707', meeting_point: '' },
  nakuru: { town_id: '184622', meeting_point: 'Main stage' },
  kisumu: { town_id: '191245', meeting_point: '' },
  voi: { town_id: '178522', meeting_point: '' },
  mombasa: { town_id: '186301', meeting_point: 'Mwembe Tayari' },
  accra: { town_id: '2306104', meeting_point: 'Achimota station' },
  nkawkaw: { town_id: 'm1583', meeting_point: '' },
  kumasi: { town_id: '2298890', meeting_point: 'Asafo market' },
  johannesburg: { town_id: '993800', meeting_point: 'Park Station' },
  harrismith: { town_id: '997751', meeting_point: '' },
  pietermaritzburg: { town_id: '965301', meeting_point: '' },
  durban: { town_id: '1007311', meeting_point: 'Durban station' },
  dakar: { town_id: '2253354', meeting_point: 'Gare des Baux Maraîchers' },
  thies: { town_id: '2244802', meeting_point: '' },
  saintLouis: { town_id: '2246452', meeting_point: 'Pont Faidherbe' },
};

type StopName = keyof typeof SAMPLE_STOPS;

export const SAMPLE_RIDE_CARS = {
  amina: { description: 'Honda CR-V', colour: 'Blue', plate: 'LSD 215 GH' },
  tunde: { description: 'Toyota Sienna', colour: 'Silver', plate: 'KJA 482 FK' },
  osaro: { description: 'Toyota Camry', colour: 'Black', plate: 'BEN 730 AA' },
  wanjiku: { description: 'Toyota Fielder', colour: 'White', plate: 'KDC 418M' },
  juma: { description: 'Toyota Noah', colour: 'Kijivu', plate: 'KCT 902B' },
  kwame: { description: 'Hyundai Elantra', colour: 'Red', plate: 'GR 5521-22' },
  thandi: { description: 'VW Polo', colour: 'White', plate: 'JK 47 RT GP' },
  moussa: { description: 'Peugeot 508', colour: 'Gris', plate: 'AA 614 KD' },
};

export interface SampleBooking {
  passenger: keyof SampleUsers;
  seats?: number;
  to?: StopName;
  isUnanswered?: boolean;
}

export interface SampleOffer {
  driver: keyof typeof SAMPLE_RIDE_CARS;
  route: StopName[];
  /** Days from today. A ride in the past is completed, which gives its route a typical price. */
  dayOffset: number;
  time: string;
  price: number;
  isSoldByLeg?: boolean;
  repeatsWeekly?: boolean;
  options?: Partial<RideDraft>;
  bookings?: SampleBooking[];
}

export const SAMPLE_OFFERS: SampleOffer[] = [
  {
    driver: 'tunde',
    route: ['lagos', 'sagamu', 'ore', 'beninCity'],
    dayOffset: -9,
    time: '07:00',
    price: 19_000,
    bookings: [{ passenger: 'amina' }, { passenger: 'osaro' }],
  },
  {
    driver: 'amina',
    route: ['lagos', 'ibadan'],
    dayOffset: -6,
    time: '09:00',
    price: 6000,
    bookings: [{ passenger: 'ngozi' }],
  },
  {
    driver: 'juma',
    route: ['mombasa', 'voi', 'nairobi'],
    dayOffset: -4,
    time: '06:30',
    price: 1800,
    bookings: [{ passenger: 'wanjiku' }],
  },
  {
    driver: 'tunde',
    route: ['lagos', 'sagamu', 'ore', 'beninCity'],
    dayOffset: 1,
    time: '07:00',
    price: 19_000,
    isSoldByLeg: true,
    options: { seats_total: 5, notes: 'One bag each, please. We stop to eat at Ore.' },
    bookings: [{ passenger: 'amina' }, { passenger: 'ngozi', to: 'ore', isUnanswered: true }],
  },
  {
    driver: 'osaro',
    route: ['lagos', 'ore', 'beninCity'],
    dayOffset: 1,
    time: '13:30',
    price: 18_000,
    options: { instant_booking: true },
  },
  {
    driver: 'osaro',
    route: ['beninCity', 'ore', 'sagamu', 'lagos'],
    dayOffset: 3,
    time: '08:00',
    price: 18_000,
    isSoldByLeg: true,
  },
  {
    driver: 'amina',
    route: ['lagos', 'sagamu', 'ibadan'],
    dayOffset: 3,
    time: '09:00',
    price: 6000,
    repeatsWeekly: true,
    options: { women_only: true },
    bookings: [{ passenger: 'ngozi', seats: 2 }],
  },
  { driver: 'tunde', route: ['lagos', 'cotonou'], dayOffset: 5, time: '06:30', price: 22_000 },
  {
    driver: 'juma',
    route: ['nairobi', 'voi', 'mombasa'],
    dayOffset: 1,
    time: '08:00',
    price: 1800,
    options: { seats_total: 6, instant_booking: true },
    bookings: [{ passenger: 'wanjiku' }],
  },
  {
    driver: 'wanjiku',
    route: ['nairobi', 'naivasha', 'nakuru', 'kisumu'],
    dayOffset: 4,
    time: '07:30',
    price: 1500,
    isSoldByLeg: true,
    options: { women_only: true },
  },
  {
    driver: 'kwame',
    route: ['accra', 'nkawkaw', 'kumasi'],
    dayOffset: 1,
    time: '10:00',
    price: 12_000,
    bookings: [{ passenger: 'abena', isUnanswered: true }],
  },
  {
    driver: 'thandi',
    route: ['johannesburg', 'harrismith', 'pietermaritzburg', 'durban'],
    dayOffset: 2,
    time: '06:00',
    price: 400,
    isSoldByLeg: true,
    bookings: [{ passenger: 'sipho' }],
  },
  {
    driver: 'moussa',
    route: ['dakar', 'thies', 'saintLouis'],
    dayOffset: 2,
    time: '15:00',
    price: 6000,
    options: { notes: 'Voiture climatisée. Un bagage par personne.' },
    bookings: [{ passenger: 'aissatou' }],
  },
];
