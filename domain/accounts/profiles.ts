import type { PersonSummary, Profile, User } from './documents';
import { buildNamePrefixes } from './nameSearch';

export function isActive(user: Pick<User, 'status'>): boolean {
  return user.status === 'active';
}

export function toPersonSummary(user: User): PersonSummary {
  return {
    id: user.id,
    display_name: user.display_name,
    photo_url: user.photo_url,
    rating_avg: user.rating_avg,
    rating_count: user.rating_count,
    phone_verified: user.verified_phone !== null,
  };
}

export function toProfile(user: User): Profile {
  return {
    ...toPersonSummary(user),
    home_town_id: user.home_town_id,
    trips_completed: user.trips_completed,
    trips_cancelled: user.trips_cancelled,
    name_prefixes: isActive(user) ? buildNamePrefixes(user.display_name) : {},
    created_at: user.created_at,
  };
}
