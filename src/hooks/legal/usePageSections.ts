import { LIMITS } from '@ayari/domain/limits';
import { HOUR_MS, MINUTE_MS } from '@ayari/domain/time/durations';
import { useTranslation } from 'react-i18next';

export interface PageSection {
  title: string;
  body: string;
}

/** The pages quote these limits, and so cannot disagree with the server. */
const LIMIT_PARAMS = {
  codeMinutes: LIMITS.signInCodeLifetimeMs / MINUTE_MS,
  requestHours: LIMITS.bookingRequestLifetimeMs / HOUR_MS,
  cancellationHours: LIMITS.lateCancellationMs / HOUR_MS,
  clearingHours: LIMITS.clearingMs / HOUR_MS,
};

export function usePageSections(page: 'terms' | 'privacy' | 'help'): PageSection[] {
  const { t } = useTranslation('legal');
  const sections: Record<string, PageSection> = t(`${page}.sections`, {
    returnObjects: true,
    ...LIMIT_PARAMS,
  });
  return Object.values(sections);
}
