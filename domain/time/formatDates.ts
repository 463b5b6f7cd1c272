import type { Language } from '../languages';
import { getWeekday } from './calendar';
import { getLocalDate, getLocalTime } from './zonedTime';

type NameWidth = 'short' | 'long';
type NameTable = Record<Language, Record<NameWidth, readonly string[]>>;

// The names are bundled because date-fns has no Swahili locale and Intl data varies by device.

// prettier-ignore
const WEEKDAY_NAMES: NameTable = {
  en: {
    short: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    long: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  },
  fr: {
    short: ['dim.', 'lun.', 'mar.', 'mer.', 'jeu.', 'ven.', 'sam.'],
    long: ['dimanche', 'lundi', 'mardi', 'mercredi', 'jeudi', 'vendredi', 'samedi'],
  },
  sw: {
    short: ['Jpl', 'Jtt', 'Jnn', 'Jtn', 'Alh', 'Ijm', 'Jms'],
    long: ['Jumapili', 'Jumatatu', 'Jumanne', 'Jumatano', 'Alhamisi', 'Ijumaa', 'Jumamosi'],
  },
};

// prettier-ignore
const MONTH_NAMES: NameTable = {
  en: {
    short: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
    long: [
      'January', 'February', 'March', 'April', 'May', 'June',
      'July', 'August', 'September', 'October', 'November', 'December',
    ],
  },
  fr: {
    short: [
      'janv.', 'févr.', 'mars', 'avr.', 'mai', 'juin',
      'juil.', 'août', 'sept.', 'oct.', 'nov.', 'déc.',
    ],
    long: [
      'janvier', 'février', 'mars', 'avril', 'mai', 'juin',
      'juillet', 'août', 'septembre', 'octobre', 'novembre', 'décembre',
    ],
  },
  sw: {
    short: ['Jan', 'Feb', 'Mac', 'Apr', 'Mei', 'Jun', 'Jul', 'Ago', 'Sep', 'Okt', 'Nov', 'Des'],
    long: [
      'Januari', 'Februari', 'Machi', 'Aprili', 'Mei', 'Juni',
      'Julai', 'Agosti', 'Septemba', 'Oktoba', 'Novemba', 'Desemba',
    ],
  },
};

function formatYear(date: string): string {
  return date.slice(0, 4);
}

function formatMonthName(date: string, language: Language, width: NameWidth): string {
  const name = MONTH_NAMES[language][width][Number(date.slice(5, 7)) - 1];
  if (!name) throw new RangeError(`date must be YYYY-MM-DD, got "${date}"`);
  return name;
}

/** "Sat", or "Saturday" with the long `width`. */
export function formatWeekday(
  date: string,
  language: Language,
  width: NameWidth = 'short',
): string {
  const name = WEEKDAY_NAMES[language][width][getWeekday(date)];
  if (!name) throw new RangeError(`date must be YYYY-MM-DD, got "${date}"`);
  return name;
}

/** "9 Jan", or "9 January" with the long `width`. */
export function formatDayAndMonth(
  date: string,
  language: Language,
  width: NameWidth = 'short',
): string {
  const day = Number(date.slice(8, 10));
  const dayLabel = language === 'fr' && day === 1 ? '1er' : day;
  return `${dayLabel} ${formatMonthName(date, language, width)}`;
}

/** "Sat 9 Jan". */
export function formatDate(date: string, language: Language): string {
  return `${formatWeekday(date, language)} ${formatDayAndMonth(date, language)}`;
}

/** "Saturday 9 January 2027". */
export function formatLongDate(date: string, language: Language): string {
  const weekday = formatWeekday(date, language, 'long');
  return `${weekday} ${formatDayAndMonth(date, language, 'long')} ${formatYear(date)}`;
}

/** "January 2027". `date` may also be 'YYYY-MM'. */
export function formatMonth(date: string, language: Language): string {
  return `${formatMonthName(date, language, 'long')} ${formatYear(date)}`;
}

/** "Sat 9 Jan, 08:30", in `timeZone`. */
export function formatDateTime(instantMs: number, timeZone: string, language: Language): string {
  const date = formatDate(getLocalDate(instantMs, timeZone), language);
  return `${date}, ${getLocalTime(instantMs, timeZone)}`;
}
