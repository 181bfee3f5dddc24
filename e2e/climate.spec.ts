import { expectNoAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openPlace } from './support/open-place';

test('"When to go" marks the seasons of an Alpine lake and shows a tapped month', async ({
  page,
}) => {
  const place = await openPlace(page, "Lac d'Annecy");
  const { months } = await (await page.request.get(`/places/${place.id}/climate`)).json();
  const panel = page.getByTestId('climate-panel');

  await expect(panel.getByRole('radio')).toHaveCount(12);
  await expect(panel.getByRole('radio', { name: /Best/ })).toHaveCount(3);
  await expect(panel.getByRole('radio', { name: /^January, Avoid/ })).toBeVisible();
  await expect(panel).toContainText(`Averages for ${place.elevationM} m`);

  await panel.getByRole('radio', { name: /^July/ }).click();
  await expect(page.getByTestId('climate-month')).toContainText(
    new RegExp(`July.*High${Math.round(months[6].avgHighC)}°`),
  );
  await expectNoAccessibilityViolations(page);
});
