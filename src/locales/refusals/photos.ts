import type { PhotoRefusalCode } from '@ayari/domain/photos/contract';
import type { RefusalTexts } from './refusalTexts';

export const photoRefusals: RefusalTexts<PhotoRefusalCode> = {};
