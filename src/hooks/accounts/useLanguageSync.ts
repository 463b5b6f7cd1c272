import type { Language } from '@ayari/domain/languages';
import { useEffect, useRef } from 'react';
import { sendCommand } from '../../redux/sendCommand';
import { useCurrentUser } from '../useCurrentUser';
import { useIsOffline } from '../useIsOffline';
import { useLanguage } from '../useLanguage';
import { useAppDispatch } from '../useStore';

/** Tells the server the app's language, which SMS and push then use. */
export function useLanguageSync(): void {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const isOffline = useIsOffline();
  // Read once: two phones that followed the live value would overwrite each other in a loop.
  const sentLanguage = useRef<Language | null>(useCurrentUser().language);

  useEffect(() => {
    if (isOffline || language === sentLanguage.current) return;
    sentLanguage.current = language;
    void dispatch(sendCommand('setLanguage', { language })).then((result) => {
      if (!result.ok) sentLanguage.current = null;
    });
  }, [dispatch, language, isOffline]);
}
