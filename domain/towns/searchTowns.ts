import { LANGUAGES } from '../languages';
import { getCountryName, type CountryCode } from '../places/countries';
import { foldText } from '../text/foldText';
import { matchNames, type NameMatch } from './matchNames';
import { isTownInCountry, MIN_SECONDARY_KEY_LENGTH, splitNameWords, TOWN_COUNT } from './nameIndex';
import { getTownAtIndex, type Town } from './towns';

interface Candidate {
  townIndex: number;
  score: number;
  /** True if the match assumes a typo or ignores a word. */
  isApproximate: boolean;
}

const MAX_TOWN_QUERY_LENGTH = 80;
const MAX_RESULT_COUNT = 12;
const LARGEST_CITY_COUNT = 6;
const QUALIFIED_NAME_WORD_COUNTS = [1, 2, 3];

// Scores are in units of ln(population): a penalty of 2.3 cancels a tenfold population.
const ZIPF_EXPONENT = 1.3;
const ZIPF_RANK_OFFSET = 10;
const MAX_APPROXIMATE_SCORE_GAP = 7;
const HOME_COUNTRY_BONUS = 3.5;
const SECONDARY_NAME_PENALTY = 2.5;
const PREFIX_PENALTY = 4;
const EDIT_PENALTY = 7;
const KNOWN_QUALIFIER_PENALTY = 1;
const UNKNOWN_QUALIFIER_PENALTY = 14;

function getMaxEditCount(query: string): number {
  if (query.length >= 8) return 2;
  return query.length >= 4 ? 1 : 0;
}

function getMatchPenalty({ entry, wholeEditCount, prefixEditCount }: NameMatch): number {
  const spellingPenalty = Math.min(
    wholeEditCount * EDIT_PENALTY,
    prefixEditCount * EDIT_PENALTY + PREFIX_PENALTY,
  );
  return spellingPenalty + (entry.isPrimary ? 0 : SECONDARY_NAME_PENALTY);
}

function scoreMatch(match: NameMatch, homeCountry: CountryCode | undefined): Candidate {
  const { townIndex } = match.entry;
  // Towns are ordered by population, so by Zipf's law the index gives ln(population).
  const populationScore = -ZIPF_EXPONENT * Math.log(townIndex + ZIPF_RANK_OFFSET);
  const countryScore =
    homeCountry && isTownInCountry(townIndex, homeCountry) ? HOME_COUNTRY_BONUS : 0;
  return {
    townIndex,
    score: populationScore + countryScore - getMatchPenalty(match),
    isApproximate: match.prefixEditCount > 0,
  };
}

/** Keeps each town's best candidate, and drops approximate ones that score far below the first. */
function selectBest(candidates: Candidate[]): Candidate[] {
  const sorted = [...candidates].sort((a, b) => b.score - a.score);
  const minApproximateScore = (sorted[0]?.score ?? 0) - MAX_APPROXIMATE_SCORE_GAP;
  const selected = new Map<number, Candidate>();
  for (const candidate of sorted) {
    if (candidate.isApproximate && candidate.score < minApproximateScore) continue;
    if (!selected.has(candidate.townIndex)) selected.set(candidate.townIndex, candidate);
    if (selected.size === MAX_RESULT_COUNT) break;
  }
  return [...selected.values()];
}

function findCandidates(
  query: string,
  maxEditCount: number,
  homeCountry: CountryCode | undefined,
): Candidate[] {
  return selectBest(
    matchNames(query, maxEditCount)
      .filter(({ entry }) => entry.isPrimary || query.length >= MIN_SECONDARY_KEY_LENGTH)
      .map((match) => scoreMatch(match, homeCountry)),
  );
}

function applyQualifiers({ townIndex, score }: Candidate, qualifiers: string[]): Candidate {
  const town = getTownAtIndex(townIndex);
  const countryNames = LANGUAGES.map((language) => getCountryName(town.country, language));
  const words = foldText([town.name, town.region, ...countryNames].join(' ')).split(' ');
  const isKnown = qualifiers.every((qualifier) => words.some((word) => word.startsWith(qualifier)));
  const penalty = isKnown ? KNOWN_QUALIFIER_PENALTY : UNKNOWN_QUALIFIER_PENALTY;
  return { townIndex, score: score - penalty, isApproximate: !isKnown };
}

/** Reads `words` as a name followed by qualifiers: "Ore, Ondo", "Vic Falls", "Nairobi CBD". */
function findQualifiedCandidates(
  words: string[],
  homeCountry: CountryCode | undefined,
): Candidate[] {
  return QUALIFIED_NAME_WORD_COUNTS.filter((wordCount) => wordCount < words.length).flatMap(
    (wordCount) =>
      findCandidates(words.slice(0, wordCount).join(''), 0, homeCountry).map((candidate) =>
        applyQualifiers(candidate, words.slice(wordCount)),
      ),
  );
}

/** Returns the towns that `text` most likely means, best first. */
export function searchTowns(text: string, homeCountry?: CountryCode): Town[] {
  const words = splitNameWords(text.trim().slice(0, MAX_TOWN_QUERY_LENGTH));
  const query = words.join('');
  const candidates = [
    ...findCandidates(query, getMaxEditCount(query), homeCountry),
    ...findQualifiedCandidates(words, homeCountry),
  ];
  return selectBest(candidates).map(({ townIndex }) => getTownAtIndex(townIndex));
}

/** The most populous cities of `country`, to offer before anything is typed. */
export function listLargestCities(country: CountryCode): Town[] {
  const cities: Town[] = [];
  for (let index = 0; index < TOWN_COUNT && cities.length < LARGEST_CITY_COUNT; index++) {
    if (!isTownInCountry(index, country)) continue;
    const town = getTownAtIndex(index);
    if (town.id === town.city_id) cities.push(town);
  }
  return cities;
}
