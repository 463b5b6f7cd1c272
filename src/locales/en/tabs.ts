export const tabs = {
  Home: 'Home',
  Chat: 'Chat',
  Wallet: 'Wallet',
  Profile: 'Profile',
} as const;
