import { defineLiveDocument } from './resources';

export const trustedContactsResource = defineLiveDocument('trustedContacts', { savedCount: 1 });
