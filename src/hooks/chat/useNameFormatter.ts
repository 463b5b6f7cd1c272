import { useTranslation } from 'react-i18next';

/** Chat documents hold an empty name for a deleted account. */
export function useNameFormatter(): (name: string) => string {
  const { t } = useTranslation('chat');
  return (name) => name || t('deletedAccount');
}
