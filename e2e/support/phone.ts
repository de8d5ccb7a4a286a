import { type BrowserContext, expect, type Locator } from '@playwright/test';
import { accessibilityFaults } from './accessibility';
import { saveScreenshots } from './screenshots';

declare global {
  var handedOut: string[];
}

interface Driver {
  email: string;
  newSession(): Promise<object>;
}

const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'link'] as const;

/** Runs in the page: names the server, and notes what would have gone to the phone's other apps. */
function prepare({ serverUrl, signIn }: { serverUrl: string; signIn?: object }) {
  if (window !== window.top || location.protocol === 'about:') return;
  if (!localStorage.getItem('serverUrl') && signIn)
    localStorage.setItem('session', JSON.stringify(signIn));
  localStorage.setItem('serverUrl', serverUrl);
  window.handedOut = [];
  window.open = (url) => {
    window.handedOut.push(String(url));
    return null;
  };
  navigator.share = async (shared) => void window.handedOut.push(String(shared?.text));
}

/** The app in a browser context of its own, worked as a driver works a phone. */
export async function openPhone(context: BrowserContext, serverUrl: string, driver?: Driver) {
  const signIn = driver && { ...(await driver.newSession()), email: driver.email };
  await context.addInitScript(prepare, { serverUrl, signIn });
  const page = await context.newPage();
  // Screens beneath the current one stay in the page, hidden from assistive technology.
  const inSight = page.locator(':not([aria-hidden="true"] *)').filter({ visible: true });
  const notifyNetwork = (event: string) =>
    page.evaluate((name) => window.dispatchEvent(new Event(name)), event);

  const phone = {
    page,
    /** Taps so far, typing excluded. */
    taps: 0,

    /** A string must be a control's whole label; a pattern may match part of it. */
    control: (name: string | RegExp) =>
      CONTROLS.map((role) => page.getByRole(role, { name, exact: true })).reduce((all, one) =>
        all.or(one),
      ),
    field: (label: string | RegExp) => page.getByLabel(label, { exact: true }).and(inSight),
    text: (text: string | RegExp) => page.getByText(text).and(inSight),
    sees: (text: string | RegExp) => expect(phone.text(text).first()).toBeVisible(),

    async tap(target: string | RegExp | Locator) {
      phone.taps += 1;
      // The last one, as an open sheet comes after the screen that it covers.
      await (typeof target === 'string' || target instanceof RegExp
        ? phone.control(target).last()
        : target
      ).click();
    },

    async fill(values: Record<string, string>) {
      for (const [label, value] of Object.entries(values))
        await phone.field(label).last().fill(value);
    },

    /** Cuts the server off but not the app's own files, which a phone has installed. */
    async goOffline() {
      await context.route(`${serverUrl}/**`, (route) => route.abort());
      await notifyNetwork('offline');
    },
    async goOnline() {
      await context.unroute(`${serverUrl}/**`);
      await notifyNetwork('online');
    },
    restart: () => page.reload(),

    /** The file that `act` hands to the share sheet. */
    async sharedFile(act: () => Promise<unknown>) {
      const [download] = await Promise.all([page.waitForEvent('download'), act()]);
      const bytes = Buffer.concat(await (await download.createReadStream()).toArray());
      return { name: download.suggestedFilename(), bytes };
    },
    /** The links opened and the texts shared since the app started. */
    handedOut: (): Promise<string[]> => page.evaluate(() => window.handedOut),

    /** Checks the screen's accessibility. With SCREENSHOTS=directory, also saves screenshots there. */
    async review(name: string) {
      await page.waitForFunction(() =>
        document
          .getAnimations()
          .every(
            (animation) =>
              animation.playState !== 'running' ||
              animation.effect?.getTiming().iterations === Infinity,
          ),
      );
      // React Native Web gives a modal its role in a render that follows the animation.
      await expect(page.locator('[aria-modal]:not([role="dialog"])')).toHaveCount(0);
      if (process.env.SCREENSHOTS)
        await saveScreenshots(page, `${process.env.SCREENSHOTS}/${name}`);
      expect(await accessibilityFaults(page), `accessibility of ${name}`).toEqual([]);
    },
  };

  await page.goto('/');
  return phone;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;
