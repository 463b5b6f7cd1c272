import type { AccountRefusalCode } from '@ayari/domain/accounts/contract';
import type { RefusalTexts } from './refusalTexts';

export const accountRefusals: RefusalTexts<AccountRefusalCode> = {};
