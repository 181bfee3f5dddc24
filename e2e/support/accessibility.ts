import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const FAILING_IMPACTS = ['serious', 'critical'];

async function findViolations(page: Page) {
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'] })",
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

/** Fails when axe-core finds a serious or critical violation in the page's current state. */
export async function expectNoAccessibilityViolations(page: Page) {
  await page.evaluate(axe.source);
  // Polls because contrast is lower while a sheet or an image fades in.
  await expect.poll(() => findViolations(page)).toEqual([]);
}
