import type { RowState } from '@ayari/domain/wallet/history';
import type { Tone } from '../../constants/theme';
import type { IconName } from '../common/Icon';

export const STATE_STYLES: Record<RowState, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  succeeded: { icon: 'check-bold', tone: 'success' },
  failed: { icon: 'close-thick', tone: 'danger' },
  reversed: { icon: 'undo-variant', tone: 'danger' },
};
