import { createContributor } from '../test/contribution-client';
import { insertPlace } from '../test/factories/place-factory';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { getButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { storeSession } from './support/sign-in';

test('an explorer replies to, reports and blocks an author, whom a moderator suspends', async ({
  page,
  backend,
}) => {
  const place = await insertPlace(backend.database, { name: 'Cascade des Merlettes' });
  const author = await createContributor(backend, { displayName: 'Maëlle' });
  const explorer = await createContributor(backend);
  await author.writeReview(place.id, { text: 'Lovely pools.' });
  const dialog = page.getByRole('dialog');
  await storeSession(page, explorer);
  await page.goto(`/place/${place.id}`);

  await getButton(page, 'Reply').click();
  await getButton(page, 'Write a reply').click();
  await dialog.getByRole('textbox').fill('Can children swim there?');
  await getButton(page, 'Publish').click();
  await expect(dialog).toBeHidden();
  await expect(page.getByTestId('reply')).toContainText('Can children swim there?');
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Back').click();
  await getButton(page, '1 reply').click();
  await getButton(page, 'Delete').click();
  await dialog.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No replies yet')).toBeVisible();

  await getButton(page, /Maëlle/).click();
  await expect(getButton(page, '1 Review')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Report').click();
  await dialog.getByRole('radio', { name: 'Spam or advertising' }).click();
  await getButton(page, 'Send report').click();
  await expect(dialog).toBeHidden();
  await getButton(page, 'Block').click();
  await dialog.getByRole('button', { name: 'Block' }).click();
  await expect(page.getByText('You have blocked this explorer')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Review unavailable')).toBeVisible();
  await expect(page.getByText('Lovely pools.')).toHaveCount(0);

  await page.goto('/profile');
  await getButton(page, 'Blocked explorers').click();
  await getButton(page, 'Unblock Maëlle').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();

  await storeSession(page, await createContributor(backend, { role: 'moderator' }));
  await page.goto('/moderation?section=users');
  await expect(page.getByRole('article')).toContainText('Spam or advertising');
  await getButton(page, 'Suspend Maëlle').click();
  await dialog.getByRole('textbox').fill('Advertising');
  await dialog.getByRole('button', { name: 'Suspend Maëlle' }).click();
  await expect(page.getByText('All clear')).toBeVisible();
});
