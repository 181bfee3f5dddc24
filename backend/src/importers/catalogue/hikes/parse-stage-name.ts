export interface StageName {
  /** Empty when the name is only a stage number. */
  routeName: string;
  stageNumber?: string;
  /** The text that follows the number, often the two ends. */
  label: string;
  /** False when only the geometry of the other stages can show that it is one. */
  isExplicit: boolean;
}

const STAGE_WORD = '(?:[ée]tapp?e|stage|jour|part|partie|section|tronçon)';
const STAGE_NUMBER = String.raw`(?:n° ?)?0*(?<stageNumber>\d{1,3}(?:[./]\d|[a-z]\d?\b)?)(?!\d)`;
const LABEL = String.raw`\)?[ ,:.–-]*(?<label>.*)$`;

/** "Étape 6 • Chemin d'Amadour", then "Via Cluny Etape 21" or "Tour du lac (jour 2) : A - B". */
const EXPLICIT_PATTERNS = [
  new RegExp(`^${STAGE_WORD} ${STAGE_NUMBER} • (?<routeName>.+)$`, 'i'),
  new RegExp(`^(?:(?<routeName>.+?)[ ,:(–-]+)?${STAGE_WORD} ?${STAGE_NUMBER}${LABEL}`, 'i'),
];

/** "VA 20 : Vers - Cahors" or "Via Alpina Red R144", then "Voie du Piémont, A - B" or "GR 532". */
const IMPLICIT_PATTERNS = [
  /^(?<routeName>GRP? ?\d+[A-Z]?)\b[ ,:-]*(?<label>.*)$/,
  new RegExp(`^(?<routeName>\\D{2,}?)(?:[ -]+(?!V)[A-Z]?)?${STAGE_NUMBER}${LABEL}`, 'i'),
  /^(?<routeName>.+?)(?:, | : )(?<label>.+)$/,
  /^(?<routeName>(?:chemin|voie|via|sentier|tour|traversée) .+?) - (?<label>.+)$/i,
];

function matchStageName(name: string, patterns: readonly RegExp[]): Partial<StageName> | undefined {
  return patterns.map((pattern) => pattern.exec(name)?.groups).find(Boolean);
}

/** Reads any name as that of a possible stage: the stages of some routes all have the same name. */
export function parseStageName(name: string): StageName {
  const baseName = name.replace(/ · [^-]*(?:-\S.*)?$/, '').replace(/^Randonnée : /, '');
  const explicitMatch = matchStageName(baseName, EXPLICIT_PATTERNS);
  const match = explicitMatch ?? matchStageName(baseName, IMPLICIT_PATTERNS);
  return {
    routeName: match ? (match.routeName ?? '') : baseName,
    stageNumber: match?.stageNumber?.replace(/\/\d$/, ''),
    label: match?.label ?? '',
    isExplicit: explicitMatch !== undefined,
  };
}

const LOOP_NAME =
  /^(?:les? |la )?(?:grande? |petite? )?(?:circuit|boucle|circulaire|tour d[ue]s? (?:lacs?|l'étang|étangs))\b|\b(?:en boucle|aller[ /-]retour)\b/i;

/** Tests whether `name` is that of a walk that returns to its start, and not of one of its stages. */
export function isLoopName(name: unknown): boolean {
  return typeof name === 'string' && LOOP_NAME.test(name) && !parseStageName(name).isExplicit;
}
