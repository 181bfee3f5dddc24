import { resolveDayOption, WEEKEND_OPTION } from '../weather/day-options';
import { addDays, getIsoWeekday } from '../weather/paris-days';
import { splitSearchWords } from './normalize-search-text';
import type { QueryCriteria } from './query-criteria';
import type { Meaning } from './query-part';
import { stemWord } from './search-terms';
import { SUBJECT_VOCABULARY, type VocabularyEntry } from './subject-vocabulary';

const LOCATIVES = `près, proche, autour, à côté, à proximité, proximité, alentour, environ, vers, depuis,
  pas loin, non loin, du côté, au départ, départ, région de, secteur, nord de, sud de, est de, ouest de,
  near, nearby, nearest, around, close to, next to, from, outside, within, north of, south of, east of, west of`;

const FILLERS = `que, qu, quoi, quel, quelle, ou, où aller, faire, voir, visiter, visite, découvrir, découverte, aller, trouver,
  je, j, on, nous, me, m, se, moi, chez moi, ici, mon, ma, mes, cherche, recherche, veux, voudrais, aimerais, peut, y, il, est, sont,
  ce, cet, cette, ces, qui, quand, lorsqu, comment, dans, pour, avec, par, entre, très, plus, tout, tous, toute, temps,
  meilleur, meilleure, top, beau, bel, belle, joli, jolie, sympa, magnifique, superbe, agréable, charmant, charme, pittoresque, typique,
  célèbre, connu, incontournable, immanquable, à ne pas manquer, à ne pas rater, idée, sortie, activité, excursion, escapade, séjour, vacances,
  tourisme, touristique, lieu, endroit, coin, site, spot, chose, curiosité, itinéraire, parcours, liste, horaire, tarif,
  petit, petite, grand, grande, vieux, vieille, ancien, ancienne, médiéval, médiévale, roman, romane, gothique, renaissance, historique, sauvage, calme, tranquille,
  romantique, en amoureux, en couple, entre amis, ombragé, à l ombre, local, locaux, naturel, naturelle, pas cher, à pied, pédestre, en voiture, pique nique,
  accessible, autorisé, autorisée, accepté, admis, ouvert, ouverte, matin, midi, après midi, soir, prochain, semaine, jour, été, hiver, automne, printemps,
  france, ville, centre ville, vieille ville, région, département, massif, côté, route des vins,
  what, where, which, when, how, to, do, see, visit, visiting, go, find, show, explore, i, we, my, can, should, want, looking, is, are, it, there, here, this, on, for, with, by, or, some, all,
  thing, place, attraction, sight, sightseeing, activity, activities, idea, trip, day trip, day out, holiday, tourist, must, must see, highlight, worth,
  best, good, great, most, beautiful, pretty, prettiest, lovely, scenic, charming, famous, popular, quiet, wild, romantic, little, small, old, historic, medieval, hilltop,
  friendly, allowed, open, morning, afternoon, evening, next, summer, winter, autumn, spring, french, town, city, old town, area`;

const WEEKDAYS = [
  'lundi, monday',
  'mardi, tuesday',
  'mercredi, wednesday',
  'jeudi, thursday',
  'vendredi, friday',
  'samedi, saturday',
  'dimanche, sunday',
];

/** "mars" and "may" start names, so they need their preposition. */
const MONTHS = [
  'janvier, january',
  'février, february',
  'en mars, in march',
  'avril, april',
  'en mai, in may',
  'juin, june',
  'juillet, july',
  'août, august',
  'septembre, september',
  'octobre, october',
  'novembre, november',
  'décembre, december',
];

const defineHow = (criteria: QueryCriteria): Meaning => ({ kind: 'how', criteria });
const defineHikeHow = (criteria: QueryCriteria): Meaning => ({
  ...defineHow(criteria),
  isHikeOnly: true,
});
const defineDay = (getOffset: (today: string) => number): Meaning => ({
  kind: 'when',
  listDates: (today) => [addDays(today, getOffset(today))],
});
const defineHike = (criteria: QueryCriteria): Meaning => ({
  kind: 'what',
  subject: { categories: ['trail'] },
  criteria,
});

/** The adjectives of an area, by its id: "plages normandes". */
export const AREA_ADJECTIVES = {
  alpes: 'alpin, alpine',
  alsace: 'alsacien, alsacienne, alsatian',
  ardeche: 'ardéchois, ardéchoise',
  auvergne: 'auvergnat, auvergnate',
  bourgogne: 'bourguignon, bourguignonne',
  bretagne: 'breton, bretonne',
  corse: 'corse, corsican',
  dordogne: 'périgourdin, périgourdine',
  jura: 'jurassien, jurassienne',
  landes: 'landais, landaise',
  normandie: 'normand, normande, norman',
  'pays-basque': 'basque',
  'pays-de-savoie': 'savoyard, savoyarde',
  provence: 'provençal, provençale, provençaux',
  pyrenees: 'pyrénéen, pyrénéenne, pyrenean',
  var: 'varois, varoise',
  vendee: 'vendéen, vendéenne',
  vosges: 'vosgien, vosgienne',
};

const defineDepartments = (codes: string): Meaning => ({
  kind: 'area',
  criteria: { departmentCodes: codes.split(' ') },
});

