import {
  describeNumbering,
  describeRetention,
  type LegalArchive,
  SUBSCRIPTION_GOES_ON,
} from '@vtc/core/account/legal-archive';
import { APP_NAME } from '@vtc/core/app-name';
import type { Done } from '@vtc/core/contract/route';
import type { Id } from '@vtc/core/identifiers/id';
import { describeUnsent } from '@vtc/core/platform/subject';
import type { Transmission } from '@vtc/core/platform/transmission';
import { eq, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { err, ok } from 'neverthrow';
import type { Context } from '../../context';
import type { DriverWrite } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { drivers } from '../../database/tables';
import { type Outcome, writeAs } from '../../database/write-path';
import type { Mail } from '../../ports/mailer';
import { forgetAllowances } from '../../security/rate-limits';
import { storeDocumentFiles } from '../documents/document-files';
import { hasOpenOffer, leavePartners } from '../handovers/part-ways';
import { leavePlatform, unsentTransmissions } from '../platform/leave-platform';
import { getRefreshJobKey } from '../premium/refresh-subscription';
import { subscriptions } from '../premium/tables';
import { signInCodes } from '../sign-in/tables';
import { getLegalArchive } from './get-legal-archive';

function buildDeletionMail(
  to: string,
  archive: LegalArchive,
  unsent: Transmission[],
  hasSubscription: boolean,
): Mail {
  return {
    to,
    subject: `Votre compte ${APP_NAME} est supprimé`,
    text: compact([
      'Votre profil, vos clients, vos courses et vos devis sont effacés.',
      describeNumbering(archive),
      describeRetention(archive),
      describeUnsent(unsent),
      hasSubscription && SUBSCRIPTION_GOES_ON,
      'Vous pouvez créer un nouveau compte avec cette adresse.',
    ]).join('\n\n'),
  };
}

/** Files that are still to be rendered belong to the archive, so their jobs stay. */
async function dropQueuedJobs({ db, driver }: DriverWrite, jobKeys: string[]): Promise<void> {
  await db.execute(sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where task_identifier <> ${storeDocumentFiles.name} and flags ? ${driver.id}))`);
  for (const jobKey of jobKeys)
    await db.execute(sql`select from graphile_worker.remove_job(${jobKey})`);
}

async function erase(write: DriverWrite, context: Context): Outcome<Mail> {
  const { db, driver } = write;
  // One that came in a moment ago would leave its sender's ride on offer for ever.
  if (await hasOpenOffer(write)) return err({ code: 'busy' });
  const driverSubscriptions = await db
    .select()
    .from(subscriptions)
    .where(owned(write, subscriptions));
  const mail = buildDeletionMail(
    driver.email,
    await getLegalArchive(write),
    await unsentTransmissions(write),
    driverSubscriptions.length > 0,
  );
  await dropQueuedJobs(
    write,
    driverSubscriptions.map((subscription) => getRefreshJobKey(context, subscription)),
  );
  await forgetAllowances({ ...context, db }, [driver.id, driver.email]);
  await db.delete(signInCodes).where(eq(signInCodes.email, driver.email));
  // Every table but the archive's follows, by its foreign key.
  await db.delete(drivers).where(eq(drivers.id, driver.id));
  return ok(mail);
}

/** It succeeds for an account that is already gone, so a phone that missed the reply still clears itself. */
export async function deleteAccount(context: Context, driverId: Id): Outcome<Done> {
  const transmitted = await leavePlatform(context, driverId);
  if (transmitted.isErr()) return err(transmitted.error);
  const left = await leavePartners(context, driverId);
  if (left.isErr()) return left;

  const erased = await writeAs(context, { driverId }, (write) => erase(write, context));
  if (erased.isErr()) return erased.error.code === 'sign_in_required' ? ok({}) : err(erased.error);

  // Mailed at once, as a job would have to keep the address.
  const sent = await context.mailer.send(erased.value);
  if (sent.isErr())
    context.log.warn({ reason: sent.error }, 'a deletion was not confirmed by mail');
  return ok({});
}
