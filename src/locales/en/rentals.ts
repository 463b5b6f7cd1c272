export const rentals = {
  title: 'Rental',
  roles: {
    owner: 'Owner',
    borrower: 'Borrower',
  },
  tripsCompleted: 'Trips completed',
  tripsCancelled: 'Trips cancelled',
  returnDenied:
    'The owner says the car is not back. The rental stays open until they confirm its return.',
  deletedAccount: 'Deleted account',
  firstDay: 'First day',
  lastDay: 'Last day',
  held: 'Held by Ayari until the return',
  refunded: 'Refunded',
  shareText:
    'My Ayari car rental: {{car}}, in {{town}}, {{dates}}. Owner: {{owner}}. Borrower: {{borrower}}.',
  list: {
    title: 'Rental requests',
    lending: 'Lending',
    borrowing: 'Borrowing',
    live: 'Now and upcoming',
    past: 'Past',
    empty: {
      owner: {
        title: 'No requests for your cars yet',
        message: 'When someone asks for a car you have listed, you approve or decline here.',
      },
      borrower: {
        title: 'You haven’t asked for a car yet',
        message: 'Borrow a neighbour’s car, with no card and no paperwork.',
      },
    },
  },
  phases: {
    requested: {
      title: 'Awaiting approval',
      owner: 'Answer by {{deadline}}. {{name}} pays {{amount}} when you approve.',
      borrower: '{{name}} has until {{deadline}} to answer. Keep {{amount}} in your wallet.',
    },
    awaiting_funds: {
      title: 'Top-up needed',
      owner: 'We asked {{name}} to top up. Try approving again before {{deadline}}.',
      borrower:
        'Once your wallet holds {{amount}}, ask {{name}} to approve again before {{deadline}}.',
    },
    approved: {
      title: 'Approved',
      owner:
        '{{name}} has paid. On {{start}}, keep the keys until you see their handover confirmation here.',
      borrower:
        'Agree with {{name}} where to meet on {{start}}. You will confirm the handover here.',
    },
    handover_due: {
      title: 'Ready for handover',
      owner:
        'Keep the keys until {{name}} confirms the handover and you see it here. Without that you cannot be paid.',
      borrower:
        'Check the car and its plate with {{name}}, then confirm the handover to get the keys.',
    },
    active: {
      title: 'Handover confirmed',
      owner:
        '{{name}} confirmed receiving the car, so you can give the keys. It is due back on {{end}}.',
      borrower: 'Bring the car back to {{name}} by the end of {{end}}.',
    },
    overdue: {
      title: 'Overdue',
      owner:
        'The car was due back on {{end}}. Contact {{name}}. At 48 hours late, it is reported to Ayari.',
      borrower:
        'The car was due back on {{end}}. Return it to {{name}} now. At 48 hours late, it is reported to Ayari.',
    },
    return_claimed: {
      title: 'Return to confirm',
      owner:
        '{{name}} says the car is back. Unless you answer by {{deadline}}, the rental closes by itself.',
      borrower: 'Unless {{name}} answers by {{deadline}}, the rental closes by itself.',
    },
    returned: {
      title: 'Returned',
      owner: 'You earned {{amount}}.',
      borrower: 'Thank you for bringing the car back.',
    },
    released: {
      title: 'Closed by Ayari',
      owner: 'The car was overdue, and Ayari paid you the {{amount}} it held.',
      borrower: 'The car was overdue, and Ayari paid {{amount}} to {{name}}.',
    },
    declined: {
      title: 'Declined',
    },
    dates_taken: {
      title: 'Dates taken',
    },
    expired: {
      title: 'Request expired',
    },
    no_handover: {
      title: 'Never handed over',
    },
    cancelled_by_owner: {
      title: 'Cancelled by the owner',
    },
    cancelled_by_borrower: {
      title: 'Cancelled by the borrower',
    },
    cancelled_by_moderation: {
      title: 'Cancelled by Ayari',
    },
  },
  outcome: {
    unpaid: 'Nothing was paid.',
    owner: '{{name}} was refunded in full.',
    borrower: 'The full {{amount}} is refunded to your wallet.',
  },
  actions: {
    approve: 'Approve',
    topUp: 'Top up {{amount}}',
    rate: 'Rate {{name}}',
    approveTitle: 'Lend to {{name}}?',
    approveMessage:
      'They pay {{amount}} now, and you receive it when the car is back. Ayari provides no insurance.',
    declineTitle: 'Decline this request?',
  },
  commands: {
    cancelRental: {
      label: 'Cancel rental',
      title: 'Cancel this rental?',
      message:
        'Anything paid is refunded in full. Cancelling an approved rental counts on your profile.',
      confirm: 'Yes, cancel it',
    },
    confirmHandover: {
      label: 'Confirm handover',
      title: 'Are you with the car?',
      message:
        'Confirm only when the car and its keys are in front of you. After this you cannot cancel for a refund.',
      confirm: 'Yes, I’m taking it',
    },
    claimReturn: {
      label: 'I have returned it',
      title: 'Does {{name}} have the car?',
      message:
        'We will ask them to confirm. If they don’t answer in 48 hours, the rental closes by itself.',
      confirm: 'Yes, it’s returned',
    },
    returnRental: {
      label: 'Confirm return',
      title: 'Is your car back?',
      message: 'This ends the rental and pays {{amount}} into your wallet.',
      confirm: 'Yes, it’s back',
    },
    denyReturn: {
      label: 'I don’t have the car',
      title: 'The car isn’t back?',
      message:
        'The rental stays open and {{name}} is told. At 48 hours late, the car is reported to Ayari.',
      confirm: 'It isn’t back',
    },
  },
  condition: {
    title: 'Condition of the car',
    intro:
      'Four photos, the fuel and the odometer protect you both. You both see them, and neither can change them.',
    stages: {
      handover: 'Handover',
      return: 'Return',
    },
    record: {
      handover: 'Record the handover',
      return: 'Record the return',
    },
    authors: {
      owner: 'By the owner',
      borrower: 'By the borrower',
    },
    sides: {
      front: 'Front',
      back: 'Rear',
      left: 'Left side',
      right: 'Right side',
    },
    fuel: 'Fuel or charge',
    fuelLevels: {
      empty: 'Empty',
      quarter: '1/4',
      half: '1/2',
      three_quarters: '3/4',
      full: 'Full',
    },
    odometer: 'Odometer',
    odometerHint: 'In whole kilometres',
    kilometres: '{{distance}} km',
    driven: 'Distance driven',
    missing: 'Not recorded',
    photoRequired: 'Add this photo.',
    save: 'Save record',
  },
} as const;
