import type { Translation } from '@ayari/domain/languages';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {
  tagline: 'Twende mbali, pamoja.',
  highlights: {
    rides: {
      title: 'Safirini pamoja',
      text: 'Kati ya miji, hata wanawake tu',
    },
    cars: {
      title: 'Azima gari',
      text: 'Kwa jirani, bila makaratasi',
    },
    wallet: {
      title: 'Lipa kwa pochi moja',
      text: 'Safari, muda wa maongezi na umeme',
    },
  },
  withPhone: 'Endelea kwa simu',
  withGoogle: 'Endelea kwa Google',
  googleFailed: 'Kuingia kwa Google hakukukamilika. Jaribu tena, au tumia namba yako ya simu.',
  unreachable: 'Hatukuweza kuifikia Ayari. Kagua mtandao wako kisha ujaribu tena.',
  agreement: 'Kwa kuendelea unakubali masharti na sera yetu ya faragha.',
  links: {
    Terms: 'Masharti',
    Privacy: 'Faragha',
    Help: 'Msaada',
  },
  language: {
    title: 'Lugha',
    change: 'Lugha: {{name}}',
    device: 'Kama simu yangu',
  },
  signIn: {
    title: 'Ingia',
    message: 'Uwe mgeni au unarudi, tutakutumia msimbo kwa SMS. Hakuna nenosiri.',
  },
  phone: {
    heading: 'Namba yako ni ipi?',
    label: 'Namba ya simu',
    hint: 'Watu wengine kwenye Ayari hawaioni kamwe.',
    send: 'Tuma msimbo',
  },
  code: {
    heading: 'Weka msimbo wako',
    sentTo: 'Tumetuma tarakimu {{digits}} kwa SMS kwenda {{phone}}.',
    label: 'Msimbo',
    hint: 'Usimpe mtu yeyote. Ayari haitakuomba kamwe.',
    incomplete: 'Weka tarakimu zote {{digits}}.',
    verify: 'Thibitisha',
    resend: 'Tuma msimbo mpya',
    resendIn: 'Msimbo mpya baada ya sekunde {{seconds}}',
    resent: 'Msimbo mpya umetumwa. Wa zamani hautumiki tena.',
    changeNumber: 'Badilisha namba',
  },
  verifyPhone: {
    title: 'Thibitisha namba',
    message:
      'Namba iliyothibitishwa huweka alama kwenye wasifu wako. Kisha unaweza kuingia nayo na kutoa pesa kwenda kwayo.',
    changeTitle: 'Badilisha namba ya kuingia',
    changeMessage: 'Namba yako mpya itachukua nafasi ya {{phone}} kwa kuingia, kutoa pesa na SMS.',
    done: 'Namba yako imethibitishwa',
    doneMessage: 'Sasa unaweza kuingia kwa {{phone}} na kupokea pesa unazotoa.',
  },
  signOut: {
    action: 'Toka',
    title: 'Utoke kwenye Ayari?',
    message:
      'Safari na pesa zako zinabaki kwenye akaunti. Rasimu, jumbe ambazo hazijatumwa na nakala za nje ya mtandao zitaondolewa kwenye simu hii.',
  },
  suspended: {
    title: 'Akaunti yako imesimamishwa',
    message:
      'Kwa sasa huwezi kuweka nafasi, kutoa safari, kupiga gumzo wala kulipa. Safari na ukodishaji ujao umeghairiwa. Pesa za pochi yako bado ni zako.',
    reason: 'Sababu',
    emergencyCall: 'Dharura: piga {{number}}',
    noReason: 'Hakuna sababu iliyoandikwa. Tuulize.',
    reference: 'Kumbukumbu ya akaunti: {{id}}',
    wallet: 'Angalia pochi yangu',
  },
  deletion: {
    title: 'Futa akaunti yangu',
    warning: 'Hili haliwezi kutenduliwa',
    conditions: 'Kwanza maliza au ghairi safari na ukodishaji wako, na umalize pesa kwenye pochi.',
    removedTitle: 'Kinachofutwa',
    removed:
      'Wasifu wako, namba ya simu, picha, magari, arifa za njia, watu unaowaamini na tathmini ulizopokea.',
    keptTitle: 'Kinachobaki',
    kept: 'Jumbe ulizotuma, kumbukumbu za malipo na ushahidi kwenye ripoti. Tathmini ulizotoa zinabaki bila jina lako.',
    suspendedNote: 'Kwa kuwa akaunti hii imesimamishwa, namba yake haitaweza kufungua nyingine.',
    confirmTitle: 'Ufute akaunti yako kabisa?',
    confirmMessage: 'Hakuna anayeweza kuirejesha, hata Ayari.',
    confirm: 'Futa kabisa',
    keep: 'Baki na akaunti yangu',
    forfeitTitle: 'Uachane na {{amount}}?',
    forfeitMessage: 'Ni kidogo mno kutolewa, na kitapotea akaunti yako ikifutwa.',
    forfeit: 'Achana nazo na ufute',
    blocked: 'Akaunti yako haijafutwa',
    open: {
      MyTrips: 'Fungua Safari zangu',
      RentalRequests: 'Fungua ukodishaji',
      WalletHistory: 'Fungua historia ya pochi',
      Withdraw: 'Toa pesa',
      TopUp: 'Weka pesa',
      Help: 'Wasiliana na msaada',
    },
    done: 'Akaunti yako imefutwa.',
  },
};
