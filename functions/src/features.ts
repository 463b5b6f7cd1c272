import type { CallableName } from '@ayari/domain/contract';
import { accountFeature } from './accounts/feature';
import { alertFeature } from './alerts/feature';
import { chatFeature } from './chat/feature';
import { moderationFeature } from './moderation/feature';
import { photoFeature } from './photos/feature';
import { ratingFeature } from './ratings/feature';
import { rentalFeature } from './rentals/feature';
import { rideFeature } from './rides/feature';
import { safetyFeature } from './safety/feature';
import { walletFeature } from './wallet/feature';
import type { Feature } from './core/feature';
import type { Handlers } from './core/handler';

export const FEATURES: Feature[] = [
  accountFeature,
  alertFeature,
  chatFeature,
  moderationFeature,
  photoFeature,
  ratingFeature,
  rentalFeature,
  rideFeature,
  safetyFeature,
  walletFeature,
];

export const HANDLERS: Handlers<CallableName> = {
  ...accountFeature.handlers,
  ...alertFeature.handlers,
  ...chatFeature.handlers,
  ...photoFeature.handlers,
  ...ratingFeature.handlers,
  ...rentalFeature.handlers,
  ...rideFeature.handlers,
  ...safetyFeature.handlers,
  ...walletFeature.handlers,
};
