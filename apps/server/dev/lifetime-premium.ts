import { instant } from '@vtc/core/calendar/instant';
import { eq } from 'drizzle-orm';
import { drivers } from '../src/database/tables';
import type { Server } from '../src/server';

export const LIFETIME_PREMIUM = { premiumUntil: instant('2799-01-01') };

/** For a driver who must stay Premium however far the clock is moved. */
export function mountLifetimePremiumControl({ http, context }: Server): void {
  http.post<{ Body: { driverId: string } }>('/dev/lifetime-premium', async ({ body }) => {
    await context.db.update(drivers).set(LIFETIME_PREMIUM).where(eq(drivers.id, body.driverId));
    return LIFETIME_PREMIUM;
  });
}
