import { ALERT_NOTICES } from '../alerts/notices';
import { CHAT_NOTICES } from '../chat/notices';
import { MODERATION_NOTICES } from '../moderation/notices';
import { RATING_NOTICES } from '../ratings/notices';
import { RENTAL_NOTICES } from '../rentals/notices';
import { RIDE_NOTICES } from '../rides/notices';
import { WALLET_NOTICES } from '../wallet/notices';
import type { NoticeDefinition } from './definition';

const DEFINITIONS = {
  ...ALERT_NOTICES,
  ...CHAT_NOTICES,
  ...MODERATION_NOTICES,
  ...RATING_NOTICES,
  ...RENTAL_NOTICES,
  ...RIDE_NOTICES,
  ...WALLET_NOTICES,
};

export type NoticeKind = keyof typeof DEFINITIONS;

export const NOTICE_DEFINITIONS: Record<NoticeKind, NoticeDefinition> = DEFINITIONS;
