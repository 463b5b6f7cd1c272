import type { chatContract } from '@ayari/domain/chat/contract';
import type { Feature } from '../core/feature';
import { openDirectChat } from './directChats';
import {
  addGroupMembers,
  createGroup,
  leaveGroup,
  removeGroupMember,
  renameGroup,
  setGroupAdmin,
} from './groups';
import { propagateReadMarker, setChatMuted } from './memberships';
import { propagateMessage } from './propagateMessage';
import { purgeConversation } from './purgeConversation';
import { eraseChatUser, refreshChatPeer, releaseAdminRoles } from './userHooks';

export const chatFeature: Feature<keyof typeof chatContract> = {
  handlers: {
    openDirectChat,
    setChatMuted,
    createGroup,
    renameGroup,
    addGroupMembers,
    removeGroupMember,
    setGroupAdmin,
    leaveGroup,
  },
  triggers: { propagateMessage, propagateReadMarker, purgeConversation },
  refreshPerson: refreshChatPeer,
  suspendUser: releaseAdminRoles,
  eraseUser: eraseChatUser,
};
