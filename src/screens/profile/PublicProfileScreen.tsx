import { useTranslation } from 'react-i18next';
import { MessageButton } from '../../components/chat/MessageButton';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ProfileHero } from '../../components/profile/ProfileHero';
import { ProfileFallback } from '../../components/profile/ProfileFallback';
import { ReviewCard } from '../../components/profile/ReviewCard';
import { PersonMenu } from '../../components/safety/PersonMenu';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useBlockedIds } from '../../hooks/useBlockedIds';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useResource } from '../../hooks/useResource';
import { reviewsResource } from '../../redux/api/ratings';
import type { ScreenProps } from '../../types/navigation';

export function PublicProfileScreen({ route }: ScreenProps<'PublicProfile'>) {
  const { userId } = route.params;
  const { t } = useTranslation(['profile', 'common']);
  const isOwnProfile = useCurrentUser().id === userId;
  const isBlocked = useBlockedIds().includes(userId);
  const profile = useProfile(userId);
  const reviews = useResource(reviewsResource, userId);

  if (!profile.data) {
    return (
      <Screen title={t('public.title')}>
        <ProfileFallback profile={profile} />
      </Screen>
    );
  }

  return (
    <Screen
      scroll={false}
      title={t('public.title')}
      headerRight={<PersonMenu person={profile.data} />}
      syncedAtMs={profile.syncedAtMs}
      footer={
        !isOwnProfile &&
        !isBlocked && (
          <MessageButton variant="primary" userId={userId} label={t('common:message')} />
        )
      }
    >
      <PagedList
        list={reviews}
        header={<ProfileHero profile={profile.data} />}
        getKey={(rating) => rating.id}
        getSectionTitle={() => t('public.reviews')}
        renderItem={(rating) => <ReviewCard rating={rating} />}
        empty={
          <EmptyState
            icon="star-outline"
            title={t('public.noReviews')}
            message={t('public.noReviewsMessage')}
          />
        }
      />
    </Screen>
  );
}
