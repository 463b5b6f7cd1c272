import type { Translation } from '@ayari/domain/languages';
import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {
  greeting: 'Habari, {{name}}',
  request: 'Ombi la kujibu',
  nextRental: 'Ukodishaji wako ujao',
  trip: {
    driving: 'Utaendesha',
    riding: 'Safari yako ijayo',
    requested: 'Tunamsubiri dereva',
    current: 'Safari yako ya sasa',
    latest: 'Safari yako ya mwisho',
    awaitingCompletion: 'Umefika? Ikamilishe',
  },
  tiles: {
    FindRide: {
      title: 'Tafuta safari',
      description: 'Kiti hadi mji wowote',
    },
    OfferRide: {
      title: 'Toa safari',
      description: 'Jaza viti vyako',
    },
    BorrowCar: {
      title: 'Azima gari',
      description: 'Bila makaratasi',
    },
    ListCar: {
      title: 'Tangaza gari langu',
      description: 'Pata kipato',
    },
  },
  myTrips: 'Safari zangu',
  myCars: 'Magari yangu',
  rentalRequests: 'Maombi ya kukodi',
  loadFailed: 'Hatukuweza kuangalia safari na maombi yako.',
};
