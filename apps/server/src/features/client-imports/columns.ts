import { cleanLine } from '@vtc/core/text/clean-text';
import { searchWords } from '@vtc/core/text/search-words';
import { compact, findKey, maxBy, uniq } from 'es-toolkit';

/** How far down the header may sit, under titles and blank rows. */
export const HEADER_SEARCH_ROWS = 30;
const MOST_COLUMNS = 200;

/** The ways in which people and tools write that a cell is empty. */
const BLANK = /^([^\p{L}\p{N}]*|#?n\/a|null|néant|non renseignée?)$/iu;
const SPACE_OR_FULL_WIDTH = /[\s\uff01-\uff5e]/g;

const FILLERS = new Set(
  'd de du des l la n no num numero number client clients customer value'.split(' '),
);

/** Matched against a title's words, run together and without fillers or a trailing number. */
const TITLES = {
  // Before `company`: « Nom / Raison sociale » heads people as well as firms.
  fullName:
    /^(noms?(et)?prenoms?|prenoms?(et)?noms?|nomcomplet|nom(ou)?raisonsociale|(raisonsociale|societe)(ou)?nom|nomousociete|(full|display)name|intitule|passager)$/,
  company:
    /^(nom)?(societe|entreprise|raisonsociale|denomination(sociale)?)$|^(company|organi[sz]ation|business)(name)?$/,
  lastName: /^(noms?(famille)?|(last|family|sur)?name)$/,
  firstName: /^(prenoms?|(first|given)name)$/,
  contactName: /^((pre)?nom)?(contact|interlocuteur)(name|principal)?$/,
  type: /^(type|categorie|nature|statut)$/,
  billingEmail: /^(adresse)?(e?mail|courriel)facturation$|^billingemail$/,
  email:
    /^(adresse|contact)?(e?mails?|courriel|mel|electronique)(address|contact|principal|pro|perso)?$/,
  phone:
    /^(tel|telephones?|portable|mobile|gsm|fixe)(portable|mobile|fixe|contact|principal|pro|professionnel|perso|domicile|bureau)?$|^(mobile|cell|home|work|business|primary)?phone$/,
  street:
    /^(complement|billing)?(adresse|address|rue|voie|street)(postale|complete|facturation|ligne|line|suite|address|1street)?$/,
  postcode: /^(billing|address1)?(codepostale?|cp|zip(code)?|post(al)?code)(facturation)?$/,
  city: /^(billing|address1)?(ville|commune|localite|city|town)(facturation)?$/,
  country: /^(billing|address1|code)?(pays|country)(facturation|code)?$/,
  siret: /^(code)?(sire[nt](ou)?){1,2}$/,
  vatNumber: /^(identifiant)?(tva(intra(com|communautaire)?)?|vat(id)?)$/,
};

const SECOND_STREET_LINE = /compl[eé]ment|suite|[2-9]/i;
const BILLING_COLUMNS = {
  street: 'billingStreet',
  postcode: 'billingPostcode',
  city: 'billingCity',
  country: 'billingCountry',
} as const;
type AddressColumn = keyof typeof BILLING_COLUMNS;
type Column = keyof typeof TITLES | (typeof BILLING_COLUMNS)[AddressColumn];

const NAMING_COLUMNS: (Column | undefined)[] = [
  'company',
  'fullName',
  'lastName',
  'firstName',
  'contactName',
];

export type Table = string[][];

export interface Header {
  index: number;
  columns: (Column | undefined)[];
}

/** The filled cells of one row. A file may have several columns of a kind, such as two phones. */
export type Cells = Partial<Record<Column, string[]>>;

function columnOf(title: string): Column | undefined {
  const words = searchWords(cleanLine(title.slice(0, 100)).replace(/\(.*\)/, ''));
  const key = words
    .filter((word) => !FILLERS.has(word))
    .join('')
    .replace(/\d$/, '');
  // « Client » heads the names, but « N° client » heads another tool's ids.
  if (key === '') return /^(clients?|customer)$/.test(words.join('')) ? 'fullName' : undefined;
  return findKey(TITLES, (pattern) => pattern.test(key));
}

const isAddressColumn = (column?: Column): column is AddressColumn =>
  column !== undefined && column in BILLING_COLUMNS;

/**
 * In a file with a main and a billing address, gives the billing one its own columns. A postcode,
 * city or country with a plain title belongs to the nearest street on its left.
 */
function markBillingColumns(columns: Header['columns'], titles: string[]): Header['columns'] {
  const isBilling = (index: number): boolean => /facturation|billing/i.test(titles[index] ?? '');
  const streetIndexes = [...columns.keys()].filter(
    (index) => columns[index] === 'street' && !SECOND_STREET_LINE.test(titles[index] ?? ''),
  );
  if (streetIndexes.every(isBilling) || !streetIndexes.some(isBilling)) return columns;

  return columns.map((column, index) => {
    const streetIndex = streetIndexes.findLast((candidate) => candidate <= index) ?? index;
    const isBillingColumn = isBilling(index) || isBilling(streetIndex);
    return isAddressColumn(column) && isBillingColumn ? BILLING_COLUMNS[column] : column;
  });
}

function readHeader(titles: string[], index: number): Header {
  const columns = titles.slice(0, MOST_COLUMNS).map(columnOf);
  return { index, columns: markBillingColumns(columns, titles) };
}

const breadthOf = ({ columns }: Header): number => uniq(compact(columns)).length;

/** The row that names the most columns. On a tie, the lower: a title such as « Clients » is above. */
export function findHeader(table: Table): Header | undefined {
  const candidates = table
    .slice(0, HEADER_SEARCH_ROWS)
    .map(readHeader)
    .filter(({ columns }) => columns.some((column) => NAMING_COLUMNS.includes(column)));
  return maxBy(candidates.reverse(), breadthOf);
}

/** Tells which sheet of a workbook, or which separator of a text, gives the list of clients. */
export function countKnownColumns(table: Table): number {
  const header = findHeader(table);
  return header ? breadthOf(header) : 0;
}

/** Spreadsheets protect text as `="0639980012"` or `'+33…`. */
function plainValue(cell: string): string {
  const plain = cell.replace(SPACE_OR_FULL_WIDTH, (character) => character.normalize('NFKC'));
  const value = cleanLine(plain).replace(/^=?"([^"]*)"$|^'(?=[\d=+@-])/, '$1');
  return BLANK.test(value) ? '' : value;
}

export function cellsByColumn(header: Header, row: string[]): Cells {
  const cells: Cells = {};
  header.columns.forEach((column, index) => {
    const value = column && plainValue(row[index] ?? '');
    if (column && value) cells[column] = [...(cells[column] ?? []), value];
  });
  return cells;
}
