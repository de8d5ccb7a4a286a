import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const AXE_SCRIPT = readFileSync(
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  'utf8',
);

/** What axe finds against WCAG 2.1 AA on the screen in sight, one line for each rule. */
export async function accessibilityFaults(page: Page): Promise<string[]> {
  // Loading axe takes longer than running it, so each page loads it once.
  if (await page.evaluate(() => typeof axe === 'undefined')) await page.evaluate(AXE_SCRIPT);
  return page.evaluate(async () => {
    const { violations } = await axe.run(
      { exclude: '[aria-hidden="true"]' },
      {
        runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
        iframes: false,
        resultTypes: ['violations'],
      },
    );
    return violations.map(
      ({ id, nodes: [node] }) => `${id}: ${node?.html} ${node?.failureSummary}`,
    );
  });
}
