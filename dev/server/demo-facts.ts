import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import {
  createPointFeature,
  writeFeatureCollection,
} from '@vadrouille/backend/downloaders/pipeline/write-geojson';
import { isInFrance } from '@vadrouille/backend/geography/is-in-france';
import type { ParsedRecord } from '@vadrouille/backend/importers/sources/source-row';
import type { Amenity, AmenityKind } from '@vadrouille/domain/amenities/amenity';
import { offsetCoordinates } from '@vadrouille/domain/geo/coordinates';
import { createSeededRandom } from '@vadrouille/domain/random/seeded-random';

const ATTRIBUTION = 'Vadrouille';
const BATHING_YEAR = 2024;

/** Real places without a text, for which the import composes a line. */
// prettier-ignore
const UNDESCRIBED_PLACES = [
  { id: 'sample:plage-de-kersiguenou', name: 'Plage de Kersiguénou', category: 'beach', beachType: 'sand', lat: 48.2455, lon: -4.5445, elevationM: 3, commune: 'Crozon', departmentCode: '29' },
  { id: 'sample:plage-de-l-ostriconi', name: "Plage de l'Ostriconi", category: 'beach', beachType: 'sand', lat: 42.6625, lon: 9.0605, elevationM: 2, commune: 'Palasca', departmentCode: '2B' },
  { id: 'sample:lac-de-guery', name: 'Lac de Guéry', category: 'lake', lat: 45.616, lon: 2.823, elevationM: 1244, commune: 'Mont-Dore', departmentCode: '63' },
];

/** The share of the places that get each amenity, and its greatest distance. */
const AMENITY_RULES: { kind: AmenityKind; share: number; maxDistanceM: number }[] = [
  { kind: 'parking', share: 1, maxDistanceM: 350 },
  { kind: 'toilets', share: 0.8, maxDistanceM: 250 },
  { kind: 'water', share: 0.6, maxDistanceM: 400 },
  { kind: 'picnic', share: 0.4, maxDistanceM: 400 },
  { kind: 'station', share: 0.35, maxDistanceM: 1800 },
];

const STATION_NAME = 'Gare de démonstration';

function generatePlaceAmenities(place: ParsedRecord): Amenity[] {
  const random = createSeededRandom(place.id);
  return AMENITY_RULES.flatMap(({ kind, share, maxDistanceM }) => {
    const distanceM = maxDistanceM * (0.25 + 0.75 * random());
    const angle = 2 * Math.PI * random();
    if (random() >= share) return [];
    return {
      id: `demo:${kind}/${place.id}`,
      kind,
      ...offsetCoordinates(place, distanceM * Math.cos(angle), distanceM * Math.sin(angle)),
      name: kind === 'station' ? STATION_NAME : undefined,
      isDrinkable: kind === 'water' || undefined,
    };
  });
}

async function createFilePath(directory: string, relativePath: string): Promise<string> {
  const path = join(directory, relativePath);
  await mkdir(dirname(path), { recursive: true });
  return path;
}

async function writeBathingFile(path: string, columns: string, rows: string[]): Promise<void> {
  const header = `Code unique d'identification du site de baignade;${columns};attribution`;
  const lines = rows.map((row) => `${row};${ATTRIBUTION}`);
  await writeFile(path, [header, ...lines, ''].join('\n'), 'latin1');
}

export async function writeUndescribedPlaces(directory: string): Promise<void> {
  const path = await createFilePath(directory, 'places/undescribed.geojson');
  await writeFeatureCollection(path, ATTRIBUTION, UNDESCRIBED_PLACES.map(createPointFeature));
}

/** Writes invented amenities around `places`, and the beaches' water classes. */
export async function writeDemoFacts(
  directory: string,
  places: readonly ParsedRecord[],
): Promise<void> {
  const amenities = places
    .filter(({ category }) => category !== 'trail')
    .flatMap(generatePlaceAmenities);
  await writeFeatureCollection(
    await createFilePath(directory, 'amenities/demo.geojson'),
    ATTRIBUTION,
    amenities.filter(isInFrance).map(createPointFeature),
  );

  const beachIds = places.filter(({ category }) => category === 'beach').map(({ id }) => id);
  await writeBathingFile(
    await createFilePath(directory, 'bathing/classes.csv'),
    'Saison balnéaire;Classement',
    beachIds.map((id, index) => `${id};${BATHING_YEAR};${index % 4 === 3 ? 2 : 1}`),
  );
  await writeBathingFile(
    await createFilePath(directory, 'bathing/seasons.csv'),
    "Type d'événement;Date de début;Date de fin",
    beachIds.map((id) => `${id};Saison balnéaire;15/06/${BATHING_YEAR};15/09/${BATHING_YEAR}`),
  );
}
