import { useTranslation } from 'react-i18next';
import { useSupportEmail } from '../../hooks/legal/useSupportEmail';
import { useSession } from '../../hooks/useSession';
import { MenuGroup } from '../common/MenuGroup';
import { LinkRow } from './LinkRow';

export function SupportContact() {
  const { t } = useTranslation('legal');
  const { uid } = useSession();
  const email = useSupportEmail();
  const subject = uid === null ? 'Ayari' : t('contact.reference', { id: uid });
  return (
    <MenuGroup>
      <LinkRow
        icon="email-outline"
        label={t('contact.title')}
        description={email}
        url={`mailto:${email}?subject=${encodeURIComponent(subject)}`}
      />
    </MenuGroup>
  );
}
