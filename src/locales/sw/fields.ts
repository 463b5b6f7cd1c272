import type { Translation } from '@ayari/domain/languages';
import type { fields as english } from '../en/fields';

export const fields: Translation<typeof english> = {
  country: {
    choose: 'Chagua nchi',
    search: 'Nchi au msimbo wa simu',
    noMatchTitle: 'Hakuna nchi iliyopatikana',
    noMatchMessage: 'Ayari inapatikana katika nchi 54 za Afrika. Angalia tahajia.',
  },
  phone: {
    changeCountry: '{{country}}, {{callingCode}}. Badilisha nchi',
  },
  picker: {
    choose: 'Chagua',
    clear: 'Futa {{label}}',
  },
  validation: {
    required: 'Jaza sehemu hii ili kuendelea.',
    invalid: 'Hii haionekani sahihi. Iangalie tena.',
    too_long: 'Tumia herufi zisizozidi {{max}}.',
    too_small: 'Weka angalau {{min}}.',
    too_big: 'Usizidishe {{max}}.',
    too_many: 'Usichague zaidi ya {{max}}.',
    town_required: 'Chagua mji kwenye orodha.',
    date_invalid: 'Chagua tarehe.',
    date_too_early: 'Chagua {{min}} au baadaye.',
    date_too_late: 'Chagua {{max}} au mapema zaidi.',
    time_invalid: 'Chagua saa.',
    amount_required: 'Weka kiasi.',
    amount_invalid: 'Andika kiasi kwa tarakimu, kama 2500.',
    amount_ambiguous:
      'Kiasi hiki kinaweza kusomeka kwa njia mbili. Kiandike bila herufi wala alama za maelfu, kama 2500.',
    amount_not_positive: 'Weka kiasi kinachozidi sifuri.',
    amount_not_whole: 'Weka kiasi kamili, bila desimali.',
    amount_too_large: 'Kiasi hiki ni kikubwa mno.',
    amount_wrong_currency: 'Hiyo ni sarafu nyingine. Weka kiasi kwa sarafu iliyoonyeshwa.',
    phone_required: 'Weka namba ya simu.',
    phone_invalid: 'Tumia tarakimu pekee kwa namba ya simu.',
    phone_too_short: 'Namba hii ni fupi mno. Angalia tarakimu na nchi.',
    phone_too_long: 'Namba hii ni ndefu mno. Angalia tarakimu na nchi.',
    phone_unknown_country: 'Hakuna nchi yenye msimbo huu. Angalia tarakimu baada ya +.',
    phone_not_african: 'Tumia namba ya simu ya nchi ya Afrika.',
    phone_not_mobile: 'Hii si namba ya simu ya mkononi. Angalia tarakimu za mwanzo na nchi.',
  },
};
