import type { SafetyRefusalCode } from '@ayari/domain/safety/contract';
import type { RefusalTexts } from './refusalTexts';

export const safetyRefusals: RefusalTexts<SafetyRefusalCode> = {};
