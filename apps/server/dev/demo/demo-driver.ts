import { randomInt } from 'node:crypto';
import { dayAt } from '@vtc/core/calendar/time-zone';
import { createApiClient } from '@vtc/core/contract/api-client';
import type { Id } from '@vtc/core/identifiers/id';
import { memoize } from 'es-toolkit';
import invariant from 'tiny-invariant';
import type { Context } from '../../src/context';
import { readAs } from '../../src/database/driver-scope';
import { drivers } from '../../src/database/tables';
import { openSession } from '../../src/features/sign-in/sessions';
import { ACCESS_TOKEN } from '../../src/security/access-token';
import { createServer, type Server, type ServerOptions } from '../../src/server';
import type { DevState } from '../dev-state';
import { LIFETIME_PREMIUM } from '../lifetime-premium';
import { type CallAt, liveSixMonths } from './live-six-months';

interface DemoDriver {
  id: Id;
  email: string;
}

/** The story runs on a second server, whose clock can be in the past while the first keeps its own. */
async function createDemoDriver(context: Context, options: ServerOptions): Promise<DemoDriver> {
  const now = context.clock.now();
  const [driver] = await context.db
    .insert(drivers)
    .values({
      email: `demo-${randomInt(1e6)}@macaron.example`,
      createdAt: now,
      ...LIFETIME_PREMIUM,
    })
    .returning({ id: drivers.id, email: drivers.email });
  invariant(driver, 'an insert returns its row');

  let storyTime = now;
  const past = createServer({ ...context, clock: { now: () => storyTime } }, options);
  const api = createApiClient(await past.http.listen({ host: '127.0.0.1', port: 0 }), fetch);
  const call: CallAt = async (moment, route, request) => {
    storyTime = moment;
    const accessToken = await past.context.signer.sign(ACCESS_TOKEN, { sub: driver.id });
    const answer = await api(route, request, { accessToken });
    if (answer.isErr()) throw new Error(`Demo data, ${route.path}: ${answer.error.detail}`);
    return answer.value;
  };
  await liveSixMonths(call, now).finally(past.close);
  return driver;
}

/** `POST /dev/demo` signs in as the day's demo driver, who is made on the first call. */
export function mountDemoControl(
  { http, context }: Server,
  options: ServerOptions,
  state: DevState,
): void {
  const driverOfDay = memoize(async (day: string): Promise<DemoDriver> => {
    const driver =
      (await state.get<DemoDriver | null>(`demo ${day}`)) ??
      (await createDemoDriver(context, options));
    await state.set(`demo ${day}`, driver);
    return driver;
  });

  http.post('/dev/demo', async () => {
    const day = dayAt(context.clock.now(), 'Europe/Paris');
    const isDeleted = !(await readAs(context, (await driverOfDay(day)).id));
    if (isDeleted) {
      await state.set(`demo ${day}`, null);
      driverOfDay.cache.delete(day);
    }
    const { id, email } = await driverOfDay(day);
    return { ...(await openSession(context, { id, email })), email };
  });
}
