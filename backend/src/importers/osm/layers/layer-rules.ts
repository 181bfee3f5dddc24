import type { Tags } from '../pbf/osm-elements';
import { createTagMatcher, hasTag, isPrivate } from '../tag-values';

type Layer =
  | 'land_cover'
  | 'water_area'
  | 'building'
  | 'waterway'
  | 'coastline'
  | 'landform'
  | 'road'
  | 'path'
  | 'railway'
  | 'point'
  | 'place_label';

export interface LayerRule {
  layer: Layer;
  class: string;
  /** A small area appears later than this. */
  minZoom: number;
}

function defineRules(
  layer: Layer,
  classes: Record<string, [minZoom: number, selectors: string]>,
): [string, LayerRule][] {
  return Object.entries(classes).map(([name, [minZoom, selectors]]) => [
    selectors,
    { layer, class: name, minZoom },
  ]);
}

export const AREA_RULES = [
  ...defineRules('water_area', {
    river: [8, 'waterway=riverbank water=river|canal|stream|lock'],
    basin: [12, 'landuse=basin|salt_pond waterway=dock water=basin|wastewater|reflecting_pool'],
    lake: [5, 'natural=water landuse=reservoir'],
  }),
  ...defineRules('land_cover', {
    glacier: [7, 'natural=glacier'],
    forest: [7, 'landuse=forest natural=wood'],
    scrub: [9, 'natural=scrub'],
    heath: [9, 'natural=heath|fell'],
    mud: [10, 'natural=mud wetland=tidalflat'],
    wetland: [9, 'natural=wetland'],
    beach: [10, 'natural=beach'],
    sand: [9, 'natural=sand|dune'],
    rock: [9, 'natural=bare_rock'],
    scree: [9, 'natural=scree|shingle'],
    cemetery: [12, 'landuse=cemetery amenity=grave_yard'],
    pitch: [13, 'leisure=pitch|stadium|playground'],
    park: [11, 'leisure=park|garden|golf_course landuse=recreation_ground|village_green'],
    grass: [10, 'landuse=grass|meadow natural=grassland'],
    vineyard: [10, 'landuse=vineyard'],
    orchard: [10, 'landuse=orchard|allotments|plant_nursery'],
    farmland: [10, 'landuse=farmland|greenhouse_horticulture'],
    quarry: [11, 'landuse=quarry|landfill'],
    parking: [14, 'amenity=parking'],
    residential: [8, 'landuse=residential|farmyard'],
    industrial: [10, 'landuse=industrial|commercial|retail|railway aeroway=apron'],
  }),
];

export const LINE_RULES = [
  ...defineRules('road', {
    motorway: [5, 'highway=motorway|motorway_link'],
    trunk: [6, 'highway=trunk|trunk_link'],
    primary: [8, 'highway=primary|primary_link'],
    secondary: [9, 'highway=secondary|secondary_link'],
    tertiary: [11, 'highway=tertiary|tertiary_link'],
    minor: [12, 'highway=unclassified|residential|living_street|road'],
    pedestrian: [14, 'highway=pedestrian'],
    service: [14, 'highway=service|busway'],
  }),
  ...defineRules('path', {
    track: [12, 'highway=track'],
    path: [12, 'highway=path'],
    cycleway: [13, 'highway=cycleway'],
    bridleway: [13, 'highway=bridleway'],
    via_ferrata: [13, 'highway=via_ferrata'],
    steps: [14, 'highway=steps'],
    sidewalk: [16, 'footway=sidewalk|crossing'],
    footway: [14, 'highway=footway'],
  }),
  ...defineRules('railway', {
    rail: [9, 'railway=rail|narrow_gauge|preserved'],
    tram: [13, 'railway=tram|light_rail|monorail'],
    funicular: [12, 'railway=funicular'],
    aerialway: [12, 'aerialway=cable_car|gondola|chair_lift|mixed_lift'],
  }),
  ...defineRules('waterway', {
    river: [8, 'waterway=river'],
    canal: [10, 'waterway=canal'],
    stream: [12, 'waterway=stream'],
    ditch: [14, 'waterway=ditch|drain'],
  }),
  ...defineRules('landform', {
    cliff: [13, 'natural=cliff'],
    ridge: [13, 'natural=ridge|arete'],
    dam: [13, 'waterway=dam|weir'],
    pier: [14, 'man_made=pier|breakwater|groyne'],
  }),
];

