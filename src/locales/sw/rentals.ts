import type { Translation } from '@ayari/domain/languages';
import type { rentals as english } from '../en/rentals';

export const rentals: Translation<typeof english> = {
  title: 'Ukodishaji',
  roles: {
    owner: 'Mmiliki',
    borrower: 'Mkodishwaji',
  },
  tripsCompleted: 'Safari zilizokamilika',
  tripsCancelled: 'Safari zilizoghairiwa',
  returnDenied: 'Mmiliki anasema gari halijarudi. Ukodishaji unabaki wazi hadi athibitishe.',
  deletedAccount: 'Akaunti iliyofutwa',
  firstDay: 'Siku ya kwanza',
  lastDay: 'Siku ya mwisho',
  held: 'Ayari inashikilia hadi gari lirudi',
  refunded: 'Zimerejeshwa',
  shareText:
    'Ukodishaji wangu wa Ayari: {{car}}, {{town}}, {{dates}}. Mmiliki: {{owner}}. Mkodishwaji: {{borrower}}.',
  list: {
    title: 'Maombi ya kukodi',
    lending: 'Ninakodisha',
    borrowing: 'Ninakodi',
    live: 'Sasa na yajayo',
    past: 'Yaliyopita',
    empty: {
      owner: {
        title: 'Bado hakuna maombi ya magari yako',
        message: 'Mtu akiomba gari ulilotangaza, utakubali au kukataa hapa.',
      },
      borrower: {
        title: 'Bado hujaomba gari',
        message: 'Azima gari la jirani, bila kadi wala makaratasi.',
      },
    },
  },
  phases: {
    requested: {
      title: 'Inasubiri kukubaliwa',
      owner: 'Jibu kabla ya {{deadline}}. {{name}} atalipa {{amount}} ukikubali.',
      borrower: '{{name}} ana hadi {{deadline}} kujibu. Acha {{amount}} kwenye pochi yako.',
    },
    awaiting_funds: {
      title: 'Pesa zinahitajika',
      owner: 'Tumemwomba {{name}} aongeze pesa. Jaribu kukubali tena kabla ya {{deadline}}.',
      borrower:
        'Pochi yako ikiwa na {{amount}}, mwombe {{name}} akubali tena kabla ya {{deadline}}.',
    },
    approved: {
      title: 'Imekubaliwa',
      owner: '{{name}} amelipa. {{start}}, usitoe funguo hadi uone uthibitisho wake hapa.',
      borrower: 'Kubaliana na {{name}} mtakapokutana {{start}}. Utathibitisha makabidhiano hapa.',
    },
    handover_due: {
      title: 'Tayari kukabidhiwa',
      owner: 'Usitoe funguo hadi {{name}} athibitishe na uone hapa. Bila hivyo huwezi kulipwa.',
      borrower: 'Kagua gari na namba yake pamoja na {{name}}, kisha thibitisha ili upate funguo.',
    },
    active: {
      title: 'Gari limekabidhiwa',
      owner: '{{name}} amethibitisha kupokea gari, unaweza kumpa funguo. Linarudishwa {{end}}.',
      borrower: 'Mrudishie {{name}} gari kabla ya mwisho wa {{end}}.',
    },
    overdue: {
      title: 'Limechelewa',
      owner:
        'Gari lilipaswa kurudi {{end}}. Wasiliana na {{name}}. Likichelewa saa 48, huripotiwa kwa Ayari.',
      borrower:
        'Gari lilipaswa kurudi {{end}}. Mrudishie {{name}} sasa. Likichelewa saa 48, huripotiwa kwa Ayari.',
    },
    return_claimed: {
      title: 'Urejeshaji unasubiri',
      owner:
        '{{name}} anasema amerudisha gari. Usipojibu kabla ya {{deadline}}, ukodishaji utafungwa.',
      borrower: '{{name}} asipojibu kabla ya {{deadline}}, ukodishaji utafungwa.',
    },
    returned: {
      title: 'Limerudishwa',
      owner: 'Umepata {{amount}}.',
      borrower: 'Asante kwa kurudisha gari.',
    },
    released: {
      title: 'Imefungwa na Ayari',
      owner: 'Gari lilichelewa, na Ayari imekulipa {{amount}}.',
      borrower: 'Gari lilichelewa, na Ayari imemlipa {{name}} {{amount}}.',
    },
    declined: {
      title: 'Imekataliwa',
    },
    dates_taken: {
      title: 'Tarehe zimechukuliwa',
    },
    expired: {
      title: 'Muda wa ombi umeisha',
    },
    no_handover: {
      title: 'Halikukabidhiwa',
    },
    cancelled_by_owner: {
      title: 'Imeghairiwa na mmiliki',
    },
    cancelled_by_borrower: {
      title: 'Imeghairiwa na mkodishwaji',
    },
    cancelled_by_moderation: {
      title: 'Imeghairiwa na Ayari',
    },
  },
  outcome: {
    unpaid: 'Hakuna kilicholipwa.',
    owner: '{{name}} amerudishiwa pesa zote.',
    borrower: '{{amount}} zote zimerudishwa kwenye pochi yako.',
  },
  actions: {
    approve: 'Kubali',
    topUp: 'Weka {{amount}}',
    rate: 'Mpe {{name}} alama',
    approveTitle: 'Umkodishe {{name}}?',
    approveMessage: 'Analipa {{amount}} sasa, na utazipokea gari likirudi. Ayari haitoi bima.',
    declineTitle: 'Ukatae ombi hili?',
  },
  commands: {
    cancelRental: {
      label: 'Ghairi ukodishaji',
      title: 'Ughairi ukodishaji huu?',
      message:
        'Malipo yoyote yanarudishwa yote. Kughairi ukodishaji uliokubaliwa huonekana kwenye wasifu wako.',
      confirm: 'Ndiyo, ghairi',
    },
    confirmHandover: {
      label: 'Thibitisha makabidhiano',
      title: 'Uko kwenye gari?',
      message:
        'Thibitisha tu gari na funguo zikiwa mbele yako. Baada ya hapo huwezi kughairi na kurudishiwa pesa.',
      confirm: 'Ndiyo, nalichukua',
    },
    claimReturn: {
      label: 'Nimelirudisha',
      title: 'Je, {{name}} ana gari?',
      message: 'Tutamwomba athibitishe. Asipojibu ndani ya saa 48, ukodishaji utafungwa.',
      confirm: 'Ndiyo, limerudishwa',
    },
    returnRental: {
      label: 'Thibitisha limerudi',
      title: 'Je, gari lako limerudi?',
      message: 'Hii inamaliza ukodishaji na kuweka {{amount}} kwenye pochi yako.',
      confirm: 'Ndiyo, limerudi',
    },
    denyReturn: {
      label: 'Sina gari',
      title: 'Gari halijarudi?',
      message:
        'Ukodishaji unabaki wazi na {{name}} anajulishwa. Likichelewa saa 48, huripotiwa kwa Ayari.',
      confirm: 'Halijarudi',
    },
  },
  condition: {
    title: 'Hali ya gari',
    intro:
      'Picha nne, mafuta na odomita vinawalinda nyote. Nyote mnaviona, na hakuna anayeweza kuvibadilisha.',
    stages: {
      handover: 'Makabidhiano',
      return: 'Urejeshaji',
    },
    record: {
      handover: 'Rekodi makabidhiano',
      return: 'Rekodi urejeshaji',
    },
    authors: {
      owner: 'Ya mmiliki',
      borrower: 'Ya mkodishwaji',
    },
    sides: {
      front: 'Mbele',
      back: 'Nyuma',
      left: 'Kushoto',
      right: 'Kulia',
    },
    fuel: 'Mafuta au chaji',
    fuelLevels: {
      empty: 'Tupu',
      quarter: '1/4',
      half: '1/2',
      three_quarters: '3/4',
      full: 'Imejaa',
    },
    odometer: 'Odomita',
    odometerHint: 'Kwa kilomita kamili',
    kilometres: 'km {{distance}}',
    driven: 'Umbali ulioendeshwa',
    missing: 'Haijarekodiwa',
    photoRequired: 'Ongeza picha hii.',
    save: 'Hifadhi rekodi',
  },
};
