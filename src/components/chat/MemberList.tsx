import type { Profile } from '@ayari/domain/accounts/documents';
import type { Conversation } from '@ayari/domain/chat/documents';
import { LIMITS } from '@ayari/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { MemberActionsSheet } from './MemberActionsSheet';
import { MemberRow } from './MemberRow';

/** The user, the admin, then the others. Each row costs a read, so they come a page at a time. */
export function MemberList({ group }: { group: Conversation }) {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  const uid = useCurrentUser().id;
  const [visibleCount, setVisibleCount] = useState<number>(LIMITS.pageSize);
  const [selectedMember, setSelectedMember] = useState<Profile | null>(null);
  const memberIds = [...new Set([uid, group.admin_id ?? uid, ...group.member_ids])];

  function selectMember(member: Profile) {
    if (group.admin_id === uid) setSelectedMember(member);
    else navigation.navigate('PublicProfile', { userId: member.id });
  }

  return (
    <Section title={t('group.members', { count: group.member_ids.length })}>
      <Card gap="lg">
        {memberIds.slice(0, visibleCount).map((id) => (
          <MemberRow
            key={id}
            uid={id}
            isAdmin={id === group.admin_id}
            isCurrentUser={id === uid}
            onPress={selectMember}
          />
        ))}
        {memberIds.length > visibleCount && (
          <Button
            variant="text"
            label={t('common:showMore')}
            onPress={() => setVisibleCount(visibleCount + LIMITS.pageSize)}
          />
        )}
      </Card>
      {selectedMember && (
        <MemberActionsSheet
          conversationId={group.id}
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Section>
  );
}
