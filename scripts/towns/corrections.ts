// Model-labelled corrections to GeoNames. A key is a country code and a town's name or alternate
// name; it selects the most populous such town.

/** The name in use today, where GeoNames has an older one or a scholarly transliteration. */
export const DISPLAY_NAMES: Record<string, string> = {
  'DZ Boumerdas': 'Boumerdès',
  'DZ District of Taher': 'Taher',
  'DZ Sidi Senoussi سيدي سنوسي': 'Sidi Senoussi',
  'EG Al Ashir min Ramadan': '10th of Ramadan City',
  'EG Al Fayyum': 'Faiyum',
  'EG Al Mahallah al Kubra': 'El Mahalla El Kubra',
  'EG Al Mansurah': 'Mansoura',
  'EG Al Minya': 'Minya',
  'EG Bani Suwayf': 'Beni Suef',
  'EG Halwan': 'Helwan',
  'EG Idfu': 'Edfu',
  'EG Madinat an Nasr': 'Nasr City',
  'EG Madinat Sittah Uktubar': '6th of October City',
  'ET Awasa': 'Hawassa',
  'ET Debre Markos': 'Debre Markos',
  'ET Dese': 'Dessie',
  'ET Genet': 'Holeta',
  'ET Gonder': 'Gondar',
  'ET Hagere Hiywet': 'Ambo',
  'ET Mekele': 'Mekelle',
  'ET Nazret': 'Adama',
  'GH Mankesim': 'Mankessim',
  'GH Obuase': 'Obuasi',
  'MA Fes': 'Fès',
  'MA Meknes': 'Meknès',
  'MA Oujda-Angad': 'Oujda',
  'MA Sale': 'Salé',
  'NG Ebute Ikorodu': 'Ikorodu',
  'NG Shagamu': 'Sagamu',
  'RW Butare': 'Huye',
  'RW Cyangugu': 'Rusizi',
  'RW Gisenyi': 'Rubavu',
  'SN Mbake': 'Mbacké',
  'SO Hargeysa': 'Hargeisa',
  'TZ Geiro': 'Gairo',
  'TZ Makumbako': 'Makambako',
  'ZA Grahamstown': 'Makhanda',
  'ZA Mooirivier': 'Mooi River',
  'ZA Nelspruit': 'Mbombela',
  'ZA Port Elizabeth': 'Gqeberha',
  'ZA Queenstown': 'Komani',
};

/** Nicknames and abbreviations. Search ranks these like a town's own name. */
export const NICKNAMES: Record<string, string[]> = {
  'BF Bobo-Dioulasso': ['Bobo'],
  'BI Bujumbura': ['Buja'],
  'BW Francistown': ['Ftown'],
  'BW Gaborone': ['Gabs', 'Gabz'],
  'CD Kinshasa': ['Kin'],
  'CD Lubumbashi': ['Lshi', 'Lushi'],
  'CI Abidjan': ['Babi'],
  'CI Yamoussoukro': ['Yakro'],
  'CM Douala': ['Dla'],
  'CM Yaounde': ['Yde'],
  'GH Koforidua': ['Koftown'],
  'GH Kumasi': ['Ksi', 'Oseikrom'],
  'GH Takoradi': ['Tadi', 'Taadi'],
  'KE Eldoret': ['Eldy'],
  'KE Kisumu': ['Ksm'],
  'KE Mombasa': ['Msa'],
  'KE Nairobi': ['Nai', 'Nrb', 'Nbi', 'Kanairo'],
  'KE Nakuru': ['Nax', 'Nkr'],
  'MG Antananarivo': ['Tana'],
  'NG Abuja': ['Abj', 'FCT'],
  'NG Ibadan': ['IB'],
  'NG Kaduna': ['KD'],
  'NG Lagos': ['Eko', 'Lasgidi', 'Gidi'],
  'NG Port Harcourt': ['PH', 'PHC', 'Pitakwa'],
  'RW Kigali': ['Kgl'],
  'TZ Arusha': ['Chuga'],
  'TZ Dar es Salaam': ['Dar', 'DSM', 'Bongo'],
  'UG Kampala': ['Kla'],
  'ZA Bloemfontein': ['BFN'],
  'ZA Cape Town': ['CPT', 'CT', 'iKapa'],
  'ZA Durban': ['DBN', 'Durbs', 'eThekwini'],
  'ZA East London': ['EL', 'eMonti'],
  'ZA Johannesburg': ['Jozi', 'JHB', 'Joburg'],
  'ZA Pietermaritzburg': ['PMB', 'Maritzburg'],
  'ZA Polokwane': ['PLK'],
  'ZA Port Elizabeth': ['PE'],
  'ZA Pretoria': ['PTA', 'Tshwane', 'Pitori'],
  'ZM Lusaka': ['Lsk'],
  'ZW Bulawayo': ['Byo'],
  'ZW Harare': ['Hre'],
};

