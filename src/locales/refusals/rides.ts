import type { RideRefusalCode } from '@ayari/domain/rides/contract';
import type { RefusalTexts } from './refusalTexts';

export const rideRefusals: RefusalTexts<RideRefusalCode> = {};
