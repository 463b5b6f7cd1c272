import type { Translation } from '@ayari/domain/languages';
import type { safety as english } from '../en/safety';

export const safety: Translation<typeof english> = {
  panel: {
    title: 'Usalama wako',
    share: 'Shiriki safari yangu',
    tips: 'Vidokezo',
    addContacts: 'Ongeza mtu unayemwamini',
    addContactsHint: 'Ili SOS ijue wa kumtumia SMS',
  },
  location: {
    allow: 'Ruhusu SOS ijue ulipo',
    reason: 'Huwekwa tu kwenye SMS unayotuma mwenyewe',
    denied: 'Ayari haijaruhusiwa kujua ulipo',
    deniedHint: 'Ruhusu kwenye mipangilio. SOS inafanya kazi hata bila ruhusa.',
  },
  sos: {
    title: 'SOS',
    hold: 'Shikilia kwa SOS',
    holding: 'Endelea kushikilia',
    confirmTitle: 'Unahitaji msaada sasa?',
    confirmMessage: 'SOS huandaa simu ya dharura na SMS kwa watu unaowaamini.',
    confirm: 'Fungua SOS',
    notSent:
      'Ayari haijampigia wala kumtumia mtu ujumbe. Ni wewe unayepiga na kutuma SMS. Huhitaji data.',
    numberLabel: 'Namba ya dharura · {{country}}',
    call: 'Piga {{number}}',
    callFallback: 'Hakuna jibu? Jaribu {{number}}',
    dialFailed: 'Simu haikufunguka. Piga {{number}} kwa simu yoyote.',
    recipients: 'Kwa {{names}}',
    noRecipients: 'Unachagua wa kumtumia',
    textContacts: 'Tuma SMS kwa watu wangu',
    textAnyone: 'Tuma SMS kwa mtu',
    textFailed: 'Programu ya SMS haikufunguka. Tumia programu nyingine.',
    shareMessage: 'Tumia programu nyingine',
    message: {
      opening: 'SOS. Nahitaji msaada. Ni mimi {{name}}.',
      position: 'Mahali nilipokuwa {{age}}: {{url}}',
      noPosition: 'Simu yangu haijui nilipo.',
      closing: 'Nisipojibu, piga {{numbers}}.',
    },
    age: {
      now: 'sasa hivi',
      minutes: 'dakika {{count}} zilizopita',
      hours: 'saa {{count}} zilizopita',
      days: 'siku {{count}} zilizopita',
    },
  },
  contacts: {
    title: 'Watu ninaowaamini',
    intro:
      'SOS huandaa SMS kwa watu hawa yenye safari yako na mahali ulipokuwa mara ya mwisho. Waambie kuwa umewachagua.',
    count: '{{count}} kati ya {{max}}',
    privacy:
      'Wanachama wengine hawaoni orodha hii, na Ayari haiwasiliani na watu hawa. Nakala hubaki kwenye simu hii hata bila data.',
    emptyTitle: 'Nani ajulishwe ukihitaji msaada?',
    emptyMessage:
      'Ongeza hadi watu {{max}}. SOS huwaandalia SMS yenye safari yako na mahali ulipokuwa mara ya mwisho.',
    add: 'Ongeza mtu',
    full: 'Orodha imejaa. Ondoa mtu ili uongeze mwingine.',
    name: 'Jina',
    phone: 'Namba ya simu',
    added: '{{name}} ameongezwa kwa unaowaamini',
    remove: 'Ondoa {{name}}',
    removeTitle: 'Umwondoe {{name}}?',
    removeMessage: 'SMS yako ya SOS haitaenda tena kwa namba hii.',
  },
  menu: {
    open: 'Ripoti au zuia',
    report: 'Ripoti',
    reportHint: 'Mweleze msimamizi kilichotokea',
    blockHint: 'Sitisha ujumbe na maombi kati yenu',
    unblockHint: 'Ruhusu tena ujumbe na maombi',
  },
  block: {
    action: 'Zuia',
    title: 'Umzuie {{name}}?',
    message:
      'Hamtaweza kutumiana ujumbe wala maombi, na hatutamwambia. Safari mliyokwisha panga inabaki hadi uighairi.',
    done: 'Umemzuia {{name}}',
  },
  unblock: {
    action: 'Ondoa kizuizi',
    label: 'Ondoa kizuizi kwa {{name}}',
    title: 'Umwondolee {{name}} kizuizi?',
    message: 'Ataweza tena kukutumia ujumbe na kuomba safari na magari yako.',
    done: 'Umemwondolea {{name}} kizuizi',
  },
  blocked: {
    title: 'Watu waliozuiwa',
    intro: 'Watu hawa hawawezi kukutumia ujumbe wala maombi. Hawajaambiwa.',
    emptyTitle: 'Hujamzuia mtu yeyote',
    emptyMessage: 'Ili kumzuia mtu, fungua menyu iliyo juu ya wasifu wake au mazungumzo yenu.',
  },
  deletedAccount: 'Akaunti iliyofutwa',
  report: {
    title: {
      person: 'Ripoti mtu',
      chat: 'Ripoti mazungumzo',
      message: 'Ripoti ujumbe',
    },
    evidence: {
      person:
        'Msimamizi atapata ujumbe na safari yenu ya karibuni. Hatumwambii mtu huyu nani ameripoti.',
      chat: 'Msimamizi atapata ujumbe wa karibuni wa mazungumzo haya. Hatuwaambii washiriki nani ameripoti.',
      message: 'Msimamizi atapata ujumbe huu na uliotangulia. Hatumwambii mtumaji nani ameripoti.',
    },
    category: 'Tatizo ni nini?',
    categories: {
      harassment: 'Unyanyasaji au vitisho',
      unsafe_driving: 'Uendeshaji hatari',
      fraud: 'Utapeli au wizi',
      false_identity: 'Utambulisho wa uongo',
      inappropriate_content: 'Maudhui yasiyofaa',
      other: 'Jambo jingine',
    },
    details: 'Nini kilitokea?',
    detailsHint: 'Si lazima. Taja lini na wapi, ukiweza.',
    alsoBlock: 'Pia mzuie {{name}}',
    urgent: 'Uko hatarini sasa? Ripoti haisomwi papo hapo. Piga {{number}} ({{country}}).',
    send: 'Tuma ripoti',
    sentTitle: 'Ripoti imetumwa',
    sentMessage: 'Asante. Msimamizi ataisoma, na anaweza kusimamisha akaunti hiyo.',
  },
};
