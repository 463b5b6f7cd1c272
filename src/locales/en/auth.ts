export const auth = {
  tagline: 'Go further, together.',
  highlights: {
    rides: {
      title: 'Share the road',
      text: 'City to city, women-only too',
    },
    cars: {
      title: 'Borrow a car',
      text: 'From a neighbour, no paperwork',
    },
    wallet: {
      title: 'Pay from one wallet',
      text: 'Trips, airtime and electricity',
    },
  },
  withPhone: 'Continue with phone',
  withGoogle: 'Continue with Google',
  googleFailed: 'Google sign-in didn’t finish. Try again, or use your phone number.',
  unreachable: 'We couldn’t reach Ayari. Check your connection and try again.',
  agreement: 'By continuing you accept our terms and privacy policy.',
  links: {
    Terms: 'Terms',
    Privacy: 'Privacy',
    Help: 'Help',
  },
  language: {
    title: 'Language',
    change: 'Language: {{name}}',
    device: 'Same as my phone',
  },
  signIn: {
    title: 'Sign in',
    message: 'New to Ayari or coming back, we’ll text you a code. There is no password.',
  },
  phone: {
    heading: 'What’s your number?',
    label: 'Phone number',
    hint: 'Other people on Ayari never see it.',
    send: 'Send code',
  },
  code: {
    heading: 'Enter your code',
    sentTo: 'We sent {{digits}} digits by SMS to {{phone}}.',
    label: 'Code',
    hint: 'Never share it. Nobody from Ayari will ask for it.',
    incomplete: 'Enter all {{digits}} digits.',
    verify: 'Verify',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    resent: 'New code sent. The old one no longer works.',
    changeNumber: 'Change number',
  },
  verifyPhone: {
    title: 'Verify phone',
    message:
      'A verified number adds a tick to your profile. You can then sign in with it and withdraw money to it.',
    changeTitle: 'Change sign-in number',
    changeMessage: 'Your new number replaces {{phone}} for signing in, withdrawals and SMS.',
    done: 'Your number is verified',
    doneMessage: 'You can now sign in with {{phone}} and withdraw money to it.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Ayari?',
    message:
      'Your trips and money stay in your account. Drafts, unsent messages and offline copies are removed from this phone.',
  },
  suspended: {
    title: 'Your account is suspended',
    message:
      'You can’t book, offer, chat or pay for now. Upcoming trips and rentals were cancelled. The money in your wallet is still yours.',
    reason: 'Reason',
    emergencyCall: 'Emergency: call {{number}}',
    noReason: 'No reason was recorded. Ask us for it.',
    reference: 'Account reference: {{id}}',
    wallet: 'See my wallet',
  },
  deletion: {
    title: 'Delete my account',
    warning: 'This can’t be undone',
    conditions: 'First finish or cancel your trips and rentals, and empty your wallet.',
    removedTitle: 'What is deleted',
    removed:
      'Your profile, phone number, photo, cars, alerts, trusted contacts and the ratings you received.',
    keptTitle: 'What stays',
    kept: 'Messages you sent, payment records and evidence in reports. Ratings you gave stay without your name.',
    suspendedNote:
      'Because this account is suspended, its phone number won’t be able to open a new one.',
    confirmTitle: 'Delete your account for good?',
    confirmMessage: 'Nobody can bring it back, not even Ayari.',
    confirm: 'Delete for good',
    keep: 'Keep my account',
    forfeitTitle: 'Give up {{amount}}?',
    forfeitMessage: 'It is too little to withdraw, and is lost when your account is deleted.',
    forfeit: 'Give it up and delete',
    blocked: 'Your account was not deleted',
    open: {
      MyTrips: 'Open My trips',
      RentalRequests: 'Open rentals',
      WalletHistory: 'Open wallet history',
      Withdraw: 'Withdraw',
      TopUp: 'Top up',
      Help: 'Contact support',
    },
    done: 'Your account has been deleted.',
  },
} as const;
