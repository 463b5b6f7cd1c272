import type { Membership } from '@ayari/domain/chat/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useCommand } from '../../hooks/useCommand';
import { useIsOffline } from '../../hooks/useIsOffline';
import { SwitchRow } from '../common/SwitchRow';

export function MuteSwitch({ membership }: { membership: Membership }) {
  const { t } = useTranslation('chat');
  const isOffline = useIsOffline();
  const command = useCommand('setChatMuted');
  const showFailure = useFailureToast();
  const [requestedValue, setRequestedValue] = useState(membership.is_muted);

  async function setMuted(isMuted: boolean) {
    setRequestedValue(isMuted);
    const result = await command.run({
      conversation_id: membership.conversation_id,
      is_muted: isMuted,
    });
    if (!result.ok) showFailure(result.failure);
  }

  return (
    <SwitchRow
      icon="bell-off-outline"
      label={t('details.mute')}
      description={t('details.muteDescription')}
      value={command.isRunning ? requestedValue : membership.is_muted}
      disabled={isOffline || command.isRunning}
      onChange={setMuted}
    />
  );
}
