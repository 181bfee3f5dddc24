import { createContributor, createContributors } from '../test/contribution-client';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { getButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { storeSession } from './support/sign-in';

async function searchPlaces(page, q) {
  return (await (await page.request.get('/places', { params: { q } })).json()).items;
}

async function submitReason(page, buttonName, reason) {
  await getButton(page.getByRole('article'), buttonName).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await getButton(page.getByRole('dialog'), buttonName).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.beforeEach(async ({ page, backend }) => {
  await storeSession(page, await createContributor(backend, { role: 'moderator' }));
});

test('a moderator edits and approves a flagged submission', async ({ page, backend }) => {
  backend.submissionChecker.setVerdict('review', ['profanity']);
  const author = await createContributor(backend);
  await author.submitPlace({ name: 'Crique des Pins' });
  await expect
    .poll(() => author.listItems('/me/submissions'))
    .toMatchObject([{ verdict: 'review' }]);

  await page.goto('/profile');
  await getButton(page, 'Moderation, 1 waiting').click();
  const card = page.getByRole('article');
  await expect(card).toContainText('May contain offensive language');
  await expect(card.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await expectNoAccessibilityViolations(page);
  await getButton(card, 'Enlarge the photo').click();
  await expect(getButton(page, 'Close')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('group', { name: 'Crique des Pins' })).toBeFocused();
  await page.keyboard.press('Escape');

  await getButton(card, 'Edit').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Anse des Pins');
  await getButton(page, 'Save').click();
  await expect(card).toContainText('Anse des Pins');
  await getButton(card, 'Approve').click();

  await expect(page.getByRole('heading', { name: 'All clear' })).toBeVisible();
  expect(await searchPlaces(page, 'Anse des Pins')).toMatchObject([{ name: 'Anse des Pins' }]);
  await page.getByRole('radio', { name: 'Log' }).click();
  await expect(card).toContainText(['Approved', 'Name, before: Crique des Pins']);
});

test('a moderator handles hidden content and a report, and the author reads why', async ({
  page,
  backend,
}) => {
  const [place, otherPlace] = await searchPlaces(page, 'château');
  const author = await createContributor(backend, { displayName: 'Noé' });
  const review = (await author.writeReview(place.id)).json();
  const photo = (await author.uploadPhoto({ placeId: place.id })).json();
  await author.sendRequest('POST', `/places/${place.id}/reports`, { problem: 'closed' });
  for (const voter of await createContributors(backend, 3)) {
    await voter.castVote('review', review.id, 'flag');
    await voter.castVote('photo', photo.id, 'flag');
  }
  const card = page.getByRole('article');

  await page.goto('/moderation?section=photos');
  await expect(card).toContainText('Flagged by 3 explorers');
  await getButton(card, 'Edit').click();
  await page.getByRole('textbox', { name: 'Search for another place' }).fill(otherPlace.name);
  await page.getByRole('button', { name: otherPlace.name }).click();
  await getButton(page, 'Save').click();
  await expect(card).toContainText(otherPlace.name);

  await page.getByRole('radio', { name: 'Reviews · 1' }).click();
  await submitReason(page, 'Suspend Noé', 'Repeated insults');
  await submitReason(page, 'Reject', 'Not about this place');

  await page.getByRole('radio', { name: 'Reports · 1' }).click();
  await submitReason(page, 'Remove the place', 'Closed to the public');
  expect((await page.request.get(`/places/${place.id}`)).status()).toBe(404);
  await page.getByRole('radio', { name: 'Log' }).click();
  await getButton(card.first(), 'Restore').click();
  await expect(card.first()).toContainText('Restored');
  expect((await page.request.get(`/places/${place.id}`)).status()).toBe(200);

  await storeSession(page, author);
  await page.goto('/moderation');
  await expect(page.getByRole('heading', { name: 'For moderators only' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('alert')).toContainText('Repeated insults');
  await getButton(page, 'Moderation decisions').click();
  await expect(card.first()).toContainText('Not about this place');
});
