import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { BUNDLED_TOWNS_PATH } from '../../../geography/bundled-geography';
import type { MapPoint, Town } from './map-points.repository';

/** Tiles have no locale, so a country has its name in one of its own languages. */
const REGION_LABELS: [kind: string, name: string, lon: number, lat: number, minZoom: number][] = [
  ['country', 'France', 2.5, 46.7, 4],
  ['country', 'España', -3.6, 39.2, 4],
  ['country', 'Italia', 12.6, 43, 4],
  ['country', 'Deutschland', 9.4, 51, 5],
  ['country', 'United Kingdom', -2.6, 54.4, 5],
  ['country', 'Belgique', 4.9, 50.25, 6],
  ['country', 'Suisse', 8.1, 46.7, 6],
  ['sea', 'Océan Atlantique', -11, 47, 4],
  ['sea', 'Mer Méditerranée', 5.8, 41.8, 5],
  ['sea', 'Golfe de Gascogne', -4, 45.2, 5],
  ['sea', 'La Manche', -2.4, 50.08, 6],
];

const REGION_LABEL_MAX_ZOOM = 7;

/** Captures the name, position, country and population of a GeoNames town, but not of a district. */
const TOWN_PATTERN =
  /^\d*\t([^\t]+)\t\t\t([^\t]+)\t([^\t]+)\tP\tPPL(?:A\d?|C|G)?\t(\w+)(?:\t[^\t]*){5}\t(\d+)/gm;

/** French towns have label priority: Strasbourg before Stuttgart. */
const FOREIGN_POPULATION_WEIGHT = 0.3;

export interface BundledTown extends Town {
  isFrench: boolean;
}

export function listRegionLabels(zoom: number): MapPoint[] {
  return REGION_LABELS.filter((label) => zoom >= label[4] && zoom <= REGION_LABEL_MAX_ZOOM).map(
    ([kind, name, lon, lat]) => ({ kind, name, lon, lat, population: null, elevationM: null }),
  );
}

export function readBundledTowns(): BundledTown[] {
  const dump = gunzipSync(readFileSync(BUNDLED_TOWNS_PATH)).toString();
  return [...dump.matchAll(TOWN_PATTERN)].map(
    ([, name = '', lat, lon, countryCode, population]) => ({
      name,
      lat: Number(lat),
      lon: Number(lon),
      population: Number(population) * (countryCode === 'FR' ? 1 : FOREIGN_POPULATION_WEIGHT),
      isFrench: countryCode === 'FR',
    }),
  );
}
