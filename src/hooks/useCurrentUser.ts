import type { User } from '@ayari/domain/accounts/documents';
import { createContext, use } from 'react';

export const CurrentUserContext = createContext<User | null>(null);

/** For screens of the `active` and `suspended` stages, where the user's document is loaded. */
export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser needs a session stage of active or suspended');
  return user;
}
