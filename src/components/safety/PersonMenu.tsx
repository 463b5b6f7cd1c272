import type { PersonSummary } from '@ayari/domain/accounts/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockToggle } from '../../hooks/safety/useBlockToggle';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { ActionRow } from '../common/ActionRow';
import { BottomSheet } from '../common/BottomSheet';
import { IconButton } from '../common/IconButton';
import { MenuGroup } from '../common/MenuGroup';

interface PersonMenuProps {
  person: Pick<PersonSummary, 'id' | 'display_name'>;
  /** The conversation whose messages a report copies as evidence. */
  conversationId?: string;
}

/** A header button with Report and Block or Unblock. Renders nothing for the current user. */
export function PersonMenu({ person, conversationId }: PersonMenuProps) {
  const { t } = useTranslation('safety');
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const [isVisible, setIsVisible] = useState(false);
  const { isBlocked, isRunning, toggleBlock } = useBlockToggle(person.id, person.display_name);

  function handleReport() {
    setIsVisible(false);
    navigation.navigate('Report', { userId: person.id, conversationId });
  }

  function handleBlockToggle() {
    setIsVisible(false);
    void toggleBlock();
  }

  if (person.id === user.id) return null;
  return (
    <>
      <IconButton icon="dots-vertical" label={t('menu.open')} onPress={() => setIsVisible(true)} />
      <BottomSheet
        visible={isVisible}
        title={person.display_name}
        onClose={() => setIsVisible(false)}
      >
        <MenuGroup>
          <ActionRow
            icon="flag-outline"
            label={t('menu.report')}
            description={t('menu.reportHint')}
            onPress={handleReport}
          />
          <ActionRow
            icon={isBlocked ? 'account-check-outline' : 'account-cancel-outline'}
            tone={isBlocked ? 'accent' : 'danger'}
            label={t(isBlocked ? 'unblock.action' : 'block.action')}
            description={t(isBlocked ? 'menu.unblockHint' : 'menu.blockHint')}
            disabled={isRunning}
            onPress={handleBlockToggle}
          />
        </MenuGroup>
      </BottomSheet>
    </>
  );
}
