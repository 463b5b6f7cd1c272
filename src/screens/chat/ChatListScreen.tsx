import { useTranslation } from 'react-i18next';
import { ChatRow } from '../../components/chat/ChatRow';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SkeletonRow } from '../../components/common/SkeletonRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useResource } from '../../hooks/useResource';
import { chatListResource } from '../../redux/api/chat';

export function ChatListScreen() {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const chats = useResource(chatListResource, useCurrentUser().id);
  const openNewChat = () => navigation.navigate('NewChat');

  return (
    <Screen
      title={t('title')}
      scroll={false}
      syncedAtMs={chats.syncedAtMs}
      headerRight={
        <>
          <IconButton
            icon="account-multiple-plus-outline"
            label={t('newGroup')}
            onPress={() => navigation.navigate('NewGroup')}
          />
          <IconButton
            icon="message-plus-outline"
            variant="filled"
            label={t('newChat')}
            onPress={openNewChat}
          />
        </>
      }
    >
      <PagedList
        list={chats}
        getKey={(membership) => membership.id}
        renderItem={(membership) => <ChatRow membership={membership} />}
        skeleton={<SkeletonRow />}
        empty={
          <EmptyState
            icon="forum-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('people.hintTitle'), onPress: openNewChat }}
          />
        }
      />
    </Screen>
  );
}