/** Well-known districts that GeoNames does not list as towns. Searching one finds its city. */
export const DISTRICTS: Record<string, string[]> = {
  'CI Abidjan': ['Adjamé', 'Cocody', 'Koumassi', 'Treichville', 'Yopougon'],
  'EG Cairo': ['Heliopolis', 'Maadi', 'Zamalek'],
  'GH Accra': ['Achimota', 'East Legon', 'Kaneshie', 'Osu'],
  'KE Nairobi': ['Eastleigh', 'Embakasi', 'Karen', 'Kasarani', 'Kilimani', 'Westlands'],
  'KE Ukunda': ['Diani'],
  'NG Abuja': ['Garki', 'Gwarinpa', 'Kubwa', 'Lugbe', 'Maitama', 'Wuse'],
  'NG Lagos': ['Ajah', 'Ikoyi', 'Ojota', 'Oshodi', 'Victoria Island', 'Yaba'],
  'TZ Dar es Salaam': ['Kariakoo', 'Kinondoni', 'Temeke', 'Ubungo'],
  'ZA Cape Town': ['Gugulethu', 'Khayelitsha', 'Mitchells Plain'],
  'ZA Durban': ['KwaMashu', 'Umhlanga', 'Umlazi'],
  'ZA Johannesburg': ['Braamfontein', 'Fourways', 'Sandton'],
};

/** Sizeable towns that the thinning of Ivorian villages would otherwise remove. */
export const RETAINED_IVORIAN_TOWNS = [
  'Assinie',
  'Bonon',
  'Gonaté',
  'Grand-Béréby',
  'Hiré',
  'Méagui',
  'Noé',
];

/** Rough populations, where the GeoNames figure is absent or belongs to a whole district. */
export const POPULATIONS: Record<string, number> = {
  'CI Soubre': 130_000,
  'DZ Boumerdas': 40_000,
  'GH Nkawkaw': 60_000,
  'GN Camayenne': 20_000,
  'KE Gilgil': 60_000,
  'KE Kakamega': 110_000,
  'NG Gboko': 200_000,
  'NG Ile-Ife': 500_000,
  'NG Ogbomoso': 500_000,
  'NG Ota': 160_000,
  'SN Mbour': 230_000,
  'SN Rufisque': 220_000,
};

/** How far a city's suburbs reach, where its population gives a poor estimate. */
export const CITY_RADII_KM: Record<string, number> = {
  'AO Luanda': 20,
  'BJ Cotonou': 12,
  'CI Abidjan': 17,
  'DZ Algiers': 15,
  'EG Cairo': 26,
  'GH Accra': 17,
  'KE Nairobi': 15,
  'MA Rabat': 4,
  'MZ Maputo': 13,
  'NG Abuja': 20,
  'NG Lagos': 28,
  'NG Onitsha': 6,
  'SD Khartoum': 15,
  'SN Dakar': 15,
  'TN Tunis': 16,
  'UG Kampala': 12,
  'ZA Cape Town': 30,
  'ZA Durban': 20,
  'ZA Johannesburg': 22,
  'ZA Pretoria': 18,
  'ZW Harare': 14,
};

/** Records that repeat another town, or put it far from where it is. */
export const EXCLUDED_TOWNS = ['NG Lekki', 'NG Obolo-Eke (1)', 'SN Thies Nones'];

/** Towns inside a city's radius that are road stops of their own. */
export const INDEPENDENT_TOWNS = ['EG Qalyub', 'GM Banjul', 'NG Asaba'];
