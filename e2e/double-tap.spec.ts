import { EXTENDED, expect, test } from './support/fixtures';

/** Runs in the page: clicks the button named `label` as soon as it is mounted, as a second tap would. */
function clickOnMount(label: string) {
  const observer = new MutationObserver(() => {
    const button = [...document.querySelectorAll('button')].find(
      ({ textContent }) => textContent === label,
    );
    if (!button) return;
    observer.disconnect();
    setTimeout(() => button.click());
  });
  observer.observe(document.body, { childList: true, subtree: true });
}

for (const [firstLabel, secondLabel, expectedStatus] of [
  ['Terminer la course', 'Facturer', 'done'],
  ['Annuler la course', 'Confirmer l’annulation', 'confirmed'],
]) {
  test(
    `a double tap on « ${firstLabel} » does not press « ${secondLabel} »`,
    EXTENDED,
    async ({ server, phoneOf }) => {
      const driver = await server.aDriver();
      await driver.addOrder({ inMinutes: 7 * 24 * 60 });
      const phone = await phoneOf(driver);
      await phone.tap('Courses');
      await phone.tap(/Anaïs Exemple/);

      await phone.page.evaluate(clickOnMount, secondLabel);
      await phone.tap(firstLabel);

      await expect(phone.control(secondLabel)).toBeEnabled();
      await expect.poll(() => driver.records('order')).toMatchObject([{ status: expectedStatus }]);
    },
  );
}

test(
  'a double tap on « Supprimer mon compte » deletes nothing',
  EXTENDED,
  async ({ server, phoneOf }) => {
    const driver = await server.aDriver();
    const phone = await phoneOf(driver);
    await phone.tap(/^Plus/);
    await phone.tap('Réglages');
    await phone.tap('Supprimer le compte');
    const { x, y, width, height } = await phone.control('Supprimer mon compte').boundingBox();

    await phone.tap('Supprimer mon compte');
    await phone.sees('Supprimer définitivement');
    await phone.page.mouse.click(x + width / 2, y + height / 2);

    await expect(phone.page.getByRole('dialog')).toHaveCount(0);
    await expect(phone.control('Supprimer mon compte')).toBeEnabled();
    expect((await driver.newSession()).driverId).toBe(driver.id);
  },
);
