import which from 'which';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function chromiumPath(): string {
  const found =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

/** A phone set to another zone than the driver's, so that a date read from the device shows up wrong. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'fr-FR',
  timezoneId: 'America/New_York',
};

// Each browser context would preload the omnibox pages, which cost more CPU than the app's start.
// This flag replaces Playwright's own, so the features that use the network are listed again.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  'PaintHolding',
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export const CHROMIUM_ARGS = ['--disable-gpu', `--disable-features=${DISABLED_FEATURES.join()}`];
