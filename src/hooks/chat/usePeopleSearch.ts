import type { Profile } from '@ayari/domain/accounts/documents';
import { splitNameWords } from '@ayari/domain/accounts/nameSearch';
import { LIMITS } from '@ayari/domain/limits';
import { useEffect, useState } from 'react';
import { peopleSearchResource } from '../../redux/api/chat';
import type { LoadableList } from '../../types/loadable';
import { useResource } from '../useResource';

/** Each search is billed, so one is sent only when typing pauses. */
const DEBOUNCE_MS = 350;

/** The profiles whose names match `text`, or null while `text` has no word. */
export function usePeopleSearch(text: string): LoadableList<Profile> | null {
  const words = splitNameWords(text.trim().slice(0, LIMITS.nameLength)).join(' ');
  const [debouncedWords, setDebouncedWords] = useState(words);

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedWords(words), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [words]);

  const results = useResource(peopleSearchResource, debouncedWords || null);
  return words === '' ? null : results;
}
