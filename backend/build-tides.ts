// Derives assets/tide-stations.json.gz, since the worldwide database takes 100 MB in a process.
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { type Station, stations as worldStations } from '@neaps/tide-database';
import type { Constituents } from '@vadrouille/domain/tides/tide';

import { readRegionalLand } from './src/geography/bundled-geography';
import { TIDE_STATIONS_PATH, type TideStationsFile } from './src/geography/tide-stations';
import { assignStations } from './src/importers/tides/assign-stations';

const MIN_AMPLITUDE_M = 0.002;

/** The tide of these gauges differs from that of the open coast, so they apply within a range (km). */
const SHELTERED_RANGES_KM: Record<string, number> = {
  'Aiguillon-sur-Mer': 3,
  'Arcachon Eyrac': 16,
  'Bourcefranc-le-Chapus': 12,
  Lamena: 15,
  Mimizan: 0,
  'Pont-du-Brault': 0,
  'Port Bloc': 15,
  Richard: 15,
  Rochefort: 0,
  Royan: 15,
};

/** The database drops accents and hyphens. */
const FRENCH_NAMES: Record<string, string> = {
  'Aiguillon-sur-Mer': 'L’Aiguillon-sur-Mer',
  Ambes: 'Ambès',
  'Arcachon Eyrac': 'Arcachon',
  'Audierne Port': 'Audierne',
  'Bayonne Boucau': 'Boucau-Bayonne',
  Dielette: 'Diélette',
  'Fort Medoc': 'Fort Médoc',
  Herbaudiere: 'L’Herbaudière',
  "Ile D'Aix": 'Île d’Aix',
  'La Cotiniere': 'La Cotinière',
  'La Rochelle-la-Pallice': 'La Rochelle',
  Lamena: 'Laména',
  "Les Sables D'Olonne": 'Les Sables-d’Olonne',
  Paimboeuf: 'Paimbœuf',
  'Pauillac Trompeloup': 'Trompeloup',
  'Port Bloc': 'Port-Bloc',
  'Port Tudy': 'Port-Tudy',
  'Saint Gildas': 'Pointe Saint-Gildas',
  'Saint Jean-de-Luz Socoa': 'Socoa',
  'Saint Malo': 'Saint-Malo',
  'Saint Nazaire': 'Saint-Nazaire',
  'Saint Quay Portrieux': 'Saint-Quay-Portrieux',
};

/** The Mediterranean and the overseas coasts fail the test of position. */
function isUsable({ country_code, license, latitude, longitude, name }: Station): boolean {
  const isOnTidalCoast = latitude > 43.3 && latitude < 51.2 && longitude > -6 && longitude < 2.6;
  return (
    country_code === 'FR' &&
    license?.commercial_use === true &&
    isOnTidalCoast &&
    SHELTERED_RANGES_KM[name] !== 0
  );
}

function listConstituents(station: Station): Constituents {
  return station.harmonic_constituents
    .filter(({ amplitude }) => amplitude >= MIN_AMPLITUDE_M)
    .map(({ name, amplitude, phase }) => [name, +amplitude.toFixed(3), +phase.toFixed(1)]);
}

const stations = worldStations.filter(isUsable);
const file: TideStationsFile = {
  stations: stations.map((station) => ({
    id: station.id,
    name: FRENCH_NAMES[station.name] ?? station.name,
    // French gauges measure from chart datum, which lies below the lowest astronomical tide.
    meanLevelM: +station.datums.MSL!.toFixed(2),
    constituents: listConstituents(station),
  })),
  referenceConstituents: listConstituents(stations.find(({ name }) => name === 'Brest')!).filter(
    // A name ends with the number of cycles per day.
    ([name]) => name.endsWith('2'),
  ),
  points: assignStations(
    readRegionalLand(),
    stations.map(({ name, latitude, longitude }) => ({
      lat: latitude,
      lon: longitude,
      rangeM: SHELTERED_RANGES_KM[name] && SHELTERED_RANGES_KM[name] * 1000,
    })),
  ),
};
writeFileSync(TIDE_STATIONS_PATH, gzipSync(JSON.stringify(file), { level: 9 }));
console.log(`Wrote ${file.stations.length} stations and ${file.points.length} coast points`);
