import type { User } from '@ayari/domain/accounts/documents';

const LAGOS_ID = '2332459';

let userCount = 0;

/** An active woman in Lagos, with a unique id and a unique, verified phone number. */
export function buildUser(overrides: Partial<User> = {}): User {
  userCount += 1;
  const phone = overrides.phone ?? `+234809${String(userCount).padStart(7, '0')}`;
  return {
    id: `user${userCount}`,
    display_name: 'Amina Bello',
    phone,
    verified_phone: phone,
    gender: 'female',
    country: 'NG',
    home_town_id: LAGOS_ID,
    photo_url: null,
    rating_avg: 0,
    rating_count: 0,
    trips_completed: 0,
    trips_cancelled: 0,
    language: 'en',
    sms_notices: true,
    status: 'active',
    suspension_reason: '',
    created_at: Date.parse('2026-06-01T00:00:00Z'),
    deleted_at: null,
    ...overrides,
  };
}
