export const legal = {
  contact: {
    title: 'Write to us',
    reference: 'Account {{id}}',
  },
  openFailed: 'No app on this phone can open this link.',
  tips: {
    title: 'Safety tips',
    intro: 'If something feels wrong, don’t get in. No fare is worth your safety.',
    sections: {
      choose: {
        title: 'Know who you travel with',
        body: 'Read the ratings and the number of trips. The green tick means only that a phone number was verified: Ayari does not check identity papers or licences.',
      },
      share: {
        title: 'Tell someone',
        body: 'Use Share my trip before you leave, and add trusted contacts. Travel with a charged phone and enough airtime for a text.',
      },
      check: {
        title: 'Check before you get in',
        body: 'Meet in a busy, well-lit place. Match the plate, the car and the driver with your trip card. Give your boarding code only when you are at the car and all three match.',
      },
      women: {
        title: 'Women-only rides',
        body: 'Members declare their own gender. If a man is driving, don’t get in, and report the wrong driver from your booking. You never have to give anyone your number or your address.',
      },
      road: {
        title: 'On the road',
        body: 'Wear your seat belt, keep your phone with you, and bring your own food and drink. If you feel unsafe, ask to get out somewhere busy. In danger, hold SOS on your trip.',
      },
      money: {
        title: 'Keep money and chat in Ayari',
        body: 'We can refund only what you paid through your wallet. Nobody from Ayari will ask for your sign-in code or your mobile money PIN.',
      },
      cars: {
        title: 'Lending or borrowing a car',
        body: 'Ayari provides no insurance: check that the car’s policy covers the borrower. Photograph the car together. Hand over the keys only when your own app shows the handover as confirmed.',
      },
    },
  },
  help: {
    title: 'Help',
    sections: {
      code: {
        title: 'My sign-in code has not come',
        body: 'Check the country and the number, then ask for a new code. Only the newest code works, and it lasts {{codeMinutes}} minutes.',
      },
      pay: {
        title: 'When do I pay for a seat?',
        body: 'When the driver accepts. Until then nothing leaves your wallet. A request that gets no answer ends after {{requestHours}} hours, or at departure.',
      },
      cancel: {
        title: 'What do I get back if I cancel?',
        body: 'Everything, if you cancel more than {{cancellationHours}} hours before departure. After that, half. If the driver cancels, you always get everything back.',
      },
      dispute: {
        title: 'The driver did not come',
        body: 'Open the booking and choose Report a problem, within {{clearingHours}} hours of the trip. Your fare is frozen. You get it all back if the driver agrees; otherwise a moderator decides.',
      },
      earnings: {
        title: 'When can I use my earnings?',
        body: 'When the passenger confirms the trip, or {{clearingHours}} hours after it is completed. Rent is yours when the car is returned. You can withdraw to mobile money on your verified number.',
      },
      pending: {
        title: 'A payment is still pending',
        body: 'Don’t pay again. We keep asking the provider and tell you the result. A failed recharge or withdrawal goes back to your wallet. Electricity tokens stay on the receipt.',
      },
      report: {
        title: 'Someone is bothering me',
        body: 'Open the menu at the top of their profile or your chat, and choose Report or Block. To report one message, press and hold it. They are not told.',
      },
      gender: {
        title: 'I can’t change my gender',
        body: 'To protect women-only rides, it is locked while you have one, and can be changed to female only before your first ride or booking. Write to us and a moderator can correct it.',
      },
      offline: {
        title: 'What works without data?',
        body: 'Your trip card, your last search, your balance and SOS. Messages wait on your phone until the signal is back. Booking and paying need a connection.',
      },
    },
  },
  terms: {
    title: 'Terms',
    intro:
      'By using Ayari you agree to these terms. They do not limit the rights that the law of your country gives you.',
    sections: {
      service: {
        title: 'What Ayari is',
        body: 'Ayari connects people who share rides and lend cars, and holds their payments. The agreement for a trip or a rental is between those people. Ayari is not a carrier, does not check identities, licences or cars, and provides no insurance.',
      },
      account: {
        title: 'Your account',
        body: 'You must be 18 or older. Keep one account, with your real name, your own phone number and your true gender. Keep your sign-in codes to yourself.',
      },
      rides: {
        title: 'Rides',
        body: 'A driver needs a valid licence, a roadworthy car, and any insurance or permit that the law requires. The fare is taken when the driver accepts, and goes to the driver when the ride is completed. Only women may offer or join a women-only ride.',
      },
      refunds: {
        title: 'Cancelling and disputes',
        body: 'You are refunded in full if the driver cancels, or if you cancel more than {{cancellationHours}} hours before departure. After that, until departure, you get half. If the driver did not come, or the car or driver was wrong, you can dispute the fare until you confirm the trip or {{clearingHours}} hours after it is completed. Unless the driver agrees to a refund, a moderator decides.',
      },
      rentals: {
        title: 'Borrowing a car',
        body: 'The rent is taken when the owner approves, and goes to the owner when the car is returned. Either side can cancel before the handover, with a full refund. The borrower needs a valid licence and must return the car on time. Fuel, fines, damage and insurance are settled between owner and borrower.',
      },
      wallet: {
        title: 'Your wallet',
        body: 'Ayari charges no fees, pays no interest and converts no currency. Withdrawals go only to your verified number. Airtime or electricity that was delivered cannot be refunded, so check the number. If a provider takes a top-up back, it is taken from your wallet, and you owe any shortfall.',
      },
      conduct: {
        title: 'Conduct and suspension',
        body: 'Harassment, threats, fraud, dangerous driving, and sexual, hateful or illegal content are not tolerated. A moderator can remove content and suspend an account. Its upcoming trips and rentals are then cancelled and the other side is refunded. A suspended member sees the reason, can read their wallet, and can write to us to appeal.',
      },
      sos: {
        title: 'SOS',
        body: 'SOS opens your own phone’s dialler and SMS app. Ayari is not an emergency service, is not told when you use SOS, and cannot promise that a call is answered or a text arrives.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    intro:
      'Ayari keeps what it needs to arrange trips, move your money and keep members safe. It shows no adverts and does not sell your data.',
    sections: {
      stored: {
        title: 'What we store',
        body: 'Your name, phone number, gender, country, home town, language and photo. Your rides, bookings, cars, rentals, alerts, ratings, messages and photos. Your payments, with the phone and meter numbers you recharge. Your trusted contacts, blocks and reports. To limit abuse, we count sign-in codes by network address.',
      },
      visible: {
        title: 'What other members see',
        body: 'Your name, photo, home town, joining date, ratings and trip counts, whether your phone is verified, and the rides and cars you list. A plate is shown only once a request is accepted. They never see your phone number, gender, wallet or trusted contacts, though a women-only ride shows that you declared yourself a woman.',
      },
      location: {
        title: 'Location and photos',
        body: 'With your permission, your phone uses its position to suggest the nearest town and to fill in an SOS text. Your position is never sent to Ayari. We get only the photos you choose, and remove the location saved in them. Anyone who is given a photo’s link can open it.',
      },
      moderators: {
        title: 'Messages and moderators',
        body: 'Messages are not end-to-end encrypted. Moderators can read account data and messages to handle reports, disputes and payments. A report keeps a copy of the messages, photos and trip that it concerns.',
      },
      providers: {
        title: 'Who else handles your data',
        body: 'Google’s Firebase hosts Ayari, possibly outside your country. SMS and notification providers get the texts we send you. Payment and recharge providers get what a payment needs. Maps come from Apple or Google. We give data to the authorities when the law requires it.',
      },
      phone: {
        title: 'On your phone',
        body: 'Your trips, balance, recent chats and trusted contacts are saved on your phone so that they work without data. Signing out erases them.',
      },
      deletion: {
        title: 'Deleting and your rights',
        body: 'Delete your account from Profile once your trips and money are settled. Your profile, listings, alerts and trusted contacts go. Messages you sent, ratings you gave, trip and payment records, and reports stay, because they are other people’s records too. A suspended account’s number is kept in coded form so that it cannot start again. Write to us for a copy of your data, a correction or a complaint.',
      },
    },
  },
  credits: {
    title: 'Data credits',
    intro: 'Ayari is built on open data and open type. None of these projects endorses it.',
    uses: {
      towns: 'Town names and positions, selected and corrected for Ayari',
      outlines: 'Country outlines, through world-atlas',
      phones: 'Phone number formats and emergency numbers',
      police: 'Which emergency number reaches the police',
      timeZones: 'Each town’s local time',
      typeface: 'Typeface, by the Inter Project Authors',
      icons: 'Icons, by Pictogrammers',
    },
    publicDomain: 'Public domain',
  },
} as const;
