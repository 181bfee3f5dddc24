import { expectNoAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

const ANNECY = { longitude: 6.129, latitude: 45.899 };
const SCROLL_STEP_PX = 600;

/** Returns the mounted rows in DOM order, each with its offset (px) from the top of the list. */
function readRows(page) {
  return page.getByTestId('explore-list').evaluate((list) =>
    [...list.querySelectorAll('[data-testid=place-card], [data-testid=ad-banner]')].map((row) => ({
      isAd: row.dataset.testid === 'ad-banner',
      label: row.querySelector('[aria-label]')?.ariaLabel ?? '',
      offset: row.getBoundingClientRect().top + list.scrollTop,
    })),
  );
}

async function readCardLabels(page) {
  return (await readRows(page)).filter(({ isAd }) => !isAd).map(({ label }) => label);
}

function getScrollOffset(page) {
  return page.getByTestId('explore-list').evaluate((list) => list.scrollTop);
}

/** Scrolls to `offset`, and waits until the mounted rows reach the bottom of the viewport. */
async function scrollList(page, offset) {
  await expect(async () => {
    await page.getByTestId('explore-list').evaluate((list, top) => (list.scrollTop = top), offset);
    expect(await getScrollOffset(page)).toBe(offset);
    expect((await readRows(page)).at(-1).offset).toBeGreaterThan(offset + SCROLL_STEP_PX);
  }).toPass({ intervals: [30], timeout: 15_000 });
}

async function expectCardsToMatch(page, pattern) {
  await expect(async () => {
    const labels = await readCardLabels(page);
    expect(labels.length).toBeGreaterThan(1);
    expect(labels.filter((label) => !pattern.test(label))).toEqual([]);
  }).toPass({ timeout: 15_000 });
}

async function expectAscendingDistances(page, maxDistanceKm) {
  await expect(async () => {
    const distancesKm = (await readCardLabels(page)).map((label) => {
      // A hike's own length is followed by its other statistics, and not by a comma.
      const [, value, unit] = /, ([\d.]+)\s(k?m)(,|$)/.exec(label);
      return unit === 'km' ? Number(value) : value / 1000;
    });
    expect(distancesKm.length).toBeGreaterThan(1);
    expect(distancesKm).toEqual(distancesKm.toSorted((first, second) => first - second));
    expect(distancesKm.at(-1)).toBeLessThanOrEqual(maxDistanceKm);
  }).toPass({ timeout: 15_000 });
}

/** Playwright can only grant or reset a permission, so denying it takes the DevTools protocol. */
async function denyGeolocation(page) {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send('Target.getTargetInfo');
  await session.send('Browser.setPermission', {
    browserContextId: targetInfo.browserContextId,
    permission: { name: 'geolocation' },
    setting: 'denied',
  });
}

test('acceptance check 1: "cascade" lists only matching places, and Plan is empty', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText(/^Demo data/)).toBeVisible();
  await page.getByRole('searchbox', { name: 'Search places' }).pressSequentially('cascade');

  await expect(page).toHaveURL(/q=cascade/);
  await expectCardsToMatch(page, /cascade|, Waterfall,/i);
  await expect(page.getByRole('searchbox')).toBeFocused();
  await expectNoAccessibilityViolations(page);

  await page.getByRole('tab', { name: 'Plan' }).click();
  await expect(page.getByText('No checklists yet')).toBeVisible();
});

test('going back keeps the filters and scroll offset, and a reload keeps the filters', async ({
  page,
}) => {
  const categoryPattern = /, (Beach|Castle),/;
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'Beaches' }).click();
  await page.getByRole('checkbox', { name: 'Castles' }).click();
  await expect.poll(async () => (await readCardLabels(page)).join()).toContain(', Castle,');
  await expectCardsToMatch(page, categoryPattern);
  await scrollList(page, 1200);
  const { label } = (await readRows(page)).find(({ isAd, offset }) => !isAd && offset > 1400);
  const card = page.getByRole('button', { name: label, exact: true });
  const expectedBox = await card.boundingBox();

  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  for (const navigateBack of [() => backButton.click(), () => page.goBack()]) {
    await card.click();
    await expect(page).toHaveURL(/\/place\//);
    await navigateBack();

    await expect(page).toHaveURL(/category=beach(,|%2C)castle/);
    await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
  }

  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Castles' })).toBeChecked();
  await expectCardsToMatch(page, categoryPattern);
});

