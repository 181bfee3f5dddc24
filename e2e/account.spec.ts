import { readFile } from 'node:fs/promises';

import { createContributor } from '../test/contribution-client';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { getButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { storeSession, submitSignIn } from './support/sign-in';

test('a new user signs in, names their account and signs out of every tab', async ({
  page,
  context,
  backend,
}) => {
  const email = 'lea@example.org';
  await page.goto('/profile');
  await getButton(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'Email address' }).fill('Lea@Example.org');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeFocused();
  const code = backend.mailer.findSignInCode(email);
  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That isn’t the right code');
  await expectNoAccessibilityViolations(page);
  await page.keyboard.insertText(backend.mailer.sentMails[0].text);

  await page.getByRole('textbox', { name: 'Display name' }).fill('Léa');
  await getButton(page, 'Start exploring').click();
  await expect(page.getByRole('alert')).toHaveText('Accept the terms to continue.');
  await getButton(page, 'Terms of use').click();
  await expect(page.getByText(/flagged by 3 explorers/)).toBeVisible();
  await expect(page.getByText('Association Exemple')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.goBack();
  await page.getByRole('checkbox', { name: 'I accept the terms of use' }).click();
  await getButton(page, 'Start exploring').click();
  await expect(page).toHaveURL('/profile');

  const secondTab = await context.newPage();
  // The second tab receives its profile only after the first tab has changed it.
  let isProfileRead = false;
  await secondTab.route(
    '/me',
    async (route) => {
      const response = await route.fetch();
      isProfileRead = true;
      await secondTab.getByText('Léa des Cimes').waitFor();
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  const staleResponse = secondTab.waitForResponse('/me');
  await secondTab.goto('/profile');
  await expect.poll(() => isProfileRead).toBe(true);
  await getButton(page, 'Change my display name').click();
  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue('Léa');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Léa des Cimes');
  await getButton(page, 'Save').click();
  await (await staleResponse).finished();
  await expectNoAccessibilityViolations(secondTab);
  await expect(secondTab.getByText('Léa des Cimes')).toBeVisible();

  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(secondTab, 'Sign in')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/token|lea@/);
  await expect
    .poll(() => backend.database.selectFrom('sessions').selectAll().execute())
    .toEqual([]);
});

test('the deletion URL signs a user in, exports their data and deletes the account', async ({
  page,
  backend,
}) => {
  const user = await createContributor(backend);
  const photoId = (await user.submitPlace()).json().photos[0].id;
  await page.goto('/delete-account');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, backend, user.email);

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export my data').click();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('vadrouille-export.zip');
  expect(await readFile(await download.path(), 'latin1')).toContain(`${photoId}.jpg`);
  await expectNoAccessibilityViolations(page);

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await expect(page).toHaveURL('/profile');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await user.sendRequest('GET', '/me')).statusCode).toBe(401);
});

test('the account takes the app’s language, and a revoked session ends', async ({
  page,
  backend,
}) => {
  const user = await createContributor(backend, { locale: 'fr' });
  await storeSession(page, user);
  await page.goto('/profile');
  await expect.poll(async () => (await user.sendRequest('GET', '/me')).json().locale).toBe('en');

  await user.sendRequest('POST', '/auth/sign-out');
  await page.reload();

  await expect(page.getByText(/^Your session has ended/)).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});
