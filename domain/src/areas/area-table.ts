import { TRAVEL_REGION_EXTENTS } from '../places/travel-regions';
import { ADMINISTRATIVE_AREAS } from './administrative-areas';
import type { Area, AreaDefinitionsById } from './area';
import { ALPS_AREAS } from './outlines/alps';
import { CENTRAL_MASSIF_AREAS } from './outlines/central-massif';
import { EAST_AREAS } from './outlines/east';
import { NORTH_AREAS } from './outlines/north';
import { PROVENCE_AREAS } from './outlines/provence';
import { SOUTHWEST_AREAS } from './outlines/southwest';
import { WEST_AREAS } from './outlines/west';

// prettier-ignore
const OUTLINED_TRAVEL_REGIONS: AreaDefinitionsById = {
  alpes: { kind: 'massif', fr: 'Alpes', en: 'French Alps', aliases: ['Alps', 'Alpes françaises'], ...TRAVEL_REGION_EXTENTS.alps },
  pyrenees: { kind: 'massif', fr: 'Pyrénées', en: 'Pyrenees', aliases: ['French Pyrenees'], ...TRAVEL_REGION_EXTENTS.pyrenees },
  'massif-du-jura': { kind: 'massif', fr: 'Massif du Jura', en: 'Jura Mountains', aliases: ['Montagnes du Jura'], ...TRAVEL_REGION_EXTENTS.jura },
  'val-de-loire': { kind: 'valley', fr: 'Val de Loire', en: 'Loire Valley', aliases: ['Vallée de la Loire'], ...TRAVEL_REGION_EXTENTS.loire_valley },
  'cote-d-azur': { kind: 'coast', fr: 'Côte d’Azur', en: 'French Riviera', aliases: ['Riviera'], ...TRAVEL_REGION_EXTENTS.riviera },
};

/** Outlines are accurate to a few kilometres, and loose at sea and across a border. */
const AREAS: readonly Area[] = Object.entries({
  ...ADMINISTRATIVE_AREAS,
  ...OUTLINED_TRAVEL_REGIONS,
  ...ALPS_AREAS,
  ...CENTRAL_MASSIF_AREAS,
  ...EAST_AREAS,
  ...NORTH_AREAS,
  ...PROVENCE_AREAS,
  ...SOUTHWEST_AREAS,
  ...WEST_AREAS,
}).map(([id, { fr, en = fr, aliases = [], ...definition }]) => ({
  id,
  name: { fr, en },
  aliases,
  ...definition,
}));

const AREAS_BY_ID = new Map(AREAS.map((area) => [area.id, area]));

/** The app must not import this module at start-up: the outlines are large. */
export function listAreas(): readonly Area[] {
  return AREAS;
}

export function findArea(id: string): Area | undefined {
  return AREAS_BY_ID.get(id);
}
