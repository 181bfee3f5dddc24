import type { PlaceCategory } from '../places/category';
import type { PlaceLabel } from '../places/place-label';
import type { TrailHighlight } from '../trails/trail-highlights';
import type { QueryCriteria } from './query-criteria';
import type { Meaning } from './query-part';

/** Comma-separated phrases in the singular, and what each of them means. */
export type VocabularyEntry = [phrases: string, meaning: Meaning];

function defineCategory(categories: PlaceCategory[], highlight?: TrailHighlight): Meaning {
  return { kind: 'what', subject: { categories }, highlight };
}

/** A kind of place that is only part of a category, and that its name identifies. */
function defineKind(
  categories: PlaceCategory[],
  nameWords: string,
  highlight?: TrailHighlight,
): Meaning {
  return { kind: 'what', subject: { categories, nameWords: nameWords.split(' ') }, highlight };
}

function defineTheme(categories: PlaceCategory[], criteria: QueryCriteria): Meaning {
  return { kind: 'what', subject: categories.length > 0 ? { categories } : undefined, criteria };
}

function defineLabel(labels: PlaceLabel[], categories: PlaceCategory[] = []): Meaning {
  return defineTheme(categories, { labels });
}

const BUILDINGS: PlaceCategory[] = ['monument', 'castle', 'museum'];
const LANDFORMS: PlaceCategory[] = ['natural_site', 'viewpoint', 'panorama'];

