import type { Profile } from '@ayari/domain/accounts/documents';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/accounts/useProfile';
import { PersonRow } from '../common/PersonRow';
import { SkeletonRow } from '../common/SkeletonRow';
import { StatusPill } from '../common/StatusPill';

interface MemberRowProps {
  uid: string;
  isAdmin: boolean;
  isCurrentUser: boolean;
  onPress: (member: Profile) => void;
}

export function MemberRow({ uid, isAdmin, isCurrentUser, onPress }: MemberRowProps) {
  const { t } = useTranslation('chat');
  const { data: member, failure } = useProfile(uid);
  if (member === undefined && !failure) return <SkeletonRow />;
  if (!member) return null;
  return (
    <PersonRow
      person={member}
      subtitle={isCurrentUser ? t('you') : undefined}
      onPress={isCurrentUser ? undefined : () => onPress(member)}
      right={isAdmin && <StatusPill label={t('group.admin')} tone="accent" />}
    />
  );
}
