import type { Page } from '@playwright/test';
import type { Place } from '@vadrouille/domain/places/place';

/** Returns the first search result for `name`, with all its fields. */
async function fetchPlace(page: Page, name: string): Promise<Place> {
  const searchResponse = await page.request.get('/places', { params: { q: name, limit: 1 } });
  const [summary] = (await searchResponse.json()).items;
  if (!summary) throw new Error(`No place matches name "${name}"`);
  const placeResponse = await page.request.get(`/places/${summary.id}`);
  return placeResponse.json();
}

/** Loads the URL of Place detail for the first search result for `name`. */
export async function openPlace(page: Page, name: string): Promise<Place> {
  const place = await fetchPlace(page, name);
  await page.goto(`/place/${place.id}`);
  return place;
}
