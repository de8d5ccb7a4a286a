import type { Page } from '@playwright/test';
import { PHONE } from './chromium';

const WIDTHS = [320, 390];
const COLOR_SCHEMES = ['dark', 'light'] as const;
/** A virtualised list grows as the viewport does, so the height needs a limit. */
const MAX_HEIGHT = 2_000;

async function resizeViewport(page: Page, viewport: { width: number; height: number }) {
  await page.setViewportSize(viewport);
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 300 })),
      ),
  );
}

/** Runs in the page: the height of the content that the current screen scrolls out of view. */
function measureOverflow() {
  const scrollers = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

/** Saves the whole screen at each width and in each colour scheme, as `pathPrefix-320-dark.png`. */
export async function saveScreenshots(page: Page, pathPrefix: string) {
  const viewport = page.viewportSize() ?? PHONE.viewport;
  for (const width of WIDTHS) {
    await resizeViewport(page, { width, height: viewport.height });
    const height = Math.min(viewport.height + (await page.evaluate(measureOverflow)), MAX_HEIGHT);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await resizeViewport(page, { width, height });
      await page.screenshot({ path: `${pathPrefix}-${width}-${colorScheme}.png` });
    }
  }
  await resizeViewport(page, viewport);
}
