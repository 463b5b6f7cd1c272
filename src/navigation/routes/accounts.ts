import { PhoneSignInScreen } from '../../screens/auth/PhoneSignInScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { VerifyPhoneScreen } from '../../screens/auth/VerifyPhoneScreen';
import { ProfileSetupScreen } from '../../screens/profile/ProfileSetupScreen';
import type { AccountParams } from '../../types/routes/accounts';
import type { RouteTable } from '../routeTable';

export const ACCOUNT_ROUTES: RouteTable<AccountParams> = {
  SignIn: { getComponent: () => SignInScreen, link: 'sign-in', stages: ['signed_out'] },
  PhoneSignIn: {
    getComponent: () => PhoneSignInScreen,
    link: 'sign-in/phone',
    stages: ['signed_out'],
  },
  ProfileSetup: { getComponent: () => ProfileSetupScreen, link: 'welcome', stages: ['setup'] },
  VerifyPhone: { getComponent: () => VerifyPhoneScreen, link: 'profile/phone' },
};
