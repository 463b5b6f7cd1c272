import { auth } from './sw/auth';
import { booking } from './sw/booking';
import { cars } from './sw/cars';
import { chat } from './sw/chat';
import { common } from './sw/common';
import { fields } from './sw/fields';
import { home } from './sw/home';
import { legal } from './sw/legal';
import { notices } from './sw/notices';
import { offer } from './sw/offer';
import { photos } from './sw/photos';
import { profile } from './sw/profile';
import { rentals } from './sw/rentals';
import { rides } from './sw/rides';
import { safety } from './sw/safety';
import { tabs } from './sw/tabs';
import { towns } from './sw/towns';
import { trips } from './sw/trips';
import { wallet } from './sw/wallet';
import { getFailureTexts } from './failures';

export const swahili = {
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
  failures: getFailureTexts('sw'),
};
