import { auth } from './fr/auth';
import { booking } from './fr/booking';
import { cars } from './fr/cars';
import { chat } from './fr/chat';
import { common } from './fr/common';
import { fields } from './fr/fields';
import { home } from './fr/home';
import { legal } from './fr/legal';
import { notices } from './fr/notices';
import { offer } from './fr/offer';
import { photos } from './fr/photos';
import { profile } from './fr/profile';
import { rentals } from './fr/rentals';
import { rides } from './fr/rides';
import { safety } from './fr/safety';
import { tabs } from './fr/tabs';
import { towns } from './fr/towns';
import { trips } from './fr/trips';
import { wallet } from './fr/wallet';
import { getFailureTexts } from './failures';

export const french = {
  auth,
  booking,
  cars,
  chat,
  common,
  fields,
  home,
  legal,
  notices,
  offer,
  photos,
  profile,
  rentals,
  rides,
  safety,
  tabs,
  towns,
  trips,
  wallet,
  failures: getFailureTexts('fr'),
};
