import { expectNoAccessibilityViolations } from './support/accessibility';
import { getButton, pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { expectColorShare } from './support/pixels';

const TRACK_COLOR = '#B5482A';

test.use({
  permissions: ['geolocation'],
  geolocation: { longitude: 5.0167, latitude: 47.3167, accuracy: 5 },
  contextOptions: { reducedMotion: 'reduce' },
});

async function startWalk(page, name) {
  await page.goto('/plan?segment=walks');
  await pressButton(page, 'New walk');
  await page.getByRole('button', { name }).click();
}

test('a loop from here is chosen and saved', { tag: '@walks' }, async ({ page }) => {
  await startWalk(page, /^A loop from here/);
  const loops = page.getByRole('radiogroup', { name: 'Made for you' }).getByRole('radio');
  await loops.last().click({ timeout: 60_000 });
  await expectColorShare(page.getByTestId('map-view'), TRACK_COLOR, 0.002);
  await expectNoAccessibilityViolations(page);

  await pressButton(page, /^Save the .+ loop$/);
  await expect(page.getByRole('heading', { name: /^[45]\.\d\skm loop/ })).toBeVisible();
});

test(
  'a drawing survives a reload, and is saved and edited',
  { tag: '@walks' },
  async ({ page }) => {
    await startWalk(page, /^Draw a walk/);
    const map = page.getByRole('region', { name: 'Map for drawing a walk' });
    const figures = page.getByText(/km\s· D\+/);
    await expect(page.getByRole('img', { name: /^Your position/ })).toBeVisible();
    for (const position of [
      { x: 190, y: 300 },
      { x: 90, y: 170 },
      { x: 110, y: 420 },
    ]) {
      await map.click({ position });
    }
    await pressButton(page, 'Close the loop');
    await expect(getButton(page, 'Save the walk')).toBeEnabled({ timeout: 60_000 });
    await expectColorShare(map, TRACK_COLOR, 0.002);
    const loopFigures = await figures.innerText();

    await getButton(page, 'Point 2').dragTo(map, { targetPosition: { x: 250, y: 60 }, steps: 5 });
    await expect(figures).not.toHaveText(loopFigures);
    await page.reload();
    await pressButton(page, 'Undo the last change');
    await expect(figures).toHaveText(loopFigures);
    await expectNoAccessibilityViolations(page);

    await pressButton(page, 'Save the walk');
    await page.getByRole('textbox', { name: 'Name' }).fill('Old town');
    await pressButton(page, 'Save');
    await expect(page.getByRole('heading', { name: 'Old town' })).toBeVisible();
    await pressButton(page, 'Edit the route');
    await expect(figures).toHaveText(loopFigures);
  },
);