test('a link to a category scrolls its chip into view', async ({ page }) => {
  await page.goto('/?region=brittany&category=village');

  await expect(page.getByRole('checkbox', { name: 'Villages', checked: true })).toBeInViewport();
});

test('with location denied, a town enables the distance sort', async ({ page }) => {
  await denyGeolocation(page);
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await page.getByRole('button', { name: /^Sort by/ }).click();
  await expect(page.getByRole('radio', { name: /^Distance/ })).toBeDisabled();
  await page.getByRole('radio', { name: /^Popularity/ }).click();

  await page.getByRole('button', { name: 'Choose a town' }).click();
  await page.getByRole('searchbox', { name: 'Town or village' }).fill('annec');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Annecy,/ })
    .click();
  await page.getByRole('button', { name: /^Sort by/ }).click();
  await page.getByRole('radio', { name: 'Distance, Nearest to Annecy first' }).click();
  await expectAscendingDistances(page, 25);

  await page.reload();
  await expect(page.getByRole('button', { name: /^Remove filter.*Annecy/ })).toBeVisible();
  await expectAscendingDistances(page, 25);

  await page.getByRole('button', { name: /^Filters/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await sheet.getByRole('button', { name: 'Annecy' }).click();
  await page.getByRole('searchbox', { name: 'Town or village' }).press('Escape');
  await expect(sheet.getByRole('button', { name: 'Close' })).toBeFocused();
});

test('with location granted, filters by distance and keeps the position out of the URL', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(ANNECY);
  await page.goto('/?sort=distance');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: /^25\skm/ }).click();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Show places' }).click();

  await expectAscendingDistances(page, 25);
  const searchParams = Object.fromEntries(new URL(page.url()).searchParams);
  expect(searchParams).toEqual({ sort: 'distance', radiusKm: '25' });
});

test('with a position, opens on a mix of near places and ideas, with two cards in view', async ({
  page,
  context,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(ANNECY);
  const origins = new Set();
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/places') origins.add(searchParams.get('near'));
  });
  await page.goto('/');

  const ideas = page.getByRole('group', { name: 'Ideas nearby' });
  await expect(ideas).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sort by: Suggested' })).toBeVisible();
  await expect(page.getByTestId('place-card').first()).toContainText('Haute-Savoie');
  await expect(page.getByTestId('place-card').nth(1)).toBeInViewport({ ratio: 1 });
  expect([...origins]).toEqual(['6.13,45.9']);
  await expectNoAccessibilityViolations(page);

  await ideas.getByRole('button', { name: 'Out with the children' }).click();
  await expect(page).toHaveURL(/withChildren=true/);
  await expect(page.getByTestId('place-card').first()).toBeVisible();
});

test('a question shows its reading as chips, and removing one deletes its words', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('searchbox').fill('castle near Annecy');
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByRole('button', { name: 'Remove filter: Castle' })).toBeVisible();

  await page.getByRole('button', { name: /^Remove filter.*Annecy/ }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('castle');
  await expect(page.getByRole('button', { name: /^Remove filter.*Annecy/ })).toBeHidden();
});

test('a long scroll shows an ad every 10 cards and keeps the mounted row count flat', async ({
  page,
}) => {
  await page.goto('/');
  const cardLabels = new Set();
  const cardCountsBeforeAds = new Set();
  const mountedRowCounts = [];

  for (let offset = 0; cardLabels.size <= 100; offset += SCROLL_STEP_PX) {
    await scrollList(page, offset);
    const mountedRows = await readRows(page);
    mountedRowCounts.push(mountedRows.length);
    // The list's first rows stay mounted, so rows above the viewport are not contiguous.
    const rows = mountedRows.filter((row) => row.offset >= offset);
    for (const [index, { isAd, label }] of rows.entries()) {
      if (!isAd) cardLabels.add(label);
      if (rows[index + 1]?.isAd) cardCountsBeforeAds.add([...cardLabels].indexOf(label) + 1);
    }
  }

  expect([...cardCountsBeforeAds].slice(0, 10)).toEqual([10, 20, 30, 40, 50, 60, 70, 80, 90, 100]);
  expect(Math.max(...mountedRowCounts)).toBeLessThan(55);
});
