import type { Tone } from '../../constants/theme';
import type { IconName } from './Icon';

/** Default icon of a message, so that colour is never the only signal. */
export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  accent: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  women: 'gender-female',
};
