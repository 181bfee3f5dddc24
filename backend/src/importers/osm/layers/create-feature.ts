import { clampValue } from '@vadrouille/domain/math/clamp-value';

import { computeAreaM2, type Shape } from '../geometry/shape';
import type { Tags } from '../pbf/osm-elements';
import { hasTag, isPrivate, parseElevationM, parsePopulation, parseSacScale } from '../tag-values';
import type { LayerRule } from './layer-rules';

/** The optional columns of `osm_features`. */
interface FeatureAttributes {
  name?: string;
  ref?: string;
  isLink?: boolean;
  isBridge?: boolean;
  isTunnel?: boolean;
  isPrivate?: boolean;
  isIntermittent?: boolean;
  zOrder?: number;
  sacScale?: number;
  elevationM?: number;
  population?: number;
}

export interface MapFeature {
  rule: LayerRule;
  shape: Shape;
  minZoom: number;
  areaM2: number | undefined;
  attributes: FeatureAttributes;
}

/** From the lowest drawn to the highest. */
const ROAD_CLASSES = 'service pedestrian minor tertiary secondary primary trunk motorway'.split(
  ' ',
);
const LINK_MIN_ZOOM = 11;
const MAX_VERTICAL_LAYER = 5;

/** Side of a pixel at zoom 0, at the latitude of central France. */
const ZOOM_0_PIXEL_SIZE_M = 108_000;
/** An area appears at the zoom where it covers a square of this side. */
const AREA_MIN_SIDE_PX = 3;
const ALL_AREAS_ZOOM = 15;

function readLabel(tags: Tags, key: string): string | undefined {
  return (
    tags
      .get(key)
      ?.replace(/\p{Cc}+/gu, ' ')
      .trim() || undefined
  );
}

function computeZOrder(roadClass: string, isLink: boolean, tags: Tags): number {
  const level = Math.trunc(Number(tags.get('layer'))) || 0;
  const clampedLevel = clampValue(level, -MAX_VERTICAL_LAYER, MAX_VERTICAL_LAYER);
  return clampedLevel * 100 + (isLink ? 0 : 10) + ROAD_CLASSES.indexOf(roadClass);
}

function readStructure(tags: Tags): FeatureAttributes {
  return { isBridge: hasTag(tags, 'bridge'), isTunnel: hasTag(tags, 'tunnel') };
}

function readAttributes(rule: LayerRule, tags: Tags): FeatureAttributes {
  const name = readLabel(tags, 'name');
  switch (rule.layer) {
    case 'road': {
      const isLink = tags.get('highway')?.endsWith('_link') ?? false;
      return {
        name,
        ref: readLabel(tags, 'ref')?.split(';')[0],
        isLink,
        isPrivate: isPrivate(tags),
        zOrder: computeZOrder(rule.class, isLink, tags),
        ...readStructure(tags),
      };
    }
    case 'path':
      return {
        name,
        sacScale: parseSacScale(tags),
        isPrivate: isPrivate(tags) || tags.get('foot') === 'private',
        ...readStructure(tags),
      };
    case 'railway':
      return { name, ...readStructure(tags) };
    case 'waterway':
    case 'water_area':
      return { name, isIntermittent: hasTag(tags, 'intermittent'), ...readStructure(tags) };
    case 'point':
      return { name, elevationM: parseElevationM(tags) };
    case 'place_label':
      return { name, population: parsePopulation(tags) };
    default:
      return { name };
  }
}

function computeMinZoom(
  rule: LayerRule,
  attributes: FeatureAttributes,
  areaM2: number | undefined,
): number {
  const { name, isLink, elevationM = 0, population = 0 } = attributes;
  if (areaM2 !== undefined) {
    const zoom = Math.ceil(Math.log2((ZOOM_0_PIXEL_SIZE_M * AREA_MIN_SIDE_PX) / Math.sqrt(areaM2)));
    return Math.max(rule.minZoom, Math.min(ALL_AREAS_ZOOM, zoom));
  }
  if (isLink) return Math.max(rule.minZoom, LINK_MIN_ZOOM);
  if (rule.class === 'peak') {
    return name
      ? rule.minZoom - Number(elevationM >= 1500) - Number(elevationM >= 2800)
      : rule.minZoom + 2;
  }
  if (rule.class === 'town') return rule.minZoom - Number(population >= 30_000);
  if (rule.class === 'village') return rule.minZoom - Number(population >= 2000);
  return rule.minZoom;
}

export function createFeature(rule: LayerRule, tags: Tags, shape: Shape): MapFeature {
  const attributes = readAttributes(rule, tags);
  const hasArea = shape.kind === 'area' && rule.layer !== 'building';
  const areaM2 = hasArea ? Math.round(computeAreaM2(shape.polygons)) : undefined;
  return { rule, shape, minZoom: computeMinZoom(rule, attributes, areaM2), areaM2, attributes };
}
