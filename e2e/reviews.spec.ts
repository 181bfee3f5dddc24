import { createContributor, createContributors } from '../test/contribution-client';
import { insertPlace } from '../test/factories/place-factory';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { storeSession, submitSignIn } from './support/sign-in';

const PLACE = { name: 'Cascade des Merlettes', category: 'waterfall' } as const;

test('a visitor signs in with a draft review, edits it, votes and deletes it', async ({
  page,
  backend,
}) => {
  const place = await insertPlace(backend.database, PLACE);
  const [explorer, otherExplorer] = await createContributors(backend, 2);
  await otherExplorer.writeReview(place.id, { rating: 5 });
  await page.goto('/?q=merlettes');
  await page.getByTestId('place-card').getByText(PLACE.name).click();

  await page.getByRole('button', { name: 'Write a review' }).click();
  const sheet = page.getByRole('dialog');
  const textField = sheet.getByRole('textbox');
  await sheet.getByRole('radio', { name: '4 stars out of 5' }).click();
  await textField.fill('Lovely pools, see https://example.com');
  await sheet.getByRole('checkbox').nth(1).click();
  await sheet.getByRole('button', { name: 'Publish' }).click();
  backend.submissionChecker.setVerdict('reject', ['spam_link']);
  await submitSignIn(page, backend, explorer.email);
  await expect(sheet.getByText('Remove the links from this text.')).toBeVisible();
  await expect(textField).toHaveValue('Lovely pools, see https://example.com');
  backend.submissionChecker.setVerdict('approve', []);
  await textField.fill('Lovely pools.');
  await sheet.getByRole('button', { name: 'Publish' }).click();

  const ownReview = page.getByTestId('own-review');
  await expect(ownReview).toContainText(/Visited in .*Lovely pools\./);
  await expect(ownReview.getByRole('checkbox')).toHaveCount(0);
  await expect(page.getByText('★ 4.5 (2)')).toBeVisible();

  await ownReview.getByRole('button', { name: 'Edit' }).click();
  await sheet.getByRole('radio', { name: '2 stars out of 5' }).click();
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(ownReview).toContainText(/Edited.*Lovely pools\./);

  const getVotedReview = async () => (await otherExplorer.listItems('/me/reviews'))[0];
  for (const [name, expectedCounts] of [
    ['Not appropriate', { helpful: 0, flags: 1 }],
    ['Helpful', { helpful: 1, flags: 0 }],
    ['Helpful · 1', { helpful: 0, flags: 0 }],
  ] as const) {
    await page.getByRole('checkbox', { name, exact: true }).click();
    await expect.poll(getVotedReview).toMatchObject(expectedCounts);
  }

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('place-card')).toContainText('3.5 (2)');
  await expectNoAccessibilityViolations(page);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'My reviews' }).click();
  await ownReview.getByRole('button', { name: 'Delete' }).click();
  await sheet.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('heading', { name: 'No reviews yet' })).toBeVisible();
});

test('acceptance check 9: a third flag hides a photo from other users', async ({
  page,
  backend,
}) => {
  const place = await insertPlace(backend.database, PLACE);
  const [author, viewer, thirdVoter, ...earlierVoters] = await createContributors(backend, 5);
  const photo = (await author.uploadPhoto({ placeId: place.id })).json();
  for (const voter of earlierVoters) await voter.castVote('photo', photo.id, 'flag');

  await storeSession(page, thirdVoter);
  await page.goto('/community?segment=queue');
  const photoCard = page.getByTestId('queue-photo');
  await expect(photoCard).toContainText(PLACE.name);
  await expectNoAccessibilityViolations(page);
  await photoCard.getByRole('checkbox', { name: 'Not appropriate' }).click();
  await expect(photoCard).toHaveCount(0);

  await storeSession(page, viewer);
  await page.goto('/community?segment=queue');
  await expect(page.getByText('Nothing to check')).toBeVisible();
  await page.goto(`/place/${place.id}/photos`);
  await expect(page.getByRole('heading', { name: /No photos/ })).toBeVisible();
  expect((await viewer.sendRequest('GET', photo.url)).statusCode).toBe(404);
});

test('acceptance check 12: deleting an account removes its reviews and signs out', async ({
  page,
  backend,
}) => {
  const place = await insertPlace(backend.database, PLACE);
  const [author, otherAuthor, viewer] = await createContributors(backend, 3);
  await author.writeReview(place.id, { rating: 1, text: 'Dry in August.' });
  await otherAuthor.writeReview(place.id, { rating: 5, text: 'Superb in spring.' });
  await storeSession(page, author);
  await page.goto(`/place/${place.id}`);
  await expect(page.getByTestId('own-review')).toContainText('Dry in August.');

  await page.goto('/profile');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.waitForURL('/delete-account');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect((await author.sendRequest('GET', '/me')).statusCode).toBe(401);

  await storeSession(page, viewer);
  await page.goto(`/place/${place.id}`);
  await expect(page.getByText('Superb in spring.')).toBeVisible();
  await expect(page.getByText('★ 5.0 (1)')).toBeVisible();
  await expect(page.getByText('Dry in August.')).toHaveCount(0);
});

test('an explorer opens a new place and reports its listing to the moderators', async ({
  page,
  backend,
}) => {
  const [author, reporter] = await createContributors(backend, 2);
  const moderator = await createContributor(backend, { role: 'moderator' });
  await author.submitPlace(PLACE);
  await backend.runPendingJobs();
  await expect.poll(() => author.listItems('/places/new')).toHaveLength(1);

  await storeSession(page, reporter);
  await page.goto('/community?segment=queue');
  await page.getByRole('tab', { name: 'New places' }).click();
  await expect(page.getByText(`Shared by ${author.displayName}`)).toBeVisible();
  await page.getByTestId('place-card').getByText(PLACE.name).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('button', { name: 'Report a problem with this listing' }).click();
  await page.getByRole('radio', { name: 'Private or protected site' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('The moderators will look into it.')).toBeVisible();
  expect(await moderator.listItems('/moderation/reports')).toMatchObject([
    { problem: 'private_or_protected', place: { name: PLACE.name } },
  ]);
});
