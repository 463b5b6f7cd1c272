import type { AlertRefusalCode } from '@ayari/domain/alerts/contract';
import type { RefusalTexts } from './refusalTexts';

export const alertRefusals: RefusalTexts<AlertRefusalCode> = {};
