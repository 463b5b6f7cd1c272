import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/common/MenuGroup';
import { MenuRow } from '../../components/common/MenuRow';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useCommand } from '../../hooks/useCommand';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES, LanguageSheet } from '../auth/LanguageSheet';

export function SettingsMenu() {
  const { t } = useTranslation(['profile', 'auth']);
  const user = useCurrentUser();
  const language = useLanguage();
  const showFailure = useFailureToast();
  const command = useCommand('setSmsNotices');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function setSmsNotices(isEnabled: boolean) {
    const result = await command.run({ sms_notices: isEnabled });
    if (!result.ok) showFailure(result.failure);
  }

  return (
    <>
      <MenuGroup title={t('menu.settings')}>
        <MenuRow
          icon="translate"
          label={t('auth:language.title')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setIsSheetVisible(true)}
        />
        <SwitchRow
          icon="message-badge-outline"
          label={t('menu.smsNotices')}
          description={t(user.verified_phone ? 'menu.smsNoticesHint' : 'menu.smsNeedsPhone')}
          value={user.verified_phone !== null && user.sms_notices}
          disabled={user.verified_phone === null || command.isRunning}
          onChange={setSmsNotices}
        />
      </MenuGroup>
      <LanguageSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
