import { listDepartments } from '@vadrouille/domain/places/departments';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

/**
 * - `informative`: says something about the place.
 * - `context`: only names, locates or lists it. It is kept beside an informative sentence.
 * - `irrelevant`: administration, prices, contacts and advertising.
 */
type SentenceClass = 'informative' | 'context' | 'irrelevant';

/** The patterns match the result of `normalizeSearchText`, as whole words. */
function compileWords(...patterns: string[]): RegExp {
  return new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'g');
}

// prettier-ignore
const ADMINISTRATION = compileWords(
  '(?:est|etait|sont) (?:une|la|l) (?:\\w+ ){0,4}(?:communes?|sous prefectures?|prefecture)(?<!(?:la|les|des|cette) communes?)',
  'est une (?:\\w+ )?(?:ville|localite) (?:francaise|de france|situee|du \\w+ (?:\\w+ )?de la france)',
  'bureau centralisateur', 'chef lieu (?:de|du|d) (?:canton|arrondissement|departement)',
  'commune (?:nouvelle|deleguee|associee|rurale|urbaine)', 'aire (?:d attraction|urbaine)', 'unite urbaine',
  'habitante?s (?:\\w+ ){0,5}(?:appelee?s|nommee?s|denommes|appellent|nomment)', 'gentile', 'nom de ses habitants', 'recensement',
  '(?:compte|comptait|peuplee? de|population (?:\\w+ ){0,5}de) (?:\\w+ ){0,2}\\d+ (?:\\d+ )?habitants',
  '(?:fait partie|membre|siege) de (?:la communaute|l intercommunalite|l arrondissement|la metropole)',
  'exposee a un climat', 'sur le plan historique et culturel', 'pic de population',
  'patrimoine naturel remarquable (?:\\w+ ){0,12}(?:natura 2000|interet ecologique)',
  '(?:is|was) an? (?:\\w+ )?(?:commune|subprefecture)', 'inhabitants (?:\\w+ ){0,5}(?:called|known as)',
  '(?:had|has) a population', 'population (?:was|is|of) \\d+', 'merged (?:in)?to the (?:new )?commune',
);

const PRICE_OR_ADDRESS = /\d ?(?:€|euros?\b)|€ ?\d|https?:|www\.|\w\.(?:fr|com)\b/i;

// prettier-ignore
const TRANSACTION = compileWords(
  'tarifs?', 'contactez', 'contacter', '(?:nous|se|vous) renseigner', 'renseignez vous', 'reservez', 'billetterie',
  '(?:pour|plus d|plus de) (?:\\w+ ){0,2}(?:renseignements?|informations?|infos?)', '^(?:renseignements?|infos?|contact|tel)',
  'site (?:internet|web)', 'facebook', 'instagram', 'cliquez', 'telechargez', 'en savoir plus', 'n hesitez (?:pas|plus)',
  'cheques? (?:vacances|cadeaux?)', 'seminaires?', 'privatis(?:er|able|ation)', 'book now', 'contact us',
);

// prettier-ignore
const ADVERTISING = compileWords(
  'bienvenue', 'venez', '(?:laissez|offrez|evadez|accordez|preparez) vous', 'vous (?:attend|attendent|promet)',
  'vous (?:\\w+ )?(?:seduira|ravira|enchantera|charmera|surprendra|emerveillera)',
  'vous (?:serez|allez etre) (?:seduit|charme|conquis|emerveille|surpris)e?s?', 'ravir(?:a|ont)', 'seduir(?:a|ont)',
  'inoubliables?', 'petits et (?:les )?grands', '(?:experience|moment|aventure)s? (?:\\w+ )?(?:uniques?|fascinante|magiques?|privilegies?|insolite|immersive)',
  'a ne (?:surtout )?pas (?:manquer|rater)', 'pour le (?:plus grand )?(?:plaisir|bonheur) de',
  'nous vous', 'plongez', 'deconnectez', 'amusez vous', 'notre equipe', 'nos equipes', 'a (?:tres )?bientot', 'bonne visite', 'envie d', 'envie de', 'dont vous',
  'unforgettable', 'must see', 'come and', 'welcome to',
);

// prettier-ignore
const SIGHT = compileWords(
  '(?:chateau|eglise|abbaye|abbatiale|chapelle|cathedrale|collegiale|donjon|tour|tourelle|rempart|fortification|douve|ruine|vestige|cloitre|nef|choeur|crypte|clocher|portail|facade|escalier|charpente|voute|chapiteau|retable|fresque|peinture|sculpture|statue|decor|cheminee|mobilier|tapisserie|orgue|logis|pavillon|salon|galerie|terrasse|pigeonnier|colombier|orangerie|ruelle|halle|lavoir|moulin|pont|port|phare|bastide|colombage|jardin|parc|arbre|collection|exposition|oeuvre|maquette|plage|sable|dune|falaise|cascade|gorge|grotte|concretion|lac|riviere|foret|sentier|vue|panorama|oiseau|animau|espece|vitrau)[sx]?',
  'romane?s?', 'gothiques?', 'renaissance', 'medieva\\w+', 'baroque', '(?:[xvi]+|\\d+) ?(?:e|eme) (?:siecles?|s)',
);

