// Every word of this module is in the form that `normalizeSearchText` returns.

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** The nouns that open a name, by kind of feature. Nouns of one kind are synonyms in a merge. */
const NOUNS_BY_KIND = {
  castle: 'chateau chateaux castel domaine manoir logis palais malouiniere',
  fort: 'fort forteresse citadelle ouvrage redoute batterie motte',
  tower: 'tour tours donjon beffroi',
  wall: 'remparts rempart enceinte fortifications',
  gate: 'porte portes arc',
  house: 'maison villa hotel bastide pavillon ferme',
  church: 'eglise cathedrale basilique collegiale abbatiale',
  chapel: 'chapelle sanctuaire ermitage',
  abbey: 'abbaye prieure monastere couvent chartreuse commanderie cloitre',
  bridge: 'pont viaduc aqueduc passerelle',
  lighthouse: 'phare',
  mill: 'moulin',
  theater: 'theatre',
  fountain: 'fontaine lavoir',
  calvary: 'calvaire autel',
  megalith: 'dolmen dolmens menhir menhirs tumulus cairn alignement alignements cromlech allee',
  antiquity: 'arenes amphitheatre thermes oppidum',
  statue: 'statue monument colonne obelisque stele buste borne',
  square: 'place square esplanade parvis rue avenue boulevard parking',
  museum: 'musee musees museum ecomusee',
  market: 'marche marches halle halles foire brocante criee',
  garden: 'jardin jardins parc arboretum roseraie',
  lake: 'lac lacs etang etangs estany laquet plan reservoir retenue lagune',
  beach: 'plage plages calanque calanques crique anse baignade',
  waterfall: 'cascade cascades chute chutes saut',
  cave: 'grotte grottes caverne',
  pit: 'aven gouffre abime igue scialet',
  viewpoint: 'belvedere point vue panorama table observatoire',
  summit:
    'mont montagne pic puy sommet cime tete aiguille dent ballon puig monte punta cret signal',
  pass: 'col pas coll bocca breche collet',
  headland: 'cap pointe',
  island: 'ile iles ilot presqu',
  gorge: 'gorges gorge canyon cirque defile',
  wilderness: 'reserve foret dune dunes marais falaise falaises',
} as const;

export type FeatureKind = keyof typeof NOUNS_BY_KIND;

export const KINDS_BY_NOUN: ReadonlyMap<string, FeatureKind> = new Map(
  Object.entries(NOUNS_BY_KIND).flatMap(([kind, nouns]) =>
    [...createWordSet(nouns)].map((noun) => [noun, kind as FeatureKind] as const),
  ),
);

/** Articles, prepositions and conjunctions: lower case in a name, ignored in a comparison. */
export const FUNCTION_WORDS = createWordSet(
  'a au aux d de des du en et l la le les lez ou par pour sous sur',
);

/** Words that one source adds to a name and another omits. */
export const QUALIFIERS = createWordSet(`
  ancien ancienne anciens anciennes ruine ruines vestige vestiges restes dit dite aussi son ses
  national nationale departemental departementale municipal municipale communal communale
  royal royale regional regionale`);

/** Words that describe a feature without identifying it. */
export const GENERIC_WORDS = createWordSet(`
  grand grande petit petite vieux vieille vieil centre central centrale principale ville village
  bourg eau orientation panoramique ornithologique observation site archeologique archeologie
  feodal feodale castrale fortifie fortifiee medieval medievale gallo romain romaine antique
  horloge couverte art arts beaux histoire historique naturelle moderne contemporain sacre
  traditions populaires patrimoine local locale locaux couvert couvertes hebdomadaire hebdo
  alimentaire dominical producteurs producteur bio biologique paysan provencal plein air vent
  nocturne estival forain traditionnel poissons fleurs puces grains matin soir
  lundi mardi mercredi jeudi vendredi samedi dimanche base loisirs nautique botanique plantes public
  nord sud est ouest`);

/** Words that distinguish two neighbouring features of otherwise equal name. */
export const CONTRAST_WORDS = createWordSet(`
  nord sud est ouest grand grande petit petite haut haute bas basse superieur superieure inferieur
  inferieure amont aval vieux vieille neuf nouveau milieu oriental orientale occidental occidentale
  central centrale i ii iii iv`);

/** Words that say that a place has a view, or is high enough to have one. */
export const VIEW_WORD =
  /\b(?:vue|belvedere|panoram\w+|orientation|observatoire|terrasse|esplanade|plate ?forme|toit|etage|balcon|corniche|colline|butte|sommet|rocher?|roc|falaise|rempart)s?\b/;

/** Words too frequent in proper names to link two of them. */
export const DEDICATION_WORDS = createWordSet('saint sainte saints notre dame');
