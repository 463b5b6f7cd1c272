import type { RentalPhase } from '@ayari/domain/rentals/phases';
import type { Tone } from '../../constants/theme';
import type { IconName } from '../common/Icon';

export const RENTAL_PHASE_STYLES: Record<RentalPhase, { icon: IconName; tone: Tone }> = {
  requested: { icon: 'clock-outline', tone: 'warning' },
  awaiting_funds: { icon: 'wallet-outline', tone: 'warning' },
  approved: { icon: 'check-circle-outline', tone: 'success' },
  handover_due: { icon: 'car-key', tone: 'accent' },
  active: { icon: 'steering', tone: 'info' },
  overdue: { icon: 'clock-alert-outline', tone: 'danger' },
  return_claimed: { icon: 'car-clock', tone: 'warning' },
  returned: { icon: 'flag-checkered', tone: 'success' },
  released: { icon: 'scale-balance', tone: 'neutral' },
  declined: { icon: 'close-circle-outline', tone: 'neutral' },
  dates_taken: { icon: 'calendar-remove-outline', tone: 'neutral' },
  expired: { icon: 'timer-off-outline', tone: 'neutral' },
  no_handover: { icon: 'car-off', tone: 'neutral' },
  cancelled_by_owner: { icon: 'cancel', tone: 'danger' },
  cancelled_by_borrower: { icon: 'cancel', tone: 'danger' },
  cancelled_by_moderation: { icon: 'cancel', tone: 'danger' },
};
