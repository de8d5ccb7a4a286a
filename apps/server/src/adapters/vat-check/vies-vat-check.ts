import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod';
import type { VatCheck } from '../../ports/vat-check';
import { readJson } from '../http';
import { cached, type PublicServiceOptions, publicService } from '../public-service';

const ViesReply = z.object({
  valid: z.boolean().nullish(),
  errorWrappers: z.array(z.object({ error: z.string() })).nullish(),
});

const ROUTINE_ERROR = /UNAVAILABLE|TIMEOUT|MAX_CONCURRENT_REQ/;

interface ViesOptions extends PublicServiceOptions {
  /** Told of an error that waiting will not mend, such as `IP_BLOCKED`. */
  warn(message: string): void;
}

/** The European Commission's check. It caps concurrent calls, and blocks callers that insist. */
export function viesVatCheck({
  baseUrl = 'https://ec.europa.eu/taxation_customs/vies/rest-api',
  timeoutMs,
  warn,
}: ViesOptions): VatCheck {
  const call = publicService({ baseUrl, timeoutMs, callsPerSecond: 5, callsAtOnce: 1 });

  // Most errors come with status 200, so only the body tells.
  function verdictOf({
    valid,
    errorWrappers,
  }: z.infer<typeof ViesReply>): Result<boolean, 'unavailable'> {
    const error = errorWrappers?.[0]?.error;
    if (!error) return typeof valid === 'boolean' ? ok(valid) : err('unavailable');
    if (error === 'INVALID_INPUT') return ok(false);
    if (!ROUTINE_ERROR.test(error)) warn(`VIES answered ${error}`);
    return err('unavailable');
  }

  return {
    validate: cached({ hours: 24 }, async (vatNumber: string) => {
      const reply = await call('/check-vat-number', {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ countryCode: vatNumber.slice(0, 2), vatNumber: vatNumber.slice(2) }),
      });
      return reply.andThen((body) => readJson(body, ViesReply)).andThen(verdictOf);
    }),
  };
}
