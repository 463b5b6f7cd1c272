import type { Feature } from '../core/feature';
import { notifyStanding } from './notifyStanding';
import { runModeratorAction } from './runModeratorAction';

export const moderationFeature: Feature = {
  handlers: {},
  triggers: { runModeratorAction },
  suspendUser: notifyStanding,
  restoreUser: notifyStanding,
};
