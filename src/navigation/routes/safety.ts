import { CreditsScreen } from '../../screens/legal/CreditsScreen';
import { HelpScreen } from '../../screens/legal/HelpScreen';
import { PrivacyScreen } from '../../screens/legal/PrivacyScreen';
import { TermsScreen } from '../../screens/legal/TermsScreen';
import { BlockedPeopleScreen } from '../../screens/safety/BlockedPeopleScreen';
import { ReportScreen } from '../../screens/safety/ReportScreen';
import { SafetyTipsScreen } from '../../screens/safety/SafetyTipsScreen';
import { TrustedContactsScreen } from '../../screens/safety/TrustedContactsScreen';
import type { SafetyParams } from '../../types/routes/safety';
import { EVERY_STAGE, type RouteTable } from '../routeTable';

export const SAFETY_ROUTES: RouteTable<SafetyParams> = {
  Report: { getComponent: () => ReportScreen, link: 'people/:userId/report' },
  BlockedPeople: { getComponent: () => BlockedPeopleScreen, link: 'profile/blocked' },
  TrustedContacts: { getComponent: () => TrustedContactsScreen, link: 'profile/contacts' },
  SafetyTips: { getComponent: () => SafetyTipsScreen, link: 'safety', stages: EVERY_STAGE },
  Terms: { getComponent: () => TermsScreen, link: 'terms', stages: EVERY_STAGE },
  Privacy: { getComponent: () => PrivacyScreen, link: 'privacy', stages: EVERY_STAGE },
  Help: { getComponent: () => HelpScreen, link: 'help', stages: EVERY_STAGE },
  Credits: { getComponent: () => CreditsScreen, link: 'credits', stages: EVERY_STAGE },
};
