import type { Translation } from '@ayari/domain/languages';
import type { trips as english } from '../en/trips';

export const trips: Translation<typeof english> = {
  title: 'Safari zangu',
  tabs: {
    driving: 'Dereva',
    riding: 'Abiria',
  },
  periodLabel: 'Safari zipi',
  periods: {
    upcoming: 'Zijazo',
    past: 'Zilizopita',
  },
  empty: {
    upcomingRides: 'Hakuna safari iliyopangwa',
    pastRides: 'Hakuna safari zilizopita',
    drivingMessage: 'Unasafiri nje ya mji? Toa viti vyako vitupu mgawane gharama.',
    upcomingBookings: 'Hujaweka nafasi yoyote',
    pastBookings: 'Hakuna safari zilizopita',
    ridingMessage: 'Tafuta dereva anayeenda njia yako uweke nafasi.',
  },
  seatsTaken_one: 'Kiti {{taken}} kati ya {{count}} kimechukuliwa',
  seatsTaken_other: 'Viti {{taken}} kati ya {{count}} vimechukuliwa',
  repeats: 'Inajirudia',
  needsFunds: 'Ongeza salio',
  needsRating: 'Bado hujatathmini',
  itinerary: 'Ratiba',
  tripText:
    'Ninaendesha na Ayari: {{route}}. Naondoka {{departure}}, nitafika karibu {{arrival}}. Gari: {{car}}. Abiria: {{names}}.',
  status: {
    open: 'Inapokea abiria',
    full: 'Viti vyote vimechukuliwa',
    departed: 'Iko njiani',
    completed: 'Safari imekamilika',
    cancelled: 'Safari imeghairiwa',
  },
  request: {
    title: 'Maombi ya kujibu',
    deadline: 'Mwisho: {{time}}',
    awaitsFunds: 'Tumemwomba abiria huyu aongeze salio. Jaribu kukubali tena baadaye.',
    declineTitle: 'Ukatae ombi hili?',
    declineMessage: 'Tutamjulisha {{name}}, na viti vitakuwa wazi tena.',
    declineConfirm: 'Kataa ombi',
    done: {
      accept: '{{name}} amelipa na amethibitishwa.',
      decline: 'Umekataa ombi la {{name}}.',
    },
  },
  passenger: {
    title: 'Abiria',
    emptyTitle: 'Bado hakuna abiria',
    emptyMessage: 'Tutakujulisha mtu akiweka nafasi.',
    message: 'Mtumie {{name}} ujumbe',
    rate: 'Mtathmini abiria huyu',
    cancel: 'Ghairi nafasi',
    cancelTitle: 'Ughairi nafasi hii?',
    cancelMessage: '{{name}} atarudishiwa {{amount}}. Kughairi kutaonekana kwenye wasifu wako.',
    cancelConfirm: 'Ghairi na urudishe pesa',
    keep: 'Acha nafasi ibaki',
    refunded: '{{name}} amerudishiwa {{amount}}.',
    lateCancellation:
      'Ilighairiwa ndani ya saa 24 kabla ya kuondoka, kwa hiyo {{amount}} ni sehemu ya mapato yako.',
  },
  boarding: {
    enter: 'Weka msimbo wa kupanda',
    title: 'Msimbo wa kupanda',
    prompt: 'Muulize {{name}} msimbo wa nafasi yake. Si lazima, lakini unaonyesha mlikutana.',
    checking: 'Inakagua…',
    attemptsLeft_one: 'Jaribio {{count}} limebaki',
    attemptsLeft_other: 'Majaribio {{count}} yamebaki',
    wrong_one: 'Msimbo wa mwisho haukuwa sahihi. Jaribio {{count}} limebaki.',
    wrong_other: 'Msimbo wa mwisho haukuwa sahihi. Majaribio {{count}} yamebaki.',
    locked: 'Majaribio yameisha. Abiria bado anaweza kusafiri bila msimbo.',
    pending: 'Msimbo {{code}} umehifadhiwa lakini haujakaguliwa. Tutaukagua mtandao ukirudi.',
    verified: 'Msimbo wa {{name}} ni sahihi.',
    refused: '{{name}}: {{reason}}',
    boarded: 'Amepanda',
  },
  dispute: {
    reasons: {
      driver_no_show: 'Abiria huyu anasema hukufika',
      wrong_car_or_driver: 'Abiria huyu anaripoti gari au dereva tofauti',
    },
    message: 'Nauli imezuiliwa. Ukikubali, irudishe. La sivyo, msimamizi ataamua.',
    refund: 'Kubali na urudishe {{amount}}',
    contest: 'Sikubali: wasiliana na usaidizi',
    confirmTitle: 'Urudishe {{amount}}?',
    confirmMessage:
      '{{name}} atarudishiwa nauli yote na ripoti itafungwa. Hili haliwezi kutenduliwa.',
    confirm: 'Rudisha pesa',
  },
  earnings: {
    title: 'Mapato',
    held: 'Zimelipwa na abiria',
    frozen: 'Zimezuiliwa kwa ukaguzi',
    clearing: 'Zinasubiri kuidhinishwa',
    available: 'Zimeingia kwenye pochi',
    heldNote: 'Ayari inashikilia nauli hadi ukamilishe safari.',
    clearingNote: 'Unaweza kutumia nauli abiria akithibitisha safari, au kuanzia {{time}}.',
  },
  delay: {
    label: 'Umechelewa?',
    hint: 'Mguso mmoja humjulisha kila abiria saa mpya ya kituo chake.',
    done: 'Tumewatumia abiria wako saa mpya.',
  },
  complete: {
    open: 'Kamilisha safari',
    title: 'Kila mtu amefika?',
    message:
      'Nauli zitaingia kwenye pochi yako. Utaweza kuzitumia abiria akithibitisha safari, au baada ya saa 24.',
    confirm: 'Ndiyo, kamilisha',
    done: 'Asante kwa kuendesha.',
  },
  cancel: {
    open: 'Ghairi safari',
    title: 'Ughairi safari hii?',
    scopeLabel: 'Safari hii inajirudia',
    scopes: {
      single: 'Tarehe hii pekee',
      following: 'Hii na zote zinazofuata',
    },
    emptyMessage: 'Abiria hawataiona tena. Hili haliwezi kutenduliwa.',
    bookedMessage:
      'Kila abiria atajulishwa na kurudishiwa pesa zote. Kughairi safari yenye abiria waliothibitishwa huonekana kwenye wasifu wako.',
    confirm: {
      single: 'Ghairi safari hii',
      following: 'Ghairi safari hizi',
    },
    keep: 'Acha safari ibaki',
    done_one: 'Safari yako imeghairiwa.',
    done_other: 'Safari {{count}} zimeghairiwa.',
  },
};
