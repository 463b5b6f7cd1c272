import { LegalPage } from '../../components/legal/LegalPage';

export function TermsScreen() {
  return <LegalPage page="terms" />;
}
