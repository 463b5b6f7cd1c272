import type { Language } from '../languages';
import { formatAmount } from '../money/formatAmount';
import { formatDate, formatDateTime } from '../time/formatDates';
import { formatRoute } from '../towns/formatRoute';
import { getTown } from '../towns/towns';
import type { NoticeText } from './definition';
import type { Notice, NoticeParams } from './documents';
import { NOTICE_DEFINITIONS } from './kinds';

const SEAT_FORMATTERS: Record<Language, (count: number) => string> = {
  en: (count) => (count === 1 ? '1 seat' : `${count} seats`),
  fr: (count) => (count === 1 ? '1 place' : `${count} places`),
  sw: (count) => (count === 1 ? 'kiti 1' : `viti ${count}`),
};

function formatParams(params: NoticeParams, language: Language) {
  const values: Record<string, string | undefined> = { name: params.name, subject: params.subject };
  if (params.from_town_id !== undefined) {
    const origin = getTown(params.from_town_id);
    values.town = origin.name;
    if (params.to_town_id !== undefined) {
      values.route = formatRoute(origin.id, params.to_town_id);
    }
    if (params.event_at !== undefined) {
      values.time = formatDateTime(params.event_at, origin.time_zone, language);
    }
  }
  if (params.seats !== undefined) values.seats = SEAT_FORMATTERS[language](params.seats);
  if (params.amount !== undefined && params.currency !== undefined) {
    values.amount = formatAmount(params.amount, params.currency, language);
  }
  if (params.start_date !== undefined && params.end_date !== undefined) {
    const dates = [...new Set([params.start_date, params.end_date])];
    values.dates = dates.map((date) => formatDate(date, language)).join(' - ');
  }
  return values;
}

export function renderNotice(
  notice: Pick<Notice, 'kind' | 'params'>,
  language: Language,
): NoticeText {
  const { title, body } = NOTICE_DEFINITIONS[notice.kind][language];
  const values = formatParams(notice.params, language);
  // A single pass, so that a placeholder inside a user's name stays text.
  const interpolate = (template: string) =>
    template.replace(/{{(\w+)}}/g, (_, key: string) => values[key] ?? '');
  return { title: interpolate(title), body: interpolate(body) };
}
