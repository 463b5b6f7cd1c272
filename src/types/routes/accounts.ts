export type AccountParams = {
  SignIn: undefined;
  PhoneSignIn: undefined;
  ProfileSetup: undefined;
  EditProfile: undefined;
  VerifyPhone: undefined;
  Suspended: undefined;
  DeleteAccount: undefined;
  PublicProfile: { userId: string };
  Rate: { contextType: 'booking' | 'rental'; contextId: string; userId: string };
};
