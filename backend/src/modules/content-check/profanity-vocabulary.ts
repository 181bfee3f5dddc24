/** Each constant is an alternation for a regular expression. A space also matches a hyphen. */
function joinAlternatives(text: string): string {
  return `(?:${text.trim().split(/,\s+/).join('|')})`;
}

/** Entries of the word lists that ordinary French or English uses, or that are people's names. */
export const ORDINARY_ENTRIES = joinAlternatives(`
  baiser, bander, bite, bitte, bourrée?, caca, con, déconner?, étron, folle, gerbe, gueule, jouir,
  meuf, pédale, péter, pipi, ramoner, tanche, trique, xxx?,
  bareback, big black, butt, cornhole, cumming, dick, domination, erotic, escort, eunuch, fecal,
  girl on, girl on top, grope, hard core, hardcore, how to kill, huge fat, jelly donut, lolita,
  nude, nudity, playboy, poof, santorum, scat, sexuality, sexy, shrimping, skeet, snatch,
  snowballing, strap on, sucks?, swastika, taste my, tied up, tight white, tit, tongue in a,
  topless, twinkie, undressing, voyeur
`);

/** Phrases that contain a listed word and are not offensive. */
export const ORDINARY_PHRASES = joinAlternatives(`
  culs? de (?:sac|four|lampe|poule|jatte|bouteille|basse fosse)s?, culs? (?:sec|blancs?|noirs?),
  (?:une|notre|leur) chatte, tapettes? à (?:mouches?|souris), p['’]tits, (?:fromage|gruyère) rape,
  (?:blue|great|coal|crested|marsh|willow|bearded|tailed) tits, pussy (?:willow|cat)s?,
  (?:oilseed|fields? of) rape, rape (?:field|seed|flower)s?, pissing (?:down|with rain),
  (?:weather|gallic) cocks?, cocks? crow(?:s|ed|ing)?, (?:same|single|opposite|either) sex,
  chiers, semens, spic and span, (?<=\\p{L}-)cum(?=-\\p{L}), cum laude
`);

/** Words that make an insult of the next one, however that one is capitalized. */
export const INSULT_PREFIXES = joinAlternatives(`
  sales?, gros(?:ses?)?, pauvres?, vieux, vieilles?, quel(?:le)?s?, t['’]es, tu es, êtes,
  (?:espèce|bande|tas|tête|gueule|face)s? de, dirty, filthy, stupid, fat, you
`);

export const DETERMINERS = joinAlternatives(`
  les?, la, une?, des, ces?, cette, [mts](?:on|a|es), [nv]otre,
  an?, the, this, that, my, your, his, her
`);

/** Abuse that the word lists lack, or that uses one of `ORDINARY_ENTRIES`. */
export const ABUSIVE_PHRASES = joinAlternatives(`
  (?:${INSULT_PREFIXES}|les?|un|des|ces?|aux|petits?|est|sont|trop|très|vraiment) cons?,
  (?:ta|sale) gueule, vos gueules, (?:[mts]a|grosse|petite) bite,
  (?:te|vous|faire|fait|veux|vais) baiser, (?:sale|grosse|espèce de) (?:pédale|bâtard|batard),
  enculer?, fdp, bougnoule, youpin, négro, négresse,
  (?:an?|my|your|his|big) dick, dickhead, (?:you|u) suck, suck (?:my|me), fuck(?:ed|er), wanker,
  xxx (?:vid[eé]o|cam|girl), (?:vid[eé]o|film|site)s? xxx, escort girl, nude (?:pic|girl), nudes
`);

/** Listed words that are also part of the names of French places or people. */
export const NAME_HOMOGRAPHS = joinAlternatives(`
  anus, bastard, bordel, chatte, chier, cock, conne, coon, cul, hooker, mong, nègre, négresse,
  n[eé]gro, orgy, pussy, rape, sex, suce
`);

/** Nouns that start a place's name, as in "lac Nègre" or "tour de Negro". */
export const GEOGRAPHIC_NOUNS = joinAlternatives(`
  aiguille, anse, baie, bois, cabane, cap, cascade, chapelle, château, chemin, cime, col, combe,
  commune, crête, dune, église, étang, fontaine, forêt(?: domaniale)?, gare, gorges, grotte, hameau,
  île, lac, lavoir, lieu dit, marine, mont, moulin, pas, pic, plage, pointe, pont, port, quartier,
  ravin, refuge, roc, roche, rocher, ruisseau, sentier, sommet, source, tour, vallée, vallon,
  village, beach, cape, lake, mount
`);

export const NAME_CONNECTORS = joinAlternatives('de la, des?, du, sur, sous, en, of');
