import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** From Accueil, which shows the next ride and those left to invoice. */
export const openRide = (phone: Phone, name = /Gare de Lyon/) => phone.tap(name);

export async function openInvoice(phone: Phone, number: string) {
  await phone.tap('Factures');
  await phone.tap(new RegExp(number));
  await seesTitle(phone, number);
}

export const seesTitle = (phone: Phone, name: string) =>
  expect(phone.page.getByRole('heading', { name, exact: true })).toBeVisible();

/** Amounts by their label: `{ 'Total HT': '50,00 €' }`. */
export async function seesTotals(phone: Phone, totals: Record<string, string>) {
  for (const [name, amount] of Object.entries(totals))
    await expect(phone.page.getByRole('group', { name, exact: true })).toHaveText(name + amount);
}

/** The server does the next such request, but the phone hears nothing more until it sends it again. */
export function loseNextReply({ page }: Phone, path: string) {
  let tries = 0;
  return page.route('**/v1/**', async (route) => {
    const isTry = route.request().url().endsWith(path);
    if (isTry) tries += 1;
    if (tries !== 1) return route.fallback();
    if (isTry) await route.fetch();
    await route.abort();
  });
}

/** Taps `label`, and holds back its request to `path` until the returned route is continued. */
export async function holdRequest(phone: Phone, path: string, label: string) {
  const heldRoutes = [];
  await phone.page.route(`**${path}`, (route) => heldRoutes.push(route));
  await phone.tap(label);
  await expect.poll(() => heldRoutes.length).toBe(1);
  return heldRoutes[0];
}
