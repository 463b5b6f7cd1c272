import type { Membership } from '@ayari/domain/chat/documents';
import { useTranslation } from 'react-i18next';
import { ChatAvatar } from '../../components/chat/ChatAvatar';
import { GroupSettings } from '../../components/chat/GroupSettings';
import { MembershipGate } from '../../components/chat/MembershipGate';
import { MuteSwitch } from '../../components/chat/MuteSwitch';
import { LoadableView } from '../../components/common/LoadableView';
import { MenuGroup } from '../../components/common/MenuGroup';
import { MenuRow } from '../../components/common/MenuRow';
import { Screen } from '../../components/common/Screen';
import { Stack } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { useNameFormatter } from '../../hooks/chat/useNameFormatter';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useResource } from '../../hooks/useResource';
import { conversationResource } from '../../redux/api/chat';
import type { ScreenProps } from '../../types/navigation';

function ChatDetails({ membership }: { membership: Membership }) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const formatName = useNameFormatter();
  const isGroup = membership.kind === 'group';
  const conversation = useResource(
    conversationResource,
    isGroup ? membership.conversation_id : null,
  );
  const peerId = membership.peer_id;

  return (
    <Screen title={t('details.title')} syncedAtMs={conversation.syncedAtMs}>
      <Stack align="center">
        <ChatAvatar membership={membership} size={80} />
        <Text variant="heading" align="center">
          {formatName(membership.title)}
        </Text>
      </Stack>
      {isGroup ? (
        <LoadableView loadable={conversation}>
          {(group) => group && <GroupSettings group={group} membership={membership} />}
        </LoadableView>
      ) : (
        <MenuGroup>
          {peerId !== null && (
            <MenuRow
              icon="account-outline"
              label={t('viewProfile')}
              onPress={() => navigation.navigate('PublicProfile', { userId: peerId })}
            />
          )}
          <MuteSwitch membership={membership} />
        </MenuGroup>
      )}
    </Screen>
  );
}

export function ChatDetailsScreen({ route }: ScreenProps<'ChatDetails'>) {
  return (
    <MembershipGate conversationId={route.params.conversationId}>
      {(membership) => <ChatDetails membership={membership} />}
    </MembershipGate>
  );
}
