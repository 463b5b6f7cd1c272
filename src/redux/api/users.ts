import { defineLiveDocument } from './resources';

export const userResource = defineLiveDocument('users', { savedCount: 1 });
export const profileResource = defineLiveDocument('profiles', { savedCount: 10 });
export const blockListResource = defineLiveDocument('blockLists', { savedCount: 1 });
