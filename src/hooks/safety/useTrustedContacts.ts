import type { TrustedContact } from '@ayari/domain/safety/documents';
import { trustedContactsResource } from '../../redux/api/safety';
import type { Loadable } from '../../types/loadable';
import { useCurrentUser } from '../useCurrentUser';
import { useResource } from '../useResource';

/** Also runs for the whole session, so that SOS has an offline copy of the contacts. */
export function useTrustedContacts(): Loadable<TrustedContact[]> {
  const list = useResource(trustedContactsResource, useCurrentUser().id);
  return { ...list, data: list.data === null ? [] : list.data?.contacts };
}
