import { useTranslation } from 'react-i18next';
import { usePhoneSignIn } from '../../hooks/accounts/usePhoneSignIn';
import { PhoneCodeFlow } from './PhoneCodeFlow';

export function PhoneSignInScreen() {
  const { t } = useTranslation('auth');
  const verification = usePhoneSignIn();
  return (
    <PhoneCodeFlow
      title={t('signIn.title')}
      message={t('signIn.message')}
      initialPhone={null}
      verification={verification}
    />
  );
}
