import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { useToast } from './useToast';

/** Opens the share sheet. Where there is none, as in many desktop browsers, it copies the text. */
export function useShareText(): (message: string) => Promise<void> {
  const { t } = useTranslation('common');
  const showToast = useToast();
  return async (message) => {
    try {
      await Share.share({ message });
    } catch (error) {
      // A browser rejects with AbortError when the user dismisses its share sheet.
      if (error instanceof Error && error.name === 'AbortError') return;
      if (await setStringAsync(message)) showToast({ message: t('copied') });
    }
  };
}
