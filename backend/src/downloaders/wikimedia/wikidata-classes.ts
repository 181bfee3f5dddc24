import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { PlaceLabel } from '@vadrouille/domain/places/place-label';

/**
 * The classes whose instances are downloaded, subclasses included. The first match gives the
 * category. The minimum count of linked Wikimedia pages leaves out ordinary members of a class.
 */
export const WIKIDATA_CLASSES: [id: string, category: PlaceCategory, minSitelinkCount: number][] = [
  ['Q23413', 'castle', 1], // castle
  ['Q751876', 'castle', 2], // château
  ['Q1785071', 'castle', 1], // fort
  ['Q35509', 'cave', 1], // cave
  ['Q34038', 'waterfall', 0], // waterfall
  ['Q40080', 'beach', 0], // beach
  ['Q23397', 'lake', 1], // lake
  ['Q160742', 'monument', 1], // abbey
  ['Q44613', 'monument', 2], // monastery
  ['Q2977', 'monument', 1], // cathedral
  ['Q56242215', 'monument', 1], // Catholic cathedral
  ['Q120560', 'monument', 1], // minor basilica
  ['Q39715', 'monument', 1], // lighthouse
  ['Q143912', 'monument', 1], // triumphal arch
  ['Q7362268', 'monument', 1], // Roman amphitheatre
  ['Q19757', 'monument', 1], // Roman theatre
  ['Q101659', 'monument', 1], // dolmen
  ['Q193475', 'monument', 1], // menhir
  ['Q839954', 'monument', 2], // archaeological site
  ['Q815448', 'monument', 2], // belfry
  ['Q12280', 'monument', 5], // bridge
  ['Q33506', 'museum', 1], // museum
  ['Q16560', 'monument', 4], // palace
  ['Q1440300', 'panorama', 1], // observation tower
  ['Q6017969', 'viewpoint', 0], // scenic viewpoint
  ['Q2080521', 'market', 1], // market hall
  ['Q8502', 'natural_site', 2], // mountain
  ['Q8072', 'natural_site', 1], // volcano
  ['Q150784', 'natural_site', 1], // canyon
  ['Q23442', 'natural_site', 2], // island
  ['Q185113', 'natural_site', 2], // cape
  ['Q107679', 'natural_site', 1], // cliff
  ['Q1026259', 'natural_site', 1], // calanque
  ['Q25391', 'natural_site', 1], // dune
  ['Q388227', 'natural_site', 1], // cirque
  ['Q35666', 'natural_site', 2], // glacier
  ['Q954501', 'natural_site', 1], // natural arch
  ['Q19656847', 'natural_site', 1], // national nature reserve
  ['Q1107656', 'natural_site', 3], // garden
];

/** A member of one of these associations is a place of the category `village`. */
export const VILLAGE_LABELS_BY_ID: Record<string, PlaceLabel> = {
  Q1010307: 'most_beautiful_village',
  Q3234783: 'most_beautiful_detour',
  Q3377466: 'town_of_character',
};

export const LABELS_BY_ID: Record<string, PlaceLabel> = {
  ...VILLAGE_LABELS_BY_ID,
  Q9259: 'unesco',
  Q1154112: 'grand_site',
  Q10387684: 'classified_monument',
  Q10387575: 'registered_monument',
  Q3485446: 'classified_site',
  Q2290523: 'registered_site',
  Q3280355: 'illustrious_house',
  Q498842: 'remarkable_garden',
};
