/** French terms that an English term also matches: "eiffel tower" finds "Tour Eiffel". */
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
  }),
);

/** `term` and the results are in the form that `stemWord` returns. */
export function listFrenchTerms(term: string): readonly string[] {
  return FRENCH_TERMS.get(term) ?? [];
}
