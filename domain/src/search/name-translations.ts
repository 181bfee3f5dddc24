/**
 * The terms of the catalogue that an English term or another spelling also matches: "eiffel tower"
 * finds "Tour Eiffel".
 */
const FRENCH_TERMS = new Map(
  Object.entries({
    abbey: ['abbaye'],
    basilica: ['basilique'],
    bay: ['baie'],
    bridge: ['pont', 'viaduc'],
    cathedral: ['cathedrale'],
    chapel: ['chapelle'],
    church: ['eglise'],
    cliff: ['falaise'],
    forest: ['foret'],
    garden: ['jardin'],
    island: ['ile'],
    lighthouse: ['phare'],
    mount: ['mont'],
    palace: ['palai', 'chateau'],
    park: ['parc'],
    peak: ['pic'],
    tower: ['tour'],
    valley: ['vallee'],
    viaduct: ['viaduc'],
    amphitheater: ['arene', 'amphitheatre'],
    amphitheatre: ['arene'],
    aqueduct: ['aqueduc'],
    arch: ['arc', 'arche'],
    arena: ['arene'],
    botanical: ['botanique'],
    canyon: ['gorge'],
    cape: ['cap'],
    cemetery: ['cimetiere'],
    citadel: ['citadelle', 'cite'],
    fortress: ['forteresse'],
    fountain: ['fontaine'],
    house: ['maison'],
    monastery: ['monastere'],
    mountain: ['mont', 'montagne'],
    papal: ['pape'],
    peninsula: ['presqu'],
    point: ['pointe'],
    pope: ['pape'],
    priory: ['prieure'],
    rampart: ['rempart'],
    rock: ['roche', 'rocher'],
    roman: ['romain', 'antique'],
    square: ['place'],
    stone: ['pierre', 'menhir', 'alignement'],
    tapestry: ['tapisserie'],
    theater: ['theatre'],
    triumph: ['triomphe'],
    wine: ['vin'],
    // Exonyms and variant spellings.
    dunkirk: ['dunkerque'],
    geneva: ['geneve', 'leman'],
    geneve: ['leman'],
    pyla: ['pilat'],
    rheim: ['reim'],
  }),
);

/** `term` and the results are in the form that `stemWord` returns. */
export function listFrenchTerms(term: string): readonly string[] {
  return FRENCH_TERMS.get(term) ?? [];
}
