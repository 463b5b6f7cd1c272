import type { Translation } from '@ayari/domain/languages';
import type { legal as english } from '../en/legal';

export const legal: Translation<typeof english> = {
  contact: {
    title: 'Tuandikie',
    reference: 'Akaunti {{id}}',
  },
  openFailed: 'Hakuna programu ya kufungua kiungo hiki.',
  tips: {
    title: 'Vidokezo vya usalama',
    intro: 'Ukihisi kuna tatizo, usipande. Usalama wako una thamani kuliko nauli.',
    sections: {
      choose: {
        title: 'Mjue unayesafiri naye',
        body: 'Soma tathmini na idadi ya safari. Alama ya kijani inamaanisha tu kuwa namba ya simu imethibitishwa: Ayari haikagui vitambulisho wala leseni.',
      },
      share: {
        title: 'Mjulishe mtu',
        body: 'Tumia “Shiriki safari yangu” kabla ya kuondoka, na uongeze watu unaowaamini. Safiri na simu yenye chaji na salio la kutuma SMS.',
      },
      check: {
        title: 'Hakikisha kabla ya kupanda',
        body: 'Kutaneni mahali penye watu na mwanga. Linganisha namba ya gari, gari na dereva na kadi ya safari. Toa msimbo wa kupanda ukiwa kwenye gari tu, vyote vikilingana.',
      },
      women: {
        title: 'Safari za wanawake pekee',
        body: 'Kila mwanachama hutaja jinsia yake mwenyewe. Dereva akiwa mwanamume, usipande, na uripoti kupitia safari yako. Hulazimiki kumpa mtu namba wala anwani yako.',
      },
      road: {
        title: 'Njiani',
        body: 'Funga mkanda, kaa na simu yako, na ubebe chakula na kinywaji chako. Usipojisikia salama, omba kushuka penye watu. Ukiwa hatarini, shikilia SOS kwenye safari yako.',
      },
      money: {
        title: 'Lipa na uwasiliane ndani ya Ayari',
        body: 'Tunaweza kurejesha tu ulicholipa kwa pochi yako. Hakuna mtu wa Ayari atakayekuomba msimbo wa kuingia wala PIN ya pesa za simu.',
      },
      cars: {
        title: 'Kuazimisha au kuazima gari',
        body: 'Ayari haitoi bima: hakikisha bima ya gari inamhusu anayeazima. Pigeni picha za gari pamoja. Toa funguo tu programu yako ikionyesha kuwa makabidhiano yamethibitishwa.',
      },
    },
  },
  help: {
    title: 'Msaada',
    sections: {
      code: {
        title: 'Sijapata msimbo wa kuingia',
        body: 'Hakiki nchi na namba, kisha uombe msimbo mpya. Msimbo wa mwisho pekee ndio unaofanya kazi, kwa dakika {{codeMinutes}}.',
      },
      pay: {
        title: 'Ninalipia kiti lini?',
        body: 'Dereva anapokubali. Kabla ya hapo hakuna kinachotoka kwenye pochi. Ombi lisilojibiwa huisha baada ya saa {{requestHours}}, au safari inapoanza.',
      },
      cancel: {
        title: 'Nikighairi narudishiwa nini?',
        body: 'Nauli yote, ukighairi zaidi ya saa {{cancellationHours}} kabla ya kuondoka. Baada ya hapo, nusu. Dereva akighairi, unarudishiwa yote.',
      },
      dispute: {
        title: 'Dereva hakufika',
        body: 'Fungua safari yako na uchague “Ripoti tatizo” ndani ya saa {{clearingHours}} baada ya safari. Nauli inazuiliwa. Unarudishiwa yote dereva akikubali; la sivyo msimamizi anaamua.',
      },
      earnings: {
        title: 'Ninaweza kutumia mapato lini?',
        body: 'Abiria anapothibitisha safari, au saa {{clearingHours}} baada ya kukamilika. Kodi ya gari ni yako gari likirudishwa. Unaweza kutoa pesa kwenda namba yako iliyothibitishwa.',
      },
      pending: {
        title: 'Malipo bado yanasubiri',
        body: 'Usilipe tena. Tunaendelea kumuuliza mtoa huduma na tutakujulisha. Ununuzi au utoaji ukishindikana, pesa hurudi kwenye pochi. Tokeni za umeme hubaki kwenye risiti.',
      },
      report: {
        title: 'Kuna mtu ananisumbua',
        body: 'Fungua menyu juu ya wasifu wake au mazungumzo yenu, kisha uchague Ripoti au Zuia. Kuripoti ujumbe mmoja, ubonyeze na ushikilie. Yeye haambiwi.',
      },
      gender: {
        title: 'Siwezi kubadilisha jinsia',
        body: 'Ili kulinda safari za wanawake pekee, haibadiliki ukiwa na safari hiyo, na inaweza kuwa “mwanamke” kabla ya safari yako ya kwanza tu. Tuandikie, msimamizi anaweza kuirekebisha.',
      },
      offline: {
        title: 'Nini hufanya kazi bila data?',
        body: 'Kadi ya safari, utafutaji wa mwisho, salio na SOS. Ujumbe husubiri kwenye simu hadi mtandao urudi. Kuomba kiti na kulipa kunahitaji mtandao.',
      },
    },
  },
  terms: {
    title: 'Masharti',
    intro:
      'Kwa kutumia Ayari unakubali masharti haya. Hayapunguzi haki unazopewa na sheria za nchi yako.',
    sections: {
      service: {
        title: 'Ayari ni nini',
        body: 'Ayari huunganisha watu wanaosafiri pamoja na kuazimana magari, na hushikilia malipo yao. Makubaliano ya safari au gari ni kati ya watu hao. Ayari si kampuni ya usafiri, haikagui vitambulisho, leseni wala magari, na haitoi bima.',
      },
      account: {
        title: 'Akaunti yako',
        body: 'Lazima uwe na miaka 18 au zaidi. Kuwa na akaunti moja, yenye jina lako halisi, namba yako mwenyewe na jinsia yako ya kweli. Usimpe mtu misimbo yako ya kuingia.',
      },
      rides: {
        title: 'Safari',
        body: 'Dereva lazima awe na leseni halali, gari salama, na bima au kibali kinachotakiwa kisheria. Nauli hukatwa dereva anapokubali, na hupewa dereva safari ikikamilika. Wanawake tu ndio wanaoweza kutoa au kujiunga na safari ya wanawake pekee.',
      },
      refunds: {
        title: 'Kughairi na migogoro',
        body: 'Unarudishiwa nauli yote dereva akighairi, au ukighairi zaidi ya saa {{cancellationHours}} kabla ya kuondoka. Baada ya hapo, hadi kuondoka, unapata nusu. Dereva asipokuja, au gari au dereva akiwa tofauti, unaweza kupinga nauli hadi uthibitishe safari au saa {{clearingHours}} baada ya kukamilika. Dereva asipokubali kurejesha, msimamizi anaamua.',
      },
      rentals: {
        title: 'Kuazima gari',
        body: 'Kodi hukatwa mmiliki anapokubali, na hupewa mmiliki gari likirudishwa. Yeyote anaweza kughairi kabla ya makabidhiano, na pesa zote hurudishwa. Anayeazima lazima awe na leseni halali na arudishe gari kwa wakati. Mafuta, faini, uharibifu na bima ni kati ya mmiliki na anayeazima.',
      },
      wallet: {
        title: 'Pochi yako',
        body: 'Ayari haitozi ada, hailipi riba na haibadilishi sarafu. Pesa hutolewa kwenda namba yako iliyothibitishwa tu. Muda wa maongezi au umeme uliofikishwa haurejeshwi, kwa hiyo hakiki namba. Mtoa huduma akibatilisha pesa ulizoweka, hukatwa kwenye pochi, na upungufu wowote ni deni lako.',
      },
      conduct: {
        title: 'Mwenendo na kusimamishwa',
        body: 'Unyanyasaji, vitisho, utapeli, uendeshaji hatari, na maudhui ya ngono, chuki au haramu hayavumiliwi. Msimamizi anaweza kuondoa maudhui na kusimamisha akaunti. Safari na ukodishaji wake ujao hughairiwa, na upande wa pili hurudishiwa pesa. Aliyesimamishwa huona sababu, anaweza kuona pochi yake na kutuandikia kukata rufaa.',
      },
      sos: {
        title: 'SOS',
        body: 'SOS hufungua programu za simu na SMS kwenye simu yako. Ayari si huduma ya dharura, haijulishwi unapotumia SOS, na haiwezi kuahidi kuwa simu itapokelewa au SMS itafika.',
      },
    },
  },
  privacy: {
    title: 'Faragha',
    intro:
      'Ayari huhifadhi kinachohitajika kupanga safari, kusimamia pesa zako na kulinda wanachama. Haina matangazo na haiuzi taarifa zako.',
    sections: {
      stored: {
        title: 'Tunachohifadhi',
        body: 'Jina, namba ya simu, jinsia, nchi, mji, lugha na picha yako. Safari, maombi, magari, ukodishaji, arifa, tathmini, ujumbe na picha zako. Malipo yako, pamoja na namba za simu na mita unazolipia. Watu unaowaamini, uliowazuia na ripoti zako. Ili kuzuia matumizi mabaya, tunahesabu misimbo ya kuingia kwa anwani ya mtandao.',
      },
      visible: {
        title: 'Wanachoona wanachama wengine',
        body: 'Jina, picha, mji, tarehe ya kujiunga, tathmini na idadi ya safari zako, kama namba yako imethibitishwa, na safari na magari unayotangaza. Namba ya gari huonekana ombi likikubaliwa tu. Hawaoni namba yako ya simu, jinsia, pochi wala watu unaowaamini, ingawa safari ya wanawake pekee huonyesha kuwa umejitaja mwanamke.',
      },
      location: {
        title: 'Mahali ulipo na picha',
        body: 'Ukiruhusu, simu yako hutumia mahali ilipo kupendekeza mji ulio karibu na kujaza SMS ya SOS. Mahali ulipo hapatumwi kwa Ayari. Tunapokea picha unazochagua tu, na tunaondoa taarifa za mahali ndani yake. Yeyote anayepewa kiungo cha picha anaweza kuifungua.',
      },
      moderators: {
        title: 'Ujumbe na wasimamizi',
        body: 'Ujumbe haujasimbwa kutoka mwanzo hadi mwisho. Wasimamizi wanaweza kusoma taarifa za akaunti na ujumbe ili kushughulikia ripoti, migogoro na malipo. Ripoti huhifadhi nakala ya ujumbe, picha na safari inayohusika.',
      },
      providers: {
        title: 'Wengine wanaoshughulikia taarifa zako',
        body: 'Ayari inahifadhiwa na Firebase ya Google, huenda nje ya nchi yako. Watoa huduma za SMS na arifa hupata ujumbe tunaokutumia. Watoa huduma za malipo hupata kinachohitajika kwa malipo. Ramani hutoka Apple au Google. Tunatoa taarifa kwa mamlaka sheria inapotaka.',
      },
      phone: {
        title: 'Kwenye simu yako',
        body: 'Safari, salio, mazungumzo ya karibuni na watu unaowaamini huhifadhiwa kwenye simu ili vipatikane bila data. Ukitoka kwenye akaunti, vinafutwa.',
      },
      deletion: {
        title: 'Kufuta na haki zako',
        body: 'Futa akaunti kupitia Wasifu baada ya kumaliza safari na masuala ya pesa. Wasifu, matangazo, arifa na watu unaowaamini hufutwa. Ujumbe uliotuma, tathmini ulizotoa, kumbukumbu za safari na malipo, na ripoti hubaki, kwa kuwa zinawahusu wengine pia. Namba ya akaunti iliyosimamishwa huhifadhiwa kwa msimbo ili isijisajili upya. Tuandikie kupata nakala ya taarifa zako, kusahihisha au kulalamika.',
      },
    },
  },
  credits: {
    title: 'Vyanzo vya data',
    intro: 'Ayari inatumia data na fonti huria. Miradi hii haihusiki na Ayari.',
    uses: {
      towns: 'Majina na mahali pa miji, vilivyochaguliwa na kusahihishwa kwa Ayari',
      outlines: 'Mipaka ya nchi, kupitia world-atlas',
      phones: 'Miundo ya namba za simu na namba za dharura',
      police: 'Namba ya dharura inayofika polisi',
      timeZones: 'Saa za kila mji',
      typeface: 'Fonti, ya waandishi wa mradi wa Inter',
      icons: 'Aikoni, za Pictogrammers',
    },
    publicDomain: 'Mali ya umma',
  },
};
