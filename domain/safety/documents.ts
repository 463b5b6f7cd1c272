/** blockLists/{uid}: the people whom this user has blocked. Private to its owner. */
export interface BlockList {
  id: string;
  blocked_ids: string[];
}

export interface SafetyCollections {
  blockLists: BlockList;
}
