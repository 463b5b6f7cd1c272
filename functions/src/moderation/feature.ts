import type { Feature } from '../core/feature';

export const moderationFeature: Feature = {
  handlers: {},
};
