import type { ChatRefusalCode } from '@ayari/domain/chat/contract';
import type { RefusalTexts } from './refusalTexts';

export const chatRefusals: RefusalTexts<ChatRefusalCode> = {};
