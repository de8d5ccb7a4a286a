import { Instant } from '@vtc/core/calendar/instant';
import { adjustableClock, CLOCK_OFFSET_HEADER } from '@vtc/core/test/adjustable-clock';
import { z } from 'zod';
import { controlForm } from '../dev-page';
import type { DevEnvironment, DevService } from '../dev-service';

export async function clockService({ state }: DevEnvironment): Promise<DevService<'clock'>> {
  const clock = adjustableClock(await state.get<number>('clockOffsetMs'));
  const reading = (): object => ({ now: clock.now(), offsetMs: clock.offsetMs });

  return {
    ports: { clock },
    mountControls({ http }) {
      http.addHook('onSend', async (_, reply) => {
        reply.header(CLOCK_OFFSET_HEADER, clock.offsetMs);
      });
      http.get('/dev/clock', reading);
      http.post('/dev/clock', async ({ body }) => {
        clock.offsetMs = Date.parse(z.object({ now: Instant }).parse(body).now) - Date.now();
        await state.set('clockOffsetMs', clock.offsetMs);
        return reading();
      });
    },
    pageSection: () =>
      `<h2>Clock</h2>${controlForm('/dev/clock', 'Set the clock', { now: clock.now() })}`,
  };
}
