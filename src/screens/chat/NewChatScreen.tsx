import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ContactList } from '../../components/chat/ContactList';
import { ContactRow } from '../../components/chat/ContactRow';
import { Icon } from '../../components/common/Icon';
import { MenuGroup } from '../../components/common/MenuGroup';
import { MenuRow } from '../../components/common/MenuRow';
import { Screen } from '../../components/common/Screen';
import { colors } from '../../constants/theme';
import { useDirectChat } from '../../hooks/chat/useDirectChat';
import type { ScreenProps } from '../../types/navigation';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>) {
  const { t } = useTranslation(['chat', 'common']);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { openChat, isOpening } = useDirectChat((conversationId) =>
    navigation.replace('ChatRoom', { conversationId }),
  );

  function selectContact(id: string) {
    setSelectedId(id);
    void openChat(id);
  }

  return (
    <Screen title={t('newChat')} scroll={false}>
      <ContactList
        autoFocus
        shortcut={
          <MenuGroup>
            <MenuRow
              icon="account-multiple-plus-outline"
              label={t('newGroup')}
              onPress={() => navigation.replace('NewGroup')}
            />
          </MenuGroup>
        }
        renderContact={(contact) => (
          <ContactRow
            contact={contact}
            disabled={isOpening}
            onPress={() => selectContact(contact.id)}
            right={
              isOpening && selectedId === contact.id ? (
                <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />
              ) : (
                <Icon name="chevron-right" tone="muted" />
              )
            }
          />
        )}
      />
    </Screen>
  );
}
