import type { BillingSnapshot } from '@vtc/core/documents/billing-snapshot';
import type { Id } from '@vtc/core/identifiers/id';
import { sirenOf } from '@vtc/core/identifiers/siret';
import { totalsByDay } from '@vtc/core/platform/reported-entry';
import { partition } from 'es-toolkit';
import { err, ok, type Result } from 'neverthrow';
import invariant from 'tiny-invariant';
import type { FlowFile, PlatformFailure } from '../../ports/approved-platform';
import { collectionStatusXml } from '../../rendering/platform/collection-status-xml';
import { eReportXml } from '../../rendering/platform/e-report-xml';
import { archivedSnapshot } from '../documents/archive-document';
import { documentFiles, renderFromSnapshot } from '../documents/document-files';
import type { DriverTurn } from './driver-turns';
import { entriesOf } from './reports';
import type { TransmissionRow } from './tables';
import { findRow } from './transmission-rows';

export type Unlisted = { code: 'unlisted' };

type Addressed<Value> = Promise<Result<Value, PlatformFailure | Unlisted>>;

async function addressed({ read, session }: DriverTurn, id: Id): Addressed<BillingSnapshot> {
  const document = await archivedSnapshot(read, id);
  const { buyer } = document;
  if (!buyer.siret) return err({ code: 'unlisted' });
  const address = await session.findAddress(buyer.siret);
  if (address.isErr()) return err(address.error);
  if (!address.value) return err({ code: 'unlisted' });
  return ok({ ...document, buyer: { ...buyer, electronicAddress: address.value } });
}

/** The archived file is addressed to the buyer's bare SIREN. Any other address takes a copy. */
async function documentFile(
  { context, read }: DriverTurn,
  { id, buyer }: BillingSnapshot,
): Promise<FlowFile> {
  const key = { ownerId: read.driver.id, id };
  const files = await (buyer.siret && buyer.electronicAddress === sirenOf(buyer.siret)
    ? documentFiles(context, key)
    : renderFromSnapshot(context, key, { buyer }));
  invariant(files, 'a document is archived as it is issued');
  return { syntax: 'Factur-X', content: files.pdf };
}

async function collectionFile(
  { read }: DriverTurn,
  row: TransmissionRow,
  invoice: BillingSnapshot,
  id: string,
): Promise<FlowFile> {
  const [payment] = await entriesOf(read, row);
  const depositedAt = (await findRow(read, invoice.id))?.depositedAt;
  invariant(payment && depositedAt, 'a payment is reported once its invoice is deposited');
  const xml = collectionStatusXml({ id, now: read.now, invoice, depositedAt, payment });
  return { syntax: 'CDAR', content: Buffer.from(xml) };
}

async function reportFile(
  { read, platform, profile }: DriverTurn,
  row: TransmissionRow,
  id: string,
): Promise<FlowFile> {
  const [itemised, others] = partition(await entriesOf(read, row), (entry) => entry.isItemised);
  const foreignEntries = await Promise.all(
    itemised.map(async (entry) => ({
      ...entry,
      document: await archivedSnapshot(read, entry.documentId),
    })),
  );
  const entries = { foreignEntries, consumerDays: totalsByDay(others) };
  const xml = eReportXml({ ...row, ...entries, id, now: read.now, platform, profile });
  return { syntax: 'FRR', content: Buffer.from(xml) };
}

export async function flowFile(
  turn: DriverTurn,
  row: TransmissionRow,
  trackingId: string,
): Addressed<FlowFile> {
  if (!row.invoiceId) return ok(await reportFile(turn, row, trackingId));
  if (row.kind !== 'payment')
    return (await addressed(turn, row.id)).asyncMap((document) => documentFile(turn, document));
  return (await addressed(turn, row.invoiceId)).asyncMap((invoice) =>
    collectionFile(turn, row, invoice, trackingId),
  );
}
