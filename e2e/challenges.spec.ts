import { drawLandscape } from '../dev/server/contributions/draw-landscape';
import { createContributor } from '../test/contribution-client';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { getButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { storeSession } from './support/sign-in';

test('acceptance check 11: Enter notifies a user who has already entered', async ({
  page,
  backend,
}) => {
  await storeSession(page, await createContributor(backend));
  await page.goto('/community');
  await getButton(page, 'Enter').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  const buffer = await drawLandscape('entry');
  await (await fileChooser).setFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer });
  await getButton(page, 'Send my entry').click();
  await expect(getButton(page, 'Entry by Camille, 0 Helpful votes')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Your entry')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Enter').click();

  await expect(page.getByText('You have already entered this challenge')).toBeVisible();
  await expect(getButton(page, 'Send my entry')).toBeHidden();
});

test('a moderator closes a challenge, whose winner is shown, and opens a planned one', async ({
  page,
  backend,
}) => {
  const { id: challengeId, theme } = (await backend.server.inject('/challenges/current')).json();
  for (const displayName of ['Inès', 'Malo']) {
    await (await createContributor(backend, { displayName })).uploadPhoto({ challengeId });
  }
  await storeSession(page, await createContributor(backend, { role: 'moderator' }));
  await page.goto('/community');
  await getButton(page, 'Entry by Malo, 0 Helpful votes').click();
  const voteResponse = page.waitForResponse('**/votes');
  await page.getByRole('checkbox', { name: 'Helpful' }).click();
  await voteResponse;
  await page.keyboard.press('ArrowRight');
  await expect(page.getByText('Photo by Inès')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Entry by Malo, 1 Helpful vote')).toBeVisible();

  await page.goto('/moderation?section=challenges');
  await getButton(page, 'Plan a challenge').click();
  await page.getByRole('textbox', { name: 'Theme in French' }).fill('Ponts et viaducs');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Use at least 3 characters.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Theme in English' }).fill('Bridges');
  await getButton(page, 'Save').click();
  for (const [name, action, expectedStatus] of [
    [theme.en, 'Close now', 'Closed'],
    ['Bridges', 'Open now', 'Open'],
  ]) {
    const card = page.getByRole('article', { name });
    await getButton(card, action).click();
    await getButton(page.locator('[aria-modal="true"]'), action).click();
    await expect(card.getByText(expectedStatus, { exact: true })).toBeVisible();
  }

  await page.goto('/community');
  await expect(page.getByRole('heading', { name: 'Bridges' })).toBeVisible();
  await getButton(page, 'Past winners').click();
  await expect(page.getByTestId('winner')).toContainText(/Malo.*Won with 1 Helpful vote/);
  await expectNoAccessibilityViolations(page);
});
