import type { Id } from '@vtc/core/identifiers/id';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { readArchiveOf } from '../../database/driver-scope';
import { storeDocumentFiles } from '../documents/document-files';
import { readIntactFiles } from '../documents/stored-files';
import { documents } from '../documents/tables';
import { checkLedger } from '../ledger/check-ledger';
import { ledgers } from '../ledger/tables';
import { missingNumbers } from './missing-numbers';

interface Finding {
  driverId: Id;
  what: string;
}

interface AuditReport {
  drivers: number;
  documents: number;
  /** Issued, with their files still waiting for a job. On a live server that is no fault. */
  pending: number;
  repaired: Finding[];
  faults: Finding[];
}

interface AuditOptions {
  /** Renders lost or altered files again, from their snapshots. */
  repair: boolean;
}

async function auditDriver(
  context: Context,
  driverId: Id,
  { repair }: AuditOptions,
  report: AuditReport,
): Promise<void> {
  const read = readArchiveOf(context, driverId);
  const fault = (what: string): void => void report.faults.push({ driverId, what });

  for (const range of await missingNumbers(read)) fault(`no document bears ${range}`);
  const ledger = await checkLedger(read, context.bulkThrottle);
  if (ledger.fault)
    fault(`ledger: ${ledger.fault} record after ${ledger.intactEntries} intact ones`);

  const { ownerId, id, number, pdfHash, xmlHash } = documents;
  const archived = await context.db
    .select({ ownerId, id, number, pdfHash, xmlHash })
    .from(documents)
    .where(eq(ownerId, driverId));
  const stored = archived.filter((document) => document.pdfHash);
  report.documents += archived.length;
  report.pending += archived.length - stored.length;
  for (const document of stored) {
    if (await readIntactFiles(context, document)) continue;
    const what = `files of ${document.number}: lost or altered`;
    if (repair) await storeDocumentFiles.run(context, document);
    report[repair ? 'repaired' : 'faults'].push({ driverId, what });
  }
}

/** Checks the numbers, the ledger and the files of every archive, a deleted account's included. */
export async function audit(context: Context, options: AuditOptions): Promise<AuditReport> {
  const { db } = context;
  const owners = await db
    .select({ id: ledgers.ownerId })
    .from(ledgers)
    .union(db.select({ id: documents.ownerId }).from(documents));
  const report: AuditReport = {
    drivers: owners.length,
    documents: 0,
    pending: 0,
    repaired: [],
    faults: [],
  };
  for (const { id } of owners) await auditDriver(context, id, options, report);
  return report;
}
