import type { alertContract } from '@ayari/domain/alerts/contract';
import type { chatContract } from '@ayari/domain/chat/contract';
import type { photoContract } from '@ayari/domain/photos/contract';
import type { ratingContract } from '@ayari/domain/ratings/contract';
import type { safetyContract } from '@ayari/domain/safety/contract';

import { createPlainImage } from '../../support/photos';
import { buildDateRange } from '../../support/rentals';
import { TOWN_IDS } from '../../support/rides';
import { pickTarget, pickUser, type CallGenerators, type Context } from './context';

type CommunityContract = typeof alertContract &
  typeof chatContract &
  typeof photoContract &
  typeof ratingContract &
  typeof safetyContract;

const CONTACT_PHONE = '+2348051234567';

function buildUserCall<Input>(context: Context, input: Input) {
  return { uid: pickUser(context).id, input };
}

function buildPeerCall(context: Context) {
  return buildUserCall(context, { user_id: pickUser(context).id });
}

function pickGroup({ state, random }: Context) {
  return pickTarget(random, state.conversations, ({ kind }) => kind === 'group');
}

function buildAdminCall<Fields>(context: Context, fields: Fields) {
  const group = pickGroup(context);
  return group && { uid: group.admin_id, input: { conversation_id: group.id, ...fields } };
}

function buildMemberCall(context: Context) {
  const group = pickGroup(context);
  if (!group) return undefined;
  const user_id = context.random.pickValue(...group.member_ids);
  return { uid: group.admin_id, input: { conversation_id: group.id, user_id } };
}

export const COMMUNITY_GENERATORS: CallGenerators<CommunityContract> = {
  openDirectChat: { weight: 1, buildCall: buildPeerCall },
  setChatMuted: { weight: 1, buildCall: (context) => buildAdminCall(context, { is_muted: true }) },
  createGroup: {
    weight: 1,
    buildCall: (context) =>
      buildUserCall(context, {
        name: 'Traders',
        user_ids: [pickUser(context).id, pickUser(context).id],
      }),
  },
  renameGroup: { weight: 1, buildCall: (context) => buildAdminCall(context, { name: 'Drivers' }) },
  addGroupMembers: {
    weight: 1,
    buildCall: (context) => buildAdminCall(context, { user_ids: [pickUser(context).id] }),
  },
  removeGroupMember: { weight: 1, buildCall: buildMemberCall },
  setGroupAdmin: { weight: 1, buildCall: buildMemberCall },
  leaveGroup: { weight: 1, buildCall: (context) => buildAdminCall(context, {}) },
  blockUser: { weight: 1, buildCall: buildPeerCall },
  unblockUser: { weight: 1, buildCall: buildPeerCall },
  reportUser: {
    weight: 1,
    buildCall: (context) =>
      buildUserCall(context, {
        user_id: pickUser(context).id,
        conversation_id: null,
        message_id: null,
        category: 'fraud' as const,
        details: 'Asked me to pay outside the app.',
        also_block: context.random.pickBoolean(),
      }),
  },
  addTrustedContact: {
    weight: 1,
    buildCall: (context) => buildUserCall(context, { name: 'Mama', phone: CONTACT_PHONE }),
  },
  removeTrustedContact: {
    weight: 1,
    buildCall: (context) => buildUserCall(context, { phone: CONTACT_PHONE }),
  },
  createRouteAlert: {
    weight: 1,
    buildCall: (context) =>
      buildUserCall(context, {
        from_town: TOWN_IDS.lagos,
        to_town: context.random.pickValue(TOWN_IDS.ibadan, TOWN_IDS.ore),
        date: buildDateRange(context.server.clock.now(), 0, 2).end_date,
        seats: 1,
        women_only: false,
      }),
  },
  removeRouteAlert: {
    weight: 1,
    buildCall({ state, random }) {
      const alert = random.pickItem(state.routeAlerts);
      return alert && { uid: alert.user_id, input: { alert_id: alert.id } };
    },
  },
  uploadPhoto: {
    weight: 1,
    async buildCall(context) {
      const bytes = await createPlainImage().jpeg().toBuffer();
      return buildUserCall(context, { base64: bytes.toString('base64') });
    },
  },
  rate: {
    weight: 3,
    buildCall({ state, random }) {
      const trip = pickTarget(
        random,
        [...state.bookings, ...state.rentals],
        ({ status }) => status === 'completed' || status === 'returned',
      );
      if (!trip) return undefined;
      const isBooking = 'ride_id' in trip;
      const partyIds = isBooking
        ? [trip.driver_id, trip.passenger_id]
        : [trip.owner_id, trip.borrower_id];
      return {
        uid: random.pickValue(...partyIds),
        input: {
          context_type: isBooking ? 'booking' : 'rental',
          context_id: trip.id,
          stars: random.pickInteger(1, 5),
          comment: '',
        },
      };
    },
  },
};