// prettier-ignore
export const SUBJECT_VOCABULARY: VocabularyEntry[] = [
  ['plage, baignade, baigner, nager, bord de mer, bord de la mer, base de loisirs, plage de sable, surf, beach, sandy beach, seaside, swim, swimming, wild swimming, bathing', defineCategory(['beach'], 'sea')],
  ['cascade, chute d eau, waterfall, falls', defineCategory(['waterfall'], 'waterfall')],
  ['château, château fort, castle, stately home', defineCategory(['castle'], 'castle')],
  ['musée, museum, exposition, expo, exhibition', defineCategory(['museum'])],
  ['randonnée, rando, randonner, randonnée pédestre, sentier, balade, ballade, balader, promenade, promener, marcher, marche à pied, marche nordique, trek, trekking, trail, hike, hiking, walk, walking, stroll, footpath', defineCategory(['trail'])],
  ['village, village perché, village de montagne, mountain village, bastide, cité fortifiée, ville fortifiée, village fortifié, walled town, cité médiévale, ville médiévale, bourg médiéval, medieval town, hilltop town', defineCategory(['village'])],
  ['grotte, gouffre, aven, caverne, cave, cavern', defineCategory(['cave'])],
  ['lac, plan d eau, lac de montagne, lac d altitude, lake, mountain lake, alpine lake', defineCategory(['lake'], 'lake')],
  ['point de vue, belvédère, panorama, vue, vue panoramique, coucher de soleil, coucher du soleil, lever de soleil, viewpoint, view, view point, lookout, sunset, sunrise', defineCategory(['viewpoint', 'panorama'], 'summit')],
  ['marché, marché provençal, marché de producteurs, marché fermier, market, farmers market, food market, street market', defineCategory(['market'])],
  ['monument, landmark', defineCategory(['monument'])],
  ['patrimoine, site historique, heritage, historic site, historical site', defineCategory(['monument', 'castle'])],
  ['nature, site naturel, espace naturel, natural site, natural wonder', defineCategory(['natural_site'])],
  ['pleut, pluie, jour de pluie, mauvais temps, intérieur, rain, raining, rainy, rainy day, indoor', defineCategory(['museum', 'cave', 'castle'])],
  ['piscine naturelle, vasque, natural pool, swimming hole', defineCategory(['waterfall'], 'waterfall')],

  ['lac baignade, baignade lac, baignade en lac, lac de baignade, lac avec baignade, lac avec plage, lac pour se baigner, lac où se baigner, baigner dans un lac, swimming lake, lake swimming, lake to swim, lake for swimming', defineKind(['beach'], 'lac etang plan loisir baignade', 'lake')],
  ['rivière baignade, baignade rivière, baignade en rivière, baigner en rivière, rivière pour se baigner, rivière où se baigner, river swimming, river beach', defineKind(['beach'], 'riviere baignade pont moulin gorge')],
  ['marché couvert, covered market, indoor market, market hall', defineKind(['market'], 'halle couvert')],
  ['brocante, marché aux puces, flea market', defineKind(['market'], 'puce brocante antiquite')],
  ['observer les oiseaux, observation des oiseaux, voir des oiseaux, ornithologie, birdwatching, bird watching', defineKind(['natural_site', 'museum'], 'ornithologique oiseau reserve marais')],
  ['dolmen, allée couverte', defineKind(BUILDINGS, 'dolmen cairn tumulus couverte')],
  ['menhir, standing stone', defineKind(BUILDINGS, 'menhir alignement cromlech')],
  ['mégalithe, site mégalithique, megalith', defineKind(BUILDINGS, 'dolmen menhir alignement cairn tumulus cromlech megalithe megalithique')],
  ['phare, lighthouse', defineKind([...BUILDINGS, ...LANDFORMS], 'phare')],
  ['abbaye, abbey', defineKind(BUILDINGS, 'abbaye abbatiale')],
  ['monastère, monastery', defineKind(BUILDINGS, 'monastere abbaye prieure couvent chartreuse')],
  ['cathédrale, cathedral', defineKind(BUILDINGS, 'cathedrale primatiale')],
  ['basilique, basilica', defineKind(BUILDINGS, 'basilique')],
  ['église, church', defineKind(['monument'], 'eglise basilique collegiale abbatiale')],
  ['chapelle, chapel', defineKind(['monument'], 'chapelle')],
  ['citadelle, forteresse, fortification, citadel, fortress', defineKind(BUILDINGS, 'citadelle forteresse fort fortification rempart')],
  ['rempart, city wall', defineKind(BUILDINGS, 'rempart enceinte fortification')],
  ['pont, bridge', defineKind(['monument', 'natural_site'], 'pont viaduc passerelle')],
  ['viaduc, aqueduc, viaduct, aqueduct', defineKind(['monument'], 'viaduc aqueduc')],
  ['moulin, moulin à vent, windmill, mill', defineKind(BUILDINGS, 'moulin')],
  ['ruine romaine, site romain, vestige romain, monument romain, gallo romain, site gallo romain, site antique, roman ruin, roman site, roman remains, roman monument', defineKind(BUILDINGS, 'romain romaine antique arene amphitheatre therme aqueduc')],
  ['site archéologique, archaeological site', defineKind(BUILDINGS, 'archeologique oppidum antique')],
  ['site préhistorique, préhistoire, prehistoric site', defineKind([...BUILDINGS, 'cave'], 'prehistoire prehistorique abri lascaux chauvet')],
  ['jardin, garden', defineKind(['natural_site', ...BUILDINGS], 'jardin roseraie arboretum bambouseraie')],
  ['jardin botanique, botanical garden, botanic garden', defineKind(['natural_site', 'museum'], 'botanique arboretum plante')],
  ['parc, park', defineKind(['natural_site'], 'parc jardin')],
  ['réserve naturelle, nature reserve', defineKind(['natural_site'], 'reserve')],
  ['île, island', defineKind([...LANDFORMS, 'village'], 'ile archipel ilot')],
  ['gorge, canyon', defineKind(LANDFORMS, 'gorge canyon defile clue')],
  ['calanque', defineKind(['beach', ...LANDFORMS], 'calanque calanche', 'sea')],
  ['crique, cove', defineKind(['beach', 'natural_site'], 'crique anse calanque cala', 'sea')],
  ['falaise, cliff', defineKind(LANDFORMS, 'falaise cap')],
  ['dune', defineKind(LANDFORMS, 'dune')],
  ['forêt, forest, woods', defineKind(['natural_site'], 'foret bois')],
  ['étang, pond', defineKind(['lake', 'natural_site'], 'etang', 'lake')],
  ['marais, marsh, wetland', defineKind(['natural_site', 'lake'], 'marais tourbiere')],
  ['sommet, montagne, summit, peak, mountain', defineKind(LANDFORMS, 'mont pic sommet montagne puy pointe dent aiguille cime tete monte ballon roc cret', 'summit')],
  ['volcan, volcano, volcanoes', defineKind(LANDFORMS, 'volcan puy plomb suc', 'summit')],
  ['glacier', defineKind(LANDFORMS, 'glacier glace')],
  ['col, mountain pass', defineKind(LANDFORMS, 'col')],
  ['cirque', defineKind(LANDFORMS, 'cirque')],

  ['plus beau village, plus beau village de france, most beautiful village, prettiest village', defineLabel(['most_beautiful_village'], ['village'])],
  ['plus beau détour, plus beau détour de france', defineLabel(['most_beautiful_detour'])],
  ['petite cité de caractère, cité de caractère', defineLabel(['town_of_character'])],
  ['unesco, patrimoine unesco, patrimoine mondial, patrimoine mondial de l unesco, world heritage, unesco world heritage', defineLabel(['unesco'])],
  ['grand site, grand site de france', defineLabel(['grand_site'])],
  ['parc national, parcs nationaux, national park', defineLabel(['national_park'])],
  ['jardin remarquable, remarkable garden', defineLabel(['remarkable_garden'])],
  ['maison des illustres', defineLabel(['illustrious_house'])],
  ['musée de france', defineLabel(['museum_of_france'], ['museum'])],
  ['monument historique, monument classé, historic monument, listed building', defineLabel(['classified_monument', 'registered_monument', 'historic_monument'])],

  ['château de la loire, château de loire, château loire, loire castle, loire château, castle of the loire, château of the loire', defineTheme(['castle'], { areaIds: ['val-de-loire'] })],
  ['château cathare, citadelle cathare, site cathare, château du pays cathare, cathar castle', defineTheme(['castle'], { departmentCodes: ['09', '11'] })],
  ['plage du débarquement, plage de débarquement, plage débarquement, d day beach, dday beach, landing beach, d day landing beach', { ...defineKind(['beach'], 'omaha utah juno gold sword arromanches'), criteria: { departmentCodes: ['14', '50'] } }],
  ['débarquement, d day, dday, normandy landing', { ...defineKind(['beach', 'natural_site', ...BUILDINGS], 'debarquement omaha utah juno gold sword hoc day batterie memorial airborne'), criteria: { departmentCodes: ['14', '50'] } }],
];
