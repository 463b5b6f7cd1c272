export interface BlockedPerson {
  id: string;
  /** The name at the time of the block. Empty once the account has been deleted. */
  name: string;
}

/** blockLists/{uid}: the people whom this user has blocked. Private to its owner. */
export interface BlockList {
  id: string;
  /** The ids of `blocked_people`, for the rules and for queries. */
  blocked_ids: string[];
  /** Most recently blocked first. */
  blocked_people: BlockedPerson[];
}

export interface TrustedContact {
  name: string;
  /** E.164, and unique within a list. */
  phone: string;
}

/** trustedContacts/{uid}: the recipients of this user's SOS message. Private to its owner. */
export interface TrustedContactList {
  id: string;
  contacts: TrustedContact[];
}

export interface SafetyCollections {
  blockLists: BlockList;
  trustedContacts: TrustedContactList;
}
