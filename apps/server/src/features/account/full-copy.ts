import { APP_NAME } from '@vtc/core/app-name';
import { pick } from 'es-toolkit';
import type { Context } from '../../context';
import type { DriverRead } from '../../database/driver-scope';
import type { ZipEntry } from '../../downloads/zip';
import { openBooks } from '../exports/books';
import { documentEntries } from '../exports/document-entries';
import { paymentsJournal, salesJournal } from '../exports/journals';
import type { Feeds } from '../feature';
import { currentLogo } from '../logo/current-logo';
import { listPartnerships } from '../partners/find-partnerships';
import { getPlatformAccess } from '../platform/connection';
import { getEntitlement } from '../premium/get-entitlement';
import { renderQuote } from '../quotes/render-quote';
import { quoteRecords } from '../quotes/tables';
import { getReferralStanding } from '../referrals/get-referral-standing';
import { copyYearlyBooks } from './copied-books';
import { copiedRecords, pagesOfKind } from './copied-records';

const NOTICE = `Copie de vos données ${APP_NAME}

pdf, factur-x\u00a0: vos factures et vos avoirs, tels qu’ils ont été émis.
devis\u00a0: vos devis.
livres\u00a0: le livre des recettes et l’archive du registre de chaque année, à présenter en cas de contrôle.
Fichiers .csv\u00a0: vos ventes, encaissements, clients et courses, pour un tableur.
donnees\u00a0: le détail de tout ce que vous avez enregistré, au format JSON. Les montants y sont en centimes, les taux en centièmes de pour cent et les heures en temps universel.

Gardez cette copie dix ans après la fin de votre exercice\u00a0: les bons de commande sont des pièces comptables, et sont effacés avec le compte.
`;

/** What the server knows of the driver and no phone mirrors. */
async function accountFacts(read: DriverRead, context: Context): Promise<object> {
  return {
    ...pick(read.driver, ['id', 'email', 'createdAt']),
    entitlement: (await getEntitlement(read, context)).unwrapOr(null),
    referrals: await getReferralStanding(read),
    partnerships: await listPartnerships(read),
    platform: (await getPlatformAccess(read, context)).unwrapOr(null),
  };
}

async function* renderQuotes(read: DriverRead, context: Context): AsyncGenerator<ZipEntry> {
  for await (const page of pagesOfKind(read, 'quote', quoteRecords)) {
    for (const { id } of page) {
      const pdf = await renderQuote(read, id, context);
      if (pdf) yield { name: `devis/${pdf.fileName}`, input: pdf.content };
    }
  }
}

export async function* fullCopy(
  read: DriverRead,
  feeds: Feeds,
  context: Context,
): AsyncGenerator<ZipEntry> {
  yield { name: 'lisez-moi.txt', input: NOTICE };
  yield {
    name: 'donnees/account.json',
    input: JSON.stringify(await accountFacts(read, context), null, 2),
  };
  yield* copiedRecords(read, feeds);

  const logo = await currentLogo(read);
  if (logo) yield { name: 'logo.png', input: logo };
  yield* renderQuotes(read, context);
  yield* copyYearlyBooks(read, context.bulkThrottle);

  const books = await openBooks(read);
  yield salesJournal(books);
  yield paymentsJournal(books);
  yield* documentEntries(context, books);
}
