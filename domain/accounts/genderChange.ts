import type { Gender, Usage } from './documents';

export type GenderRefusalCode = 'gender_locked' | 'gender_needs_moderator';

/** Returns `null` if the user may make the change. */
export function getGenderRefusal(
  current: Gender,
  next: Gender,
  usage: Usage,
): GenderRefusalCode | null {
  if (next === current) return null;
  if (usage.holdings.women_only.length > 0) return 'gender_locked';
  return next === 'female' && usage.has_used_rides ? 'gender_needs_moderator' : null;
}
