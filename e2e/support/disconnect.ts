import type { Page } from '@playwright/test';

/** Also clears the HTTP cache, so that only the service worker and the regions contain files. */
export async function disconnectAndReload(page: Page): Promise<void> {
  await page.context().setOffline(true);
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await page.reload();
}
