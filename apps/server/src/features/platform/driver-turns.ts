import type { Id } from '@vtc/core/identifiers/id';
import type { Profile } from '@vtc/core/profile/profile';
import { shuffle } from 'es-toolkit';
import { ok } from 'neverthrow';
import PQueue from 'p-queue';
import invariant from 'tiny-invariant';
import type { Context } from '../../context';
import { rootFault } from '../../database/database-faults';
import { type DriverRead, type DriverWrite, readAs } from '../../database/driver-scope';
import { writeAs } from '../../database/write-path';
import { queueJob, type Sweep } from '../../jobs/job';
import type { ApprovedPlatform, PlatformSession } from '../../ports/approved-platform';
import { profileRecords } from '../profile/tables';

const DRIVERS_AT_ONCE = 4;
const INTERVALS_MS: Record<Sweep['every'], number> = { minute: 60_000, hour: 3_600_000 };

interface Run {
  context: Context;
  platform: ApprovedPlatform;
  /** Once it is aborted, nothing more is begun. */
  timeIsUp: AbortSignal;
}

/** What a sweep works with while it serves one driver. */
export interface DriverTurn extends Run {
  session: PlatformSession;
  profile: Profile;
  read: DriverRead;
  /** Undefined if the driver is busy or gone: the next sweep finds whatever is left. */
  write<Value>(operation: (write: DriverWrite) => Promise<Value>): Promise<Value | undefined>;
}

interface PlatformSweep extends Omit<Sweep, 'run'> {
  driversDue(context: Context): Promise<{ ownerId: Id }[]>;
  serve(turn: DriverTurn): Promise<void>;
}

export async function sellerProfile(read: DriverRead): Promise<Profile> {
  const profile = await profileRecords.find(read, read.driver.id);
  invariant(profile, 'a driver who has invoiced has a profile');
  return profile;
}

export async function openTurn(run: Run, driverId: Id): Promise<DriverTurn | undefined> {
  const { context, platform } = run;
  const read = await readAs(context, driverId);
  if (!read) return undefined;
  const profile = await sellerProfile(read);
  return {
    ...run,
    session: platform.actingFor(driverId),
    profile,
    read,
    async write(operation) {
      const outcome = await writeAs(context, { driverId }, async (write) =>
        ok(await operation(write)),
      );
      return outcome.unwrapOr(undefined);
    },
  };
}

/**
 * Serves drivers within the sweep's own job, and takes on no more once the next run is due. A job
 * for each driver would let a platform that hangs take every worker, and hold up mail and pushes.
 */
export function platformSweep({ name, every, driversDue, serve }: PlatformSweep): Sweep {
  async function run(context: Context): Promise<void> {
    const { platform, log } = context;
    if (!platform) return;
    const timeIsUp = AbortSignal.timeout(INTERVALS_MS[every]);
    // Shuffled, so that the same drivers are not always those left for the next run.
    const turns = shuffle(await driversDue(context)).map(
      ({ ownerId }) =>
        async (): Promise<void> => {
          try {
            const turn =
              !timeIsUp.aborted && (await openTurn({ context, platform, timeIsUp }, ownerId));
            if (turn) await serve(turn);
          } catch (fault) {
            log.error({ err: rootFault(fault), driverId: ownerId }, `${name} failed for a driver`);
          }
        },
    );
    await new PQueue({ concurrency: DRIVERS_AT_ONCE }).addAll(turns);
    if (timeIsUp.aborted) await queueJob(context, { name, run }, {}, name);
  }
  return { name, every, run };
}
