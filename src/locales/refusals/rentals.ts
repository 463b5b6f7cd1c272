import type { RentalRefusalCode } from '@ayari/domain/rentals/contract';
import type { RefusalTexts } from './refusalTexts';

export const rentalRefusals: RefusalTexts<RentalRefusalCode | 'insufficient_funds_borrower'> = {
  overlap: {
    en: 'These dates overlap days that are already taken. Choose other dates.',
    fr: 'Ces dates chevauchent des jours déjà pris. Choisissez d’autres dates.',
    sw: 'Tarehe hizi zinagongana na siku zilizochukuliwa. Chagua tarehe nyingine.',
  },
  dates_reversed: {
    en: 'The last day is before the first day.',
    fr: 'Le dernier jour précède le premier.',
    sw: 'Siku ya mwisho iko kabla ya siku ya kwanza.',
  },
  dates_in_past: {
    en: 'That date has already passed where the car is.',
    fr: 'Cette date est déjà passée là où se trouve la voiture.',
    sw: 'Tarehe hiyo imeshapita mahali gari lilipo.',
  },
  rental_too_long: {
    en: 'A rental can last {{max}} days at most.',
    fr: 'Une location dure {{max}} jours au plus.',
    sw: 'Ukodishaji hauwezi kuzidi siku {{max}}.',
  },
  outside_availability: {
    en: 'This car is available only from {{start_date}} to {{end_date}}.',
    fr: 'Cette voiture est disponible du {{start_date}} au {{end_date}} seulement.',
    sw: 'Gari hili linapatikana tu kuanzia {{start_date}} hadi {{end_date}}.',
  },
  availability_too_long: {
    en: 'A car can be listed up to {{max}} days ahead.',
    fr: 'Une voiture peut être proposée jusqu’à {{max}} jours à l’avance.',
    sw: 'Gari linaweza kutangazwa hadi siku {{max}} mbele.',
  },
  own_car: {
    en: 'This is your own car.',
    fr: 'C’est votre propre voiture.',
    sw: 'Hili ni gari lako mwenyewe.',
  },
  car_unavailable: {
    en: 'This car is not offered at the moment.',
    fr: 'Cette voiture n’est pas proposée pour le moment.',
    sw: 'Gari hili halipatikani kwa sasa.',
  },
  car_needs_verified_phone: {
    en: 'This owner lends only to people with a verified phone.',
    fr: 'Ce propriétaire ne prête qu’aux personnes dont le téléphone est vérifié.',
    sw: 'Mmiliki huyu hukodisha tu watu waliothibitisha simu.',
  },
  car_needs_trips: {
    en: 'This owner lends only to people with completed trips on Ayari: at least {{min}}.',
    fr: 'Ce propriétaire demande des trajets terminés sur Ayari : au moins {{min}}.',
    sw: 'Mmiliki huyu anataka safari zilizokamilika kwenye Ayari: angalau {{min}}.',
  },
  car_request_limit: {
    en: 'This car already has {{max}} requests waiting. Try again later.',
    fr: 'Cette voiture a déjà {{max}} demandes en attente. Réessayez plus tard.',
    sw: 'Gari hili tayari lina maombi {{max}} yanayosubiri. Jaribu tena baadaye.',
  },
  car_overdue: {
    en: 'This car is overdue. Confirm its return before you approve another rental.',
    fr: 'Cette voiture est en retard. Confirmez son retour avant d’accepter une autre location.',
    sw: 'Gari hili limechelewa. Thibitisha limerudi kabla ya kukubali ombi jingine.',
  },
  car_has_rentals: {
    en: 'Answer this car’s requests and finish its rentals before you delete it. You can pause it now.',
    fr: 'Répondez aux demandes et terminez les locations de cette voiture avant de la supprimer. Vous pouvez la mettre en pause.',
    sw: 'Jibu maombi na ukamilishe ukodishaji wa gari hili kabla ya kulifuta. Unaweza kulisitisha sasa.',
  },
  already_requested: {
    en: 'You have already asked for this car on some of these days. See Rental requests.',
    fr: 'Vous avez déjà demandé cette voiture pour certains de ces jours. Voir Demandes de location.',
    sw: 'Tayari umeomba gari hili kwa baadhi ya siku hizi. Angalia Maombi ya kukodi.',
  },
  insufficient_funds_borrower: {
    en: 'The borrower’s wallet is short. We have asked them to top up, and the request stays open.',
    fr: 'Le solde de l’emprunteur est insuffisant. Nous lui avons demandé de faire un dépôt ; la demande reste ouverte.',
    sw: 'Pochi ya mkodishwaji haitoshi. Tumemwomba aongeze pesa, na ombi bado liko wazi.',
  },
  handover_too_early: {
    en: 'You can confirm the handover from {{start_date}}.',
    fr: 'Attendez le {{start_date}} pour confirmer la remise.',
    sw: 'Unaweza kuthibitisha makabidhiano kuanzia {{start_date}}.',
  },
  handover_unconfirmed: {
    en: 'The borrower has not confirmed receiving the car, so it cannot be marked returned.',
    fr: 'L’emprunteur n’a pas confirmé la remise : la voiture ne peut pas être marquée comme rendue.',
    sw: 'Mkodishwaji hajathibitisha kupokea gari, kwa hiyo haliwezi kuwekwa kama limerudishwa.',
  },
  already_recorded: {
    en: 'You have already saved this record, and it cannot be changed.',
    fr: 'Vous avez déjà enregistré cet état des lieux, qui ne peut pas être modifié.',
    sw: 'Tayari umehifadhi rekodi hii, na haiwezi kubadilishwa.',
  },
};
