import type { chatContract } from '@ayari/domain/chat/contract';
import type { Feature } from '../core/feature';

export const chatFeature: Feature<keyof typeof chatContract> = {
  handlers: {},
};
