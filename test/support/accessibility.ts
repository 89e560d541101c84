import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const MIN_TARGET_SIZE_PT = 44;
const CONTROL_ROLES = [
  'button',
  'link',
  'tab',
  'checkbox',
  'radio',
  'switch',
  'slider',
  'menuitem',
];
const CONTROL_SELECTOR = [
  'button, a[href], input, select, textarea',
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();

async function listAxeViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ['violations'], preload: false })`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({
        rule: id,
        html: html.slice(0, 200),
        failureSummary,
      })),
    );
}

function listSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (elements, { selector, minSize }) =>
      elements
        .filter((element) => element.checkVisibility({ visibilityProperty: true }))
        .filter((element) => !element.closest('[aria-hidden=true], [inert]'))
        .filter((element) => !element.parentElement?.closest(selector))
        .map((element) => {
          const { width, height } = element.getBoundingClientRect();
          return { name: element.ariaLabel ?? element.textContent, width, height };
        })
        .filter(({ width, height }) => Math.round(Math.min(width, height)) < minSize),
    { selector: CONTROL_SELECTOR, minSize: MIN_TARGET_SIZE_PT },
  );
}

/** Each outermost control measures at least 44 pt both ways. Retries while a transition runs. */
export async function expectTouchTargets(page: Page) {
  const message = `Controls smaller than ${MIN_TARGET_SIZE_PT} pt`;
  await expect.poll(() => listSmallTargets(page), { message }).toEqual([]);
}

/** The touch targets are large enough, and axe-core finds no serious or critical violation. */
export async function expectAccessible(page: Page) {
  await expectTouchTargets(page);
  await expect
    .poll(() => listAxeViolations(page), {
      message: 'axe-core violations',
      intervals: [500, 2000, 8000],
    })
    .toEqual([]);
}
