import type { Page } from '@playwright/test';

import type { TestBackend } from '../../test/test-backend';

/** Stores the session of a `createSignedInUser` or `createContributor` result. Call `goto` next. */
export async function storeSession(page: Page, { token }: { token: string }): Promise<void> {
  const response = await page.request.get('/me', { headers: { authorization: `Bearer ${token}` } });
  const user = await response.json();
  await page.goto('/health');
  await page.evaluate(
    (states) => {
      for (const [name, state] of Object.entries(states)) {
        localStorage.setItem(`vadrouille.${name}`, JSON.stringify({ version: 1, state }));
      }
    },
    { account: { user }, credential: { userId: user.id, token } },
  );
}

/** Fills in the open sign-in screen with `email`, then with the code that was mailed to it. */
export async function submitSignIn(page: Page, backend: TestBackend, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.waitFor();
  await codeField.fill(backend.mailer.findSignInCode(email));
}
