import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

/** Replaces a screen whose link names nothing that the user can see. */
export function BrokenLinkScreen({ title, heading }: { title: string; heading: string }) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="link-variant-off"
        tone="neutral"
        title={heading}
        message={t('detail.missingMessage')}
        action={{ label: t('find.title'), onPress: () => navigation.replace('FindRide') }}
      />
    </Screen>
  );
}
