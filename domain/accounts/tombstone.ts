import type { User } from './documents';

/** What stays of a deleted user, so that other people's records still resolve the id. */
export function createTombstone(user: User, nowMs: number): User {
  return {
    id: user.id,
    display_name: '',
    phone: '',
    verified_phone: null,
    gender: 'undisclosed',
    country: user.country,
    home_town_id: '',
    photo_url: null,
    rating_avg: 0,
    rating_count: 0,
    trips_completed: 0,
    trips_cancelled: 0,
    language: 'en',
    sms_notices: false,
    status: 'deleted',
    suspension_reason: user.status === 'active' ? '' : user.suspension_reason,
    created_at: user.created_at,
    deleted_at: nowMs,
  };
}
