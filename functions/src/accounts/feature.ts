import type { accountContract } from '@ayari/domain/accounts/contract';
import type { Feature } from '../core/feature';
import { deleteAccount } from './deleteAccount';
import { eraseAccount } from './eraseAccount';
import { saveProfile } from './saveProfile';
import { sendSignInCode } from './sendSignInCode';
import { setLanguage, setSmsNotices } from './settings';
import { verifyPhone } from './verifyPhone';
import { verifySignInCode } from './verifySignInCode';

export const accountFeature: Feature<keyof typeof accountContract> = {
  handlers: {
    sendSignInCode,
    verifySignInCode,
    verifyPhone,
    saveProfile,
    setLanguage,
    setSmsNotices,
    deleteAccount,
  },
  eraseUser: eraseAccount,
};
