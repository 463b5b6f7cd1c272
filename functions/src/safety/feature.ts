import type { safetyContract } from '@ayari/domain/safety/contract';
import type { Feature } from '../core/feature';
import { blockUser, unblockUser } from './blocks';
import { eraseUser } from './eraseUser';
import { reportUser } from './reportUser';
import { addTrustedContact, removeTrustedContact } from './trustedContacts';

export const safetyFeature: Feature<keyof typeof safetyContract> = {
  handlers: { addTrustedContact, removeTrustedContact, blockUser, unblockUser, reportUser },
  eraseUser,
};
