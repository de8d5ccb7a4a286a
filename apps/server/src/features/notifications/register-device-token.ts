import type { DeviceToken } from '@vtc/core/notifications/notification';
import { and, desc, eq, inArray, ne } from 'drizzle-orm';
import type { DriverWrite } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { deviceTokens } from './tables';

const PHONES_PER_DRIVER = 10;

export async function registerDeviceToken(write: DriverWrite, device: DeviceToken): Promise<void> {
  const { db, driver, now } = write;
  // The phone's previous account may have signed out with no network, and left its token here.
  await db
    .delete(deviceTokens)
    .where(and(eq(deviceTokens.token, device.token), ne(deviceTokens.ownerId, driver.id)));
  await db
    .insert(deviceTokens)
    .values({ ...device, ownerId: driver.id, registeredAt: now })
    .onConflictDoUpdate({ target: deviceTokens.token, set: { registeredAt: now } });

  const longestUnused = db
    .select({ token: deviceTokens.token })
    .from(deviceTokens)
    .where(owned(write, deviceTokens))
    .orderBy(desc(deviceTokens.registeredAt))
    .offset(PHONES_PER_DRIVER);
  await db.delete(deviceTokens).where(inArray(deviceTokens.token, longestUnused));
}
