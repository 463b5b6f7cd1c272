import type { alertContract } from '@ayari/domain/alerts/contract';
import type { Feature } from '../core/feature';

export const alertFeature: Feature<keyof typeof alertContract> = {
  handlers: {},
};