// prettier-ignore
const VOCABULARY: VocabularyEntry[] = [
  [FILLERS, { kind: 'filler' }],
  [LOCATIVES, { kind: 'locative' }],
  ...SUBJECT_VOCABULARY,
  ...Object.entries(AREA_ADJECTIVES).map(([areaId, phrases]): VocabularyEntry => [phrases, { kind: 'area', areaId }]),
  ['sud de la france, dans le sud, sud est, south of france, southern france', defineDepartments('04 06 11 13 30 34 66 83 84')],
  ['méditerranée, côte méditerranéenne, mediterranean', defineDepartments('06 11 13 2A 2B 30 34 66 83')],
  ['sud ouest, south west, southwest', defineDepartments('09 12 24 31 32 33 40 46 47 64 65 81 82')],
  ['atlantique, côte atlantique, atlantic, atlantic coast', defineDepartments('17 29 33 40 44 56 64 85')],
  ['nord de la france, north of france, northern france', defineDepartments('02 59 60 62 80')],
  ['petite balade, petite rando, petite randonnée, petite promenade', defineHike({ maxDurationMin: 120 })],
  ['sentier côtier, sentier du littoral, sentier littoral, chemin côtier, rando côtière, randonnée côtière, balade côtière, coastal walk, coastal path, coastal hike, coastal trail, coast path', defineHike({ highlight: ['sea'] })],
  ['day trip from, day trip near, day trip around, excursion depuis, excursion autour, excursion au départ, escapade depuis, escapade autour, escapade près, week end autour, week end près', { kind: 'how', radiusKm: 80, minRadiusKm: 12 }],
  ['day hike, day walk', defineHike({ minDurationMin: 180, maxDurationMin: 480 })],
  ['facile, débutant, tranquillou, pas difficile, pas trop difficile, pas trop dur, easy, beginner, gentle', defineHikeHow({ difficulty: ['easy'] })],
  ['moyen, moyenne, modéré, modérée, intermédiaire, niveau moyen, moderate, intermediate', defineHikeHow({ difficulty: ['moderate'] })],
  ['difficile, sportif, sportive, expert, hard, difficult, challenging, strenuous', defineHikeHow({ difficulty: ['hard', 'expert'] })],
  ['boucle, circuit, circulaire, loop, circular', defineHikeHow({ loop: true })],
  ['aller retour, out and back', defineHikeHow({ shape: ['out_and_back'] })],
  ['court, courte, short', defineHikeHow({ maxDurationMin: 120 })],
  ['longue, long', defineHikeHow({ minDurationMin: 240 })],
  ['demi journée, half day', defineHikeHow({ minDurationMin: 120, maxDurationMin: 240 })],
  ['à la journée, full day', defineHikeHow({ minDurationMin: 240, maxDurationMin: 480 })],
  ['journée, day', { kind: 'filler' }],
  ['plat, plate, sans dénivelé, peu de dénivelé, flat', defineHikeHow({ maxGainM: 150 })],
  ['vue mer, vue sur mer, vue sur la mer, sea view', defineHikeHow({ highlight: ['sea'] })],
  ['famille, familial, familiale, familiaux, enfant, bébé, poussette, family, families, kid, child, children, toddler, stroller, pushchair', defineHow({ withChildren: true })],
  ['gratuit, gratuite, gratuitement, entrée libre, free, free entry', defineHow({ visit: ['free'] })],
  ['chien, dog', defineHow({ visit: ['dogs'] })],
  ['fauteuil, fauteuil roulant, pmr, handicapé, mobilité réduite, wheelchair, disabled', defineHow({ visit: ['wheelchair'] })],
  ['en train, sans voiture, by train, without a car, car free', defineHow({ visit: ['train'] })],
  ['secret, secrète, caché, cachée, insolite, méconnu, méconnue, peu connu, peu connue, peu fréquenté, peu fréquentée, pépite, hors des sentiers battus, hidden, hidden gem, lesser known, unusual, off the beaten path, off the beaten track', defineHow({ lesserKnown: true })],
  ['beau temps, fait beau, au soleil, ensoleillé, good weather, sunny', { kind: 'when', requiresGoodWeather: true }],
  ['aujourd hui, aujourdhui, ce soir, ce matin, cet après midi, maintenant, today, tonight, now', defineDay(() => 0)],
  ['demain, tomorrow', defineDay(() => 1)],
  ['après demain, day after tomorrow', defineDay(() => 2)],
  ['ce week end, ce weekend, ce we, this weekend, this week end', { kind: 'when', listDates: (today) => resolveDayOption(WEEKEND_OPTION, today) }],
  ['week end, weekend', { kind: 'filler' }],
  ...WEEKDAYS.map((phrases, index): VocabularyEntry => [phrases, defineDay((today) => (index + 8 - getIsoWeekday(today)) % 7)]),
  ...MONTHS.map((phrases, index): VocabularyEntry => [phrases, { kind: 'when', criteria: { bestMonth: index + 1 } }]),
];

function buildPhraseKey(words: readonly string[]): string {
  return words.map(stemWord).join(' ');
}

const PHRASES = VOCABULARY.flatMap(([phrases, meaning]) =>
  phrases.split(',').map((phrase) => ({ words: splitSearchWords(phrase), meaning })),
);
const MEANINGS_BY_KEY = new Map(
  PHRASES.map(({ words, meaning }) => [buildPhraseKey(words), meaning]),
);

/** The words that select places, which a misspelled word may be corrected to. */
export const SELECTIVE_WORDS = PHRASES.filter(({ meaning }) => meaning.kind !== 'filler').flatMap(
  ({ words }) => words,
);

export function findMeaning(words: readonly string[]): Meaning | undefined {
  return MEANINGS_BY_KEY.get(buildPhraseKey(words));
}