export const POINT_RULES = [
  ...defineRules('point', {
    peak: [12, 'natural=peak|volcano'],
    saddle: [13, 'natural=saddle mountain_pass=yes'],
    hut: [12, 'tourism=alpine_hut|wilderness_hut'],
    shelter: [14, 'amenity=shelter'],
    spring: [14, 'natural=spring'],
    drinking_water: [15, 'amenity=drinking_water'],
    waterfall: [13, 'waterway=waterfall natural=waterfall'],
    cave: [14, 'natural=cave_entrance'],
    lighthouse: [13, 'man_made=lighthouse'],
    castle: [13, 'historic=castle|fort'],
    ruins: [15, 'historic=ruins|archaeological_site'],
    viewpoint: [14, 'tourism=viewpoint'],
    campsite: [14, 'tourism=camp_site'],
    picnic_site: [15, 'tourism=picnic_site'],
    trailhead: [14, 'highway=trailhead'],
    station: [13, 'railway=station|halt'],
    parking: [15, 'amenity=parking'],
  }),
  ...defineRules('place_label', {
    city: [5, 'place=city'],
    town: [8, 'place=town'],
    village: [11, 'place=village'],
    suburb: [12, 'place=suburb'],
    hamlet: [13, 'place=hamlet'],
    neighborhood: [14, 'place=neighbourhood|quarter'],
    island: [10, 'place=island'],
    islet: [14, 'place=islet'],
    locality: [15, 'place=locality|isolated_dwelling|farm'],
  }),
];

export const COASTLINE_RULE: LayerRule = { layer: 'coastline', class: 'coastline', minZoom: 8 };
const BUILDING_RULE: LayerRule = { layer: 'building', class: 'building', minZoom: 14 };
const WORSHIP_RULE: LayerRule = { layer: 'building', class: 'worship', minZoom: 14 };
const SQUARE_RULE: LayerRule = { layer: 'land_cover', class: 'pedestrian', minZoom: 14 };
const SIDING_RULE: LayerRule = { layer: 'railway', class: 'siding', minZoom: 14 };
const VIA_FERRATA_RULE: LayerRule = { layer: 'path', class: 'via_ferrata', minZoom: 13 };

const matchArea = createTagMatcher(AREA_RULES);
const matchLine = createTagMatcher(LINE_RULES);
const matchPoint = createTagMatcher(POINT_RULES);

function isHighwayArea(tags: Tags): boolean {
  return tags.has('highway') && (tags.get('area') === 'yes' || tags.get('type') === 'multipolygon');
}

export function findAreaRule(tags: Tags): LayerRule | undefined {
  if (tags.get('location') === 'underground' || tags.get('parking') === 'underground')
    return undefined;
  if (hasTag(tags, 'building')) {
    return tags.get('amenity') === 'place_of_worship' ? WORSHIP_RULE : BUILDING_RULE;
  }
  return matchArea(tags) ?? (isHighwayArea(tags) ? SQUARE_RULE : undefined);
}

export function findLineRule(tags: Tags): LayerRule | undefined {
  const rule = matchLine(tags);
  if (!rule || isHighwayArea(tags)) return undefined;
  if (rule.layer === 'path' && tags.has('via_ferrata_scale')) return VIA_FERRATA_RULE;
  return rule.class === 'rail' && tags.has('service') ? SIDING_RULE : rule;
}

export function findPointRule(tags: Tags): LayerRule | undefined {
  const rule = matchPoint(tags);
  if (rule?.layer === 'place_label') return tags.has('name') ? rule : undefined;
  switch (rule?.class) {
    case 'shelter':
      return tags.get('shelter_type') === 'public_transport' || tags.has('highway')
        ? undefined
        : rule;
    case 'parking':
      return isPrivate(tags) || /^(?:lane|street_side)$/.test(tags.get('parking') ?? '')
        ? undefined
        : rule;
    case 'station':
      return tags.get('station') === 'subway' ? undefined : rule;
    default:
      return rule;
  }
}
