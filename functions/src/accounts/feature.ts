import type { accountContract } from '@ayari/domain/accounts/contract';
import type { Feature } from '../core/feature';

export const accountFeature: Feature<keyof typeof accountContract> = {
  handlers: {},
};
