import { aBillingDriver } from '@vtc/server/test/support/billing';
import { saveTakings } from '@vtc/server/test/support/declarations';
import { A_HOTEL, A_MONDAY_MORNING } from '@vtc/server/test/support/examples';
import { aHistory, liveThrough } from '@vtc/server/test/support/random-history';
import fc from 'fast-check';
import { testPhone } from './test-phone';

const HISTORY_COUNT = Number(process.env.HISTORIES ?? 4);

/** Runs `check` on drivers who have lived through random histories, each with a synced phone. */
export function afterAnyHistory(server, check) {
  const vatRates = fc.constantFrom(10_00, 10_00, 10_00, 0);
  const property = fc.asyncProperty(aHistory, vatRates, async (history, vatRate) => {
    await server.setClock(A_MONDAY_MORNING);
    const driver = await aBillingDriver(server, { profile: { vatRate } });
    const clients = [await driver.addClient(A_HOTEL), await driver.addClient()];
    await driver.invoiceRide({ clientId: clients[0].id });
    await saveTakings(driver, { vatRate, gross: 1_234_57 });
    await liveThrough(history, { server, driver, clients });

    const phone = await testPhone(server, driver);
    await phone.sync();
    await check({ driver, clients, db: phone.device.db });
    phone.close();
  });
  return fc.assert(property, { numRuns: HISTORY_COUNT, endOnFailure: true });
}
