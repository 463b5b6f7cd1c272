import { LegalPage } from '../../components/legal/LegalPage';

export function PrivacyScreen() {
  return <LegalPage page="privacy" />;
}
