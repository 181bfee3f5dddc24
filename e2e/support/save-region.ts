import { expect, type Locator, type Page } from '@playwright/test';
import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';

/** Allows for the start of a render process, and for rendering the region's tiles. */
export const REGION_TIMEOUT_MS = 120_000;

/**
 * Saves a region through the app's screens, and returns its card on Offline maps. The region contains
 * `bbox`, and has the proportions of the map.
 */
export async function saveRegion(
  page: Page,
  { name, bbox }: { name: string; bbox: BoundingBox },
): Promise<Locator> {
  await page.goto(`/offline-maps/new?bbox=${bbox.join()}`);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  const card = page.getByRole('group', { name, exact: true });
  await expect(card.getByText(/^Saved on/)).toBeVisible({ timeout: REGION_TIMEOUT_MS });
  return card;
}
