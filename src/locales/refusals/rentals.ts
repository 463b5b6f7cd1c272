import type { RentalRefusalCode } from '@ayari/domain/rentals/contract';
import type { RefusalTexts } from './refusalTexts';

export const rentalRefusals: RefusalTexts<RentalRefusalCode> = {};
