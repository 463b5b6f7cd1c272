import type { WalletRefusalCode } from '@ayari/domain/wallet/contract';
import type { RefusalTexts } from './refusalTexts';

export const walletRefusals: RefusalTexts<WalletRefusalCode> = {};
