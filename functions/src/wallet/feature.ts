import type { walletContract } from '@ayari/domain/wallet/contract';
import type { Feature } from '../core/feature';

export const walletFeature: Feature<keyof typeof walletContract> = {
  handlers: {},
};
