import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const CONTROLS =
  ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map(role => `[role=${role}]`).join() +
  ',input,textarea';

function findLayoutProblems(selector) {
  const isOnScreen = element => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const scrollsSideways = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const describe = element => element.getAttribute('aria-label') ?? element.textContent;

  const smallTargets = [...document.querySelectorAll(selector)]
    .filter(isOnScreen)
    .filter(element => {
      const { width, height } = element.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < 44;
    });
  const clipped = [...document.querySelectorAll(`${selector},[dir=auto]`)]
    .filter(isOnScreen)
    .filter(
      element =>
        element.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(element),
    );
  return [
    ...smallTargets.map(element => `Target under 44 points: ${describe(element)}`),
    ...clipped.map(element => `Past the screen's edge: ${describe(element)}`),
  ];
}

/** Saves a screenshot, and checks axe's rules, target sizes and horizontal overflow. */
export async function auditScreen({ page, find }, screenshotName, { isLoading = false } = {}) {
  if (!isLoading) await expect(find('progressbar', 'Cargando').first()).not.toBeInViewport();
  // Lets sheets and toasts finish their 250 ms animation.
  await page.waitForTimeout(400);
  await page.screenshot({ path: `test-results/screens/${screenshotName}.png` });

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .map(
      violation =>
        `${violation.id}: ${violation.nodes[0].failureSummary} ${violation.nodes[0].html}`,
    );
  expect
    .soft(
      [...seriousViolations, ...(await page.evaluate(findLayoutProblems, CONTROLS))],
      screenshotName,
    )
    .toEqual([]);
}
