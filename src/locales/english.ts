import { auth } from './en/auth';
import { booking } from './en/booking';
import { cars } from './en/cars';
import { chat } from './en/chat';
import { common } from './en/common';
import { fields } from './en/fields';
import { home } from './en/home';
import { legal } from './en/legal';
import { notices } from './en/notices';
import { offer } from './en/offer';
import { photos } from './en/photos';
import { profile } from './en/profile';
import { rentals } from './en/rentals';
import { rides } from './en/rides';
import { safety } from './en/safety';
import { tabs } from './en/tabs';
import { towns } from './en/towns';
import { trips } from './en/trips';
import { wallet } from './en/wallet';
import { getFailureTexts } from './failures';

export const english = {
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
  failures: getFailureTexts('en'),
};
