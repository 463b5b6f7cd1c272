import type { Membership } from '@ayari/domain/chat/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/chat/useMembership';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState } from '../common/EmptyState';
import { LoadableFallback } from '../common/LoadableFallback';
import { Screen } from '../common/Screen';
import { SkeletonRow } from '../common/SkeletonRow';

interface MembershipGateProps {
  conversationId: string;
  /** Renders the whole screen. */
  children: (membership: Membership) => ReactNode;
}

/** Shows the loading, error and non-member states of any screen about one conversation. */
export function MembershipGate({ conversationId, children }: MembershipGateProps) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const membership = useMembership(conversationId);
  if (membership.data) return children(membership.data);

  return (
    <Screen title={t('title')}>
      {membership.data === null ? (
        <EmptyState
          icon="message-lock-outline"
          tone="neutral"
          title={t('room.missingTitle')}
          message={t('room.missingMessage')}
          action={{
            label: t('room.backToChats'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Chat' }),
          }}
        />
      ) : (
        <LoadableFallback loadable={membership} skeleton={<SkeletonRow />} />
      )}
    </Screen>
  );
}
