import type { CollectionName } from '@ayari/domain/collections';

import { buildUserFields, CONVERSATION_PATH } from './ruleCase';

/** `suspended` is the owner after a suspension. `otherParty` shares a trip or a chat with the owner. */
export const ACTORS = ['signedOut', 'stranger', 'otherParty', 'owner', 'suspended'] as const;
export type Actor = (typeof ACTORS)[number];

export const OPERATIONS = ['get', 'list', 'update', 'delete', 'create'] as const;
export type Operation = (typeof OPERATIONS)[number];

/** A document of the owner's, and who may do what with it. An omitted operation is refused to all. */
export interface Access extends Partial<Record<Operation, Actor[]>> {
  parentPath?: string;
  fields: Record<string, unknown>;
  /** The fields that `update` writes. */
  changes?: Record<string, unknown>;
}

const OWNER: Actor[] = ['owner', 'suspended'];
const BOTH_PARTIES: Actor[] = [...OWNER, 'otherParty'];
const SIGNED_IN: Actor[] = [...BOTH_PARTIES, 'stranger'];

const OWNER_READS: Access = { fields: { user_id: 'owner' }, get: OWNER, list: OWNER };
const SERVER_ONLY: Access = { fields: { user_id: 'owner', owner_id: 'owner' } };

const BOOKING_PARTIES = { passenger_id: 'owner', driver_id: 'otherParty' };
const RENTAL_PARTIES = { owner_id: 'owner', borrower_id: 'otherParty' };

export const MESSAGE_FIELDS = {
  sender_id: 'owner',
  sender_name: buildUserFields().display_name,
  text: 'Hello',
  photo_url: null,
  event: null,
};

export const ACCESS_TABLE: Record<CollectionName | 'towns', Access> = {
  users: { fields: { phone: '+2348021234567' }, get: OWNER },
  signUps: { fields: { verified_phone: '+2348021234567' }, get: OWNER },
  profiles: { fields: { rating_count: 0 }, get: SIGNED_IN, list: SIGNED_IN },
  ratings: {
    fields: { from_user: 'owner', to_user: 'otherParty', is_hidden: false },
    get: SIGNED_IN,
    list: SIGNED_IN,
  },
  blockLists: { fields: { blocked_ids: ['otherParty'] }, get: OWNER },
  trustedContacts: { fields: { contacts: [{ name: 'Mama' }] }, get: OWNER },
  notices: {
    fields: { user_id: 'owner', is_read: false },
    changes: { is_read: true },
    get: OWNER,
    list: OWNER,
    update: OWNER,
  },

  rides: { fields: { driver_id: 'owner', women_only: false }, get: SIGNED_IN, list: SIGNED_IN },
  rideManifests: { fields: { driver_id: 'owner' }, get: OWNER },
  bookings: { fields: BOOKING_PARTIES, get: BOTH_PARTIES, list: BOTH_PARTIES },
  tripCards: { fields: BOOKING_PARTIES, get: OWNER, list: OWNER },
  routePrices: { fields: { typical_price: 500 }, get: SIGNED_IN },
  routeAlerts: OWNER_READS,

  cars: { fields: { owner_id: 'owner', is_listed: true }, get: SIGNED_IN, list: SIGNED_IN },
  carRecords: { fields: { owner_id: 'owner' }, get: OWNER },
  rentals: { fields: RENTAL_PARTIES, get: BOTH_PARTIES, list: BOTH_PARTIES },
  rentalPlates: { fields: RENTAL_PARTIES, get: BOTH_PARTIES },

  conversations: {
    fields: { member_ids: ['owner', 'otherParty'], admin_id: 'owner' },
    get: BOTH_PARTIES,
  },
  memberships: { ...OWNER_READS, fields: { user_id: 'owner', peer_id: 'otherParty' } },
  messages: {
    parentPath: CONVERSATION_PATH,
    fields: MESSAGE_FIELDS,
    get: BOTH_PARTIES,
    list: BOTH_PARTIES,
    create: ['owner'],
  },
  readMarkers: {
    parentPath: CONVERSATION_PATH,
    fields: { read_at: new Date(1000) },
    changes: { read_at: new Date(2000) },
    get: BOTH_PARTIES,
    list: BOTH_PARTIES,
    update: OWNER,
  },

  balances: OWNER_READS,
  walletTx: OWNER_READS,
  topUps: OWNER_READS,
  recharges: OWNER_READS,
  withdrawals: OWNER_READS,

  reports: { fields: { reporter_id: 'owner', target_user: 'otherParty' } },
  moderatorActions: SERVER_ONLY,
  suspensions: SERVER_ONLY,
  photos: SERVER_ONLY,
  photoFiles: SERVER_ONLY,
  signInCodes: SERVER_ONLY,
  signInCounters: SERVER_ONLY,
  phoneLinks: SERVER_ONLY,
  usage: SERVER_ONLY,
  requests: SERVER_ONLY,
  balanceChecks: SERVER_ONLY,
  towns: SERVER_ONLY,
};
