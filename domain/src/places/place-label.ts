/** Codes of a place's official distinctions, most prestigious first, then of its ownership. */
export const PLACE_LABELS = [
  'unesco',
  'grand_site',
  'national_park',
  'most_beautiful_village',
  'most_beautiful_detour',
  'town_of_character',
  'classified_monument',
  'registered_monument',
  'historic_monument',
  'classified_site',
  'registered_site',
  'museum_of_france',
  'illustrious_house',
  'remarkable_garden',
  'exceptional_forest',
  'private_property',
] as const;

export type PlaceLabel = (typeof PLACE_LABELS)[number];
