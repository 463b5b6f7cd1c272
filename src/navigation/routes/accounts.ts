import { PhoneSignInScreen } from '../../screens/auth/PhoneSignInScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { VerifyPhoneScreen } from '../../screens/auth/VerifyPhoneScreen';
import { DeleteAccountScreen } from '../../screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';
import { ProfileSetupScreen } from '../../screens/profile/ProfileSetupScreen';
import { PublicProfileScreen } from '../../screens/profile/PublicProfileScreen';
import { RateScreen } from '../../screens/profile/RateScreen';
import { SuspendedScreen } from '../../screens/session/SuspendedScreen';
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
  Suspended: { getComponent: () => SuspendedScreen, link: 'suspended', stages: ['suspended'] },
  EditProfile: { getComponent: () => EditProfileScreen, link: 'profile/edit' },
  VerifyPhone: { getComponent: () => VerifyPhoneScreen, link: 'profile/phone' },
  DeleteAccount: {
    getComponent: () => DeleteAccountScreen,
    link: 'delete-account',
    stages: ['setup', 'active', 'suspended'],
  },
  PublicProfile: { getComponent: () => PublicProfileScreen, link: 'people/:userId' },
  Rate: { getComponent: () => RateScreen, link: 'people/:userId/rate/:contextType/:contextId' },
};
