import { randomUUID } from 'node:crypto';

import type { Database } from '@vadrouille/backend/infrastructure/database/database';
import { refreshPlaceWeather } from '@vadrouille/backend/modules/places/place-weather.service';
import type { PlacesTable } from '@vadrouille/backend/modules/places/places.tables';
import { indexPlaces } from '@vadrouille/backend/modules/places/search-index.repository';
import type { Insertable } from 'kysely';

export async function insertPlace(
  database: Database,
  overrides: Partial<Insertable<PlacesTable>> = {},
) {
  const place = await database
    .insertInto('places')
    .values({
      id: randomUUID(),
      name: 'Lac Vert',
      category: 'lake',
      lat: 45.9,
      lon: 6.15,
      status: 'published',
      source: 'catalogue',
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await indexPlaces(database, [place.id]);
  await refreshPlaceWeather(database, [place.id]);
  return place;
}
