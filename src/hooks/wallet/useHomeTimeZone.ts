import { getTown } from '@ayari/domain/towns/towns';
import { useCurrentUser } from '../useCurrentUser';

/** A payment belongs to no town, so its time is shown in the user's home town. */
export function useHomeTimeZone(): string {
  return getTown(useCurrentUser().home_town_id).time_zone;
}
