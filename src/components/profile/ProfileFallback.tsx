import type { Profile } from '@ayari/domain/accounts/documents';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '../../types/loadable';
import { EmptyState } from '../common/EmptyState';
import { LoadableFallback } from '../common/LoadableFallback';

/** The state of a profile that has not loaded, or no longer exists. */
export function ProfileFallback({ profile }: { profile: Loadable<Profile | null> }) {
  const { t } = useTranslation('profile');
  if (profile.data === undefined) return <LoadableFallback loadable={profile} />;
  return (
    <EmptyState
      icon="account-off-outline"
      tone="neutral"
      title={t('public.goneTitle')}
      message={t('public.goneMessage')}
    />
  );
}
