import type { RideRefusalCode } from '@ayari/domain/rides/contract';
import type { RefusalTexts } from './refusalTexts';

export const rideRefusals: RefusalTexts<RideRefusalCode | 'insufficient_funds_passenger'> = {
  stop_repeated: {
    en: '{{town}} is on the route twice, counting its suburbs. Keep one stop there.',
    fr: '{{town}} figure deux fois sur le trajet, banlieue comprise. Gardez-y un seul arrêt.',
    sw: '{{town}} iko mara mbili kwenye njia, pamoja na vitongoji vyake. Acha kituo kimoja hapo.',
  },
  stop_times_invalid: {
    en: 'Each stop must come later than the one before, within {{max}} days of leaving.',
    fr: 'Chaque arrêt doit suivre le précédent, dans les {{max}} jours après le départ.',
    sw: 'Kila kituo lazima kiwe baada ya kilichotangulia, ndani ya siku {{max}} tangu kuondoka.',
  },
  departure_past: {
    en: 'That time has passed. Choose a later one.',
    fr: 'Cette heure est passée. Choisissez-en une plus tard.',
    sw: 'Muda huo umepita. Chagua muda wa baadaye.',
  },
  departure_too_far: {
    en: 'A ride can leave at most {{max}} days from now. Choose an earlier day.',
    fr: 'Le départ doit avoir lieu dans les {{max}} jours. Choisissez un jour plus proche.',
    sw: 'Safari lazima ianze ndani ya siku {{max}} kuanzia sasa. Chagua siku ya mapema zaidi.',
  },
  repeat_dates_invalid: {
    en: 'None of those weekdays falls between the first ride and the last day. Choose a later last day.',
    fr: 'Aucun de ces jours ne tombe entre le premier trajet et la date de fin. Repoussez la date de fin.',
    sw: 'Hakuna siku kati ya hizo inayoangukia kabla ya siku ya mwisho. Sogeza mbele siku ya mwisho.',
  },
  currency_not_on_route: {
    en: 'Choose the currency of a country on the route.',
    fr: 'Choisissez la monnaie d’un pays du trajet.',
    sw: 'Chagua sarafu ya nchi iliyo kwenye njia.',
  },
  leg_prices_invalid: {
    en: 'Give a price for each leg.',
    fr: 'Indiquez un prix pour chaque étape.',
    sw: 'Weka bei ya kila sehemu ya safari.',
  },
  women_only: {
    en: 'Only women can offer or book a women-only ride.',
    fr: 'Seules les femmes peuvent proposer ou réserver un trajet entre femmes.',
    sw: 'Ni wanawake tu wanaoweza kutoa au kuhifadhi safari ya wanawake pekee.',
  },
  companions_unconfirmed: {
    en: 'Confirm that everyone travelling with you is a woman.',
    fr: 'Confirmez que toutes les personnes qui vous accompagnent sont des femmes.',
    sw: 'Thibitisha kuwa wote unaosafiri nao ni wanawake.',
  },
  own_ride: {
    en: 'You can’t book your own ride.',
    fr: 'Vous ne pouvez pas réserver votre propre trajet.',
    sw: 'Huwezi kuhifadhi kiti kwenye safari yako mwenyewe.',
  },
  already_booked: {
    en: 'You already have a booking on this ride. Find it in My trips.',
    fr: 'Vous avez déjà une réservation sur ce trajet. Retrouvez-la dans Mes trajets.',
    sw: 'Tayari una nafasi kwenye safari hii. Itafute kwenye Safari zangu.',
  },
  ride_closed: {
    en: 'This ride has left or was cancelled. Search for another.',
    fr: 'Ce trajet est parti ou a été annulé. Cherchez-en un autre.',
    sw: 'Safari hii imeondoka au imeghairiwa. Tafuta nyingine.',
  },
  not_on_route: {
    en: 'This ride no longer runs between those towns.',
    fr: 'Ce trajet ne relie plus ces villes.',
    sw: 'Safari hii haipiti tena kati ya miji hiyo.',
  },
  not_enough_seats: {
    en: 'There aren’t enough free seats any more. Nothing was charged.',
    fr: 'Il ne reste plus assez de places. Rien n’a été débité.',
    sw: 'Hakuna tena viti vya kutosha. Hujatozwa chochote.',
  },
  ride_has_bookings: {
    en: 'This ride has bookings, so only its seats, price, meeting points and notes can change.',
    fr: 'Ce trajet a des réservations : seuls les places, le prix, les lieux de rendez-vous et les notes peuvent changer.',
    sw: 'Safari hii ina abiria, kwa hiyo unaweza kubadilisha viti, bei, mahali pa kukutana na maelezo tu.',
  },
  seats_below_taken: {
    en: 'Passengers already hold {{min}} seats, so offer at least that many.',
    fr: 'Des passagers occupent déjà {{min}} places : proposez-en au moins autant.',
    sw: 'Abiria tayari wana viti {{min}}, kwa hiyo toa angalau idadi hiyo.',
  },
  ride_not_departed: {
    en: 'You can complete this ride once it has left.',
    fr: 'Vous pourrez terminer ce trajet après son départ.',
    sw: 'Utaweza kukamilisha safari hii ikishaondoka.',
  },
  ride_departed: {
    en: 'This ride has left, so you can’t cancel. If the driver did not come, report a problem.',
    fr: 'Ce trajet est parti : vous ne pouvez plus annuler. Si personne n’est venu, signalez un problème.',
    sw: 'Safari hii imeondoka, kwa hiyo huwezi kughairi. Kama dereva hakufika, ripoti tatizo.',
  },
  insufficient_funds_passenger: {
    en: 'The passenger needs to top up first, and we have told them. The request stays open.',
    fr: 'Cette personne doit d’abord faire un dépôt, et nous l’avons prévenue. La demande reste ouverte.',
    sw: 'Abiria anahitaji kuongeza pesa kwanza, na tumemjulisha. Ombi bado liko wazi.',
  },
  boarding_code_wrong: {
    en: 'That is not this passenger’s code. Tries left: {{remaining}}.',
    fr: 'Ce n’est pas le code de cette personne. Essais restants : {{remaining}}.',
    sw: 'Huo si msimbo wa abiria huyu. Majaribio yaliyobaki: {{remaining}}.',
  },
  boarding_code_locked: {
    en: 'All {{max}} tries are used. The passenger can still travel without the code.',
    fr: 'Les {{max}} essais sont épuisés. Cette personne peut voyager sans le code.',
    sw: 'Majaribio yote {{max}} yametumika. Abiria bado anaweza kusafiri bila msimbo.',
  },
};