/** The article of a village is mostly about its administration. These words mark the rest. */
// prettier-ignore
const VILLAGE_APPEAL = compileWords(
  'pittoresques?', 'perchee?', 'fortifiee?s?', 'station (?:balneaire|thermale|de ski|de sports|touristique)', 'thermal\\w*',
  'reputee?', 'celebre', 'connue? (?:\\w+ ){0,3}pour', 'surnommee?', 'peintres', 'pelerinages?', 'citadelle', 'forteresse', 'musees?',
  'troglody\\w+', 'surplomb\\w*', 'unesco', 'art et d histoire', 'architectur\\w+', 'vieille ville', 'centre (?:historique|ancien)',
  'picturesque', 'medieval', 'castle', 'church', 'abbey', 'resort', 'famous', 'known for', 'hilltop', 'fortified',
);

/** A visitor needs these sentences, whatever else they say. */
// prettier-ignore
const ACCESS = compileWords(
  'se visiten?t?', 'visitable', 'privee?s?', 'fermee?s? (?:au|a la|depuis|pour)', 'ouverte?s? (?:au|a la)', 'interdite?s?', 'dangereu\\w+',
);

// prettier-ignore
const LISTING = compileWords(
  '(?:fait|font) l objet (?:\\w+ ){2,6}(?:monuments historiques|mh)', '(?:est|sont|a ete|ont ete) (?:partiellement )?(?:inscrit|classe)e?s? (?:\\w+ ){0,6}monuments? historiques?',
  'commune (?:\\w+ ){1,4}(?:les ){1,2}plus beaux villages de france$',
);

const DEFINITION =
  /\s(?:(?:est|sont|is) (?:une?|des|an?|située?s?|located)|se (?:situe|trouve)) (.*)/s;

/** The words with which an encyclopedia locates its subject. */
const LOCATION_WORDS = new Set(
  `a au aux d de des du en et l la le les sur dans un une qui se est sont pres entre trouve dresse
  eleve situe situee situes situees sis francais francaise france commune communes territoire
  departement region ville village lieu dit administrative administrativement nord sud ouest centre
  rue no arrondissement hameau actuel actuelle nouvelle the in of an is near department located
  french situated southern northern eastern western southwestern southeastern northwestern
  northeastern central`.split(/\s+/),
);

/** "est un château fort" tells nothing that the category does not. */
const DEFINITION_MAX_WORD_COUNT = 2;

/** A definition with one of these words tells the state of the place. */
const STATE_WORD = /^(?:ancien|ruin|priv|disparu|detruit|former)/;

/** A sentence in the tone of an advertisement is kept when it names this many sights. */
const ADVERTISING_MIN_SIGHT_COUNT = 3;

/** Counts the distinct things to see, styles and periods that a sentence names. */
export function countSights(sentence: string): number {
  return new Set(normalizeSearchText(sentence).match(SIGHT)).size;
}

export function isAboutVillageSights(sentence: string): boolean {
  const commonWords = sentence.replace(
    /(?<!^)\p{Lu}\p{Ll}[\p{L}'-]*|parc (?:naturel|national)/gu,
    '',
  );
  return countSights(commonWords) > 0 || normalizeSearchText(sentence).search(VILLAGE_APPEAL) >= 0;
}

const COMMUNE_DEFINITION =
  /\b(?:est|is) (?:une?|an?) [^.]{0,40}\b(?:commune|ville|village|town)\b[^.]*\b(?:département|department|française?|France)/;

/** Tests for an encyclopedia's article about a commune, as opposed to a tourist office's text. */
export function isCommuneArticle(text: string): boolean {
  return COMMUNE_DEFINITION.test(text);
}

export function isAboutAccess(sentence: string): boolean {
  return normalizeSearchText(sentence).search(ACCESS) >= 0;
}

function isBareDefinition(predicate: string): boolean {
  if (/\b[IVX]+(?:e|ème|er)\b/.test(predicate)) return false;
  const commonWords = predicate.replace(/\p{Lu}[\p{L}'-]*/gu, '');
  const words = normalizeSearchText(commonWords)
    .split(' ')
    .filter((word) => word && !LOCATION_WORDS.has(word));
  return (
    words.length <= DEFINITION_MAX_WORD_COUNT &&
    !words.some((word) => STATE_WORD.test(word) || /\d/.test(word))
  );
}

const LOCATED_LABEL = new RegExp(
  String.raw`(?:\bfrançaise?s?|\bFrance|${listDepartments()
    .map(({ name }) => name)
    .join('|')})\)?$|\bfrançaise? |^\S+(?: \S+){0,2} (?:à|aux?|de|du|des|d') ?\p{Lu}`,
  'u',
);

/** Tests for a database's one-line label: "Château à Logron (Eure-et-Loir)", "Col français". */
export function isLocatedLabel(text: string): boolean {
  return (
    !/[.!?]$/.test(text) && LOCATED_LABEL.test(text) && isBareDefinition(text.replace(/^\S+/, ''))
  );
}

export function classifySentence(sentence: string): SentenceClass {
  const text = normalizeSearchText(sentence);
  const hasMatch = (pattern: RegExp): boolean => text.search(pattern) >= 0;
  if (PRICE_OR_ADDRESS.test(sentence) || hasMatch(TRANSACTION)) return 'irrelevant';
  if (hasMatch(ADMINISTRATION)) return 'irrelevant';
  if (hasMatch(ACCESS)) return 'informative';
  if (hasMatch(ADVERTISING) && countSights(sentence) < ADVERTISING_MIN_SIGHT_COUNT)
    return 'irrelevant';
  if (text.includes('incontournable') && countSights(sentence) === 0) return 'irrelevant';
  if (hasMatch(LISTING) && countSights(sentence) < 2) return 'context';
  const predicate = DEFINITION.exec(sentence)?.[1];
  return predicate && isBareDefinition(predicate) ? 'context' : 'informative';
}
