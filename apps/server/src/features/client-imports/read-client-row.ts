import { ImportedClient } from '@vtc/core/client-imports/import-preview';
import { IN_FRENCH } from '@vtc/core/contract/check-input';
import { Phone } from '@vtc/core/identifiers/phone';
import { countryOfVatNumber } from '@vtc/core/identifiers/vat-number';
import { compact, deburr, isEqual, maxBy } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';
import type { z } from 'zod';
import type { Cells } from './columns';
import { addressText, readAddress, selectAddressCells } from './read-address';

const FIELDS = ImportedClient.shape;
const MAX_PHONE_CANDIDATES = 5;
const FRENCH_MOBILE = /^\+(33|262|590|594|596)[67]/;
const PRIVATE_TYPE = /^(particuli|part\.?$|prive|private|individu|personne physique|person$|b2c)/i;
const COMPANY_TYPE =
  /^(pro$|profess|entreprise|societe|company|business|personne morale|b2b|hotel|agence)/i;
const SCIENTIFIC_NOTATION = /^\d[.,]\d+E\+?\d+$/i;
const ROUNDED_BY_SPREADSHEET =
  'Le tableur a arrondi ce numéro : passez sa colonne au format Texte.';

interface ClientRow {
  client: ImportedClient | null;
  messages: string[];
}

type Identity = Pick<ImportedClient, 'type'> & { name?: string; contactName?: string };

function identityOf(cells: Cells): Identity {
  const hasType = (pattern: RegExp): boolean =>
    (cells.type ?? []).some((cell) => pattern.test(deburr(cell)));
  const person =
    cells.fullName?.[0] ?? compact([cells.firstName?.[0], cells.lastName?.[0]]).join(' ');
  const [company, contact] = [cells.company?.[0], cells.contactName?.join(' ')];

  const looksLikeCompany = company || cells.siret || cells.vatNumber || hasType(COMPANY_TYPE);
  const isStatedPrivate = hasType(PRIVATE_TYPE) && !hasType(COMPANY_TYPE);
  if (isStatedPrivate || !looksLikeCompany) {
    return { type: 'private', name: person || company || contact };
  }
  const name = company || person || contact;
  return {
    type: 'company',
    name,
    contactName: compact([contact, person]).find((other) => other !== name),
  };
}

/** `06 39 98 00 12 / 01 99 00 12 34`: a client has one phone and one e-mail. */
const splitList = (cells: string[] = []): string[] =>
  cells.flatMap((cell) => cell.split(/ \/ | ou | ::: |;|, /));

/** Prefers a French mobile number, which takes text messages, then any valid number. */
function selectPhone(cells: Cells): string | undefined {
  const candidates = splitList(cells.phone).slice(0, MAX_PHONE_CANDIDATES);
  if (candidates.length <= 1) return candidates[0];
  const validNumbers = compact(candidates.map((text) => Phone.safeParse(text).data));
  return (
    validNumbers.find((phone) => FRENCH_MOBILE.test(phone)) ?? validNumbers[0] ?? candidates[0]
  );
}

/** Undoes what a spreadsheet does to a SIRET that it takes for a number, if no digit was lost. */
function siretDigits(cell: string): string {
  return cell
    .replace(/^(\d)[.,](\d{13})0*E\+?13$/i, '$1$2')
    .replace(/[.,]00?$|,(?=\d{3})/g, '')
    .replace(/^\d{12,13}$/, (digits) => digits.padStart(14, '0'));
}

/** A faulty detail is named and left out. Only a missing name costs the whole row. */
export function readClientRow(cells: Cells): ClientRow {
  const messages: string[] = [];
  if (Object.keys(cells).length === 0) return { client: null, messages };

  function read<Value>(
    label: string,
    field: z.ZodType<Value>,
    text?: string,
    input: unknown = text,
  ): Value | null {
    if (!text) return null;
    const checked = field.safeParse(input, IN_FRENCH);
    if (checked.success) return checked.data;
    const cause = SCIENTIFIC_NOTATION.test(text)
      ? ROUNDED_BY_SPREADSHEET
      : checked.error.issues[0]?.message;
    messages.push(`${label} « ${truncate(text, { length: 80, omission: '…' })} ». ${cause}`);
    return null;
  }

  const identity = identityOf(cells);
  if (!identity.name)
    return { client: null, messages: ['Le nom manque : cette ligne est ignorée.'] };
  const name = read('Nom', FIELDS.name, identity.name);
  if (!name) return { client: null, messages };

  if (identity.type === 'private' && (cells.siret || cells.vatNumber))
    messages.push('Ce client est noté particulier : son SIRET et son numéro de TVA sont ignorés.');
  const business = identity.type === 'company' ? cells : {};
  // A SIREN column maps to the same field, so the longest value is the SIRET.
  const siret = maxBy(business.siret ?? [], (cell) => cell.length);
  const vatNumber = read('Numéro de TVA', FIELDS.vatNumber, business.vatNumber?.[0]);
  const addressCells = selectAddressCells(cells);
  if (cells.street && cells.billingStreet && !isEqual(cells.street, cells.billingStreet)) {
    const keptAddress = truncate(addressText(addressCells), { length: 80, omission: '…' });
    messages.push(`Cette ligne a deux adresses. Seule «\u00a0${keptAddress}\u00a0» est gardée.`);
  }
  const address = readAddress(addressCells, vatNumber ? countryOfVatNumber(vatNumber) : 'FR');
  const client = {
    type: identity.type,
    name,
    phone: read('Téléphone', FIELDS.phone, selectPhone(cells)),
    email: read('E-mail', FIELDS.email, splitList(cells.email)[0]),
    address: read('Adresse', FIELDS.address, addressText(addressCells), address),
    siret: read('SIRET', FIELDS.siret, siret, siret && siretDigits(siret)),
    vatNumber,
    contactName: read('Contact', FIELDS.contactName, identity.contactName),
    billingEmail: read('E-mail de facturation', FIELDS.billingEmail, cells.billingEmail?.[0]),
  };
  return { client, messages };
}
