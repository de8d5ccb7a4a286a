import { type Route, requestSchemaOf, Upload } from '@vtc/core/contract/route';
import { cloneDeep, mapValues } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { expect } from 'vitest';
import { z } from 'zod';
import { A_COMPANY_PROFILE, A_HOTEL, A_MONDAY_MORNING } from './examples';

const AWKWARD_TEXTS = [
  'Gare de Lyon',
  'a\u0000b',
  'a\ud800b',
  'a\uffff\u0085\u202eb',
  '👩‍👩‍👧 مرحبا 東京',
  `'); -- %_\\ $1 (["`,
  ']]><a href="x">&amp;',
  '=1+1\r\nBcc: a@client.example',
  '__proto__',
  'constructor',
];

const DAYS = ['2027-03-15', '2027-03-15', '2027-01-01', '2028-02-29', '1900-01-01', '2999-12-31'];
const INSTANTS = [
  A_MONDAY_MORNING,
  '2027-03-14T09:00:00Z',
  '2027-10-31T02:30:00.123456789+02:00',
  '1970-01-01T00:00:00+23:59',
  '1970-01-01T00:00:00Z',
  '2899-12-31T23:59:59Z',
  '2899-12-31T23:59:59-23:59',
];

/** Values for the fields whose rule, such as a checksum, JSON Schema cannot express. */
const KNOWN_VALUES: [RegExp, string[]][] = [
  [/siret/i, [A_HOTEL.siret, A_COMPANY_PROFILE.siret]],
  [/iban/i, [A_COMPANY_PROFILE.iban]],
  [/phone/i, [A_HOTEL.phone, '+44 20 7946 0000']],
  [/vatNumber/i, ['FR11123456782', 'US123456789']],
  [/vtcRegistration/i, [A_COMPANY_PROFILE.vtcRegistration]],
  [/postcode/i, ['75001', '20000', '97300', '97400']],
  [/country/i, ['FR', 'FR', 'US']],
  [/^code$/, ['123456', 'K7QM2XWD']],
];

export const MALFORMED_VALUES = [
  ...[undefined, null, true, -1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, [], [null], [[]], {}],
  ...[
    '',
    ' ',
    '0',
    '-1.x',
    '2027-02-30',
    '0000-01-01T00:00:00Z',
    '9'.repeat(99),
    'x'.repeat(5_000),
  ],
  ...AWKWARD_TEXTS,
];

/** Gives the ids that may stand in a field. */
type IdsFor = (part: string, field: string) => fc.Arbitrary<string>;

function extremeText(schema, field: string) {
  const known = KNOWN_VALUES.find(([name]) => name.test(field))?.[1];
  const formatted = { date: DAYS, 'date-time': INSTANTS, email: [A_HOTEL.email] }[schema.format];
  if (known ?? formatted) return fc.constantFrom(...(known ?? formatted));
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  return fc.constantFrom(...AWKWARD_TEXTS, 'W'.repeat(schema.maxLength ?? 1_000));
}

function extremeNumber({ minimum, exclusiveMinimum = 0, maximum = 1e308, multipleOf = 1 }) {
  const least = minimum ?? exclusiveMinimum + multipleOf;
  return fc.constantFrom(least, least + 1, maximum);
}

/** Values at the edges of what a JSON Schema allows. */
function extreme(schema, path: string[], idsFor: IdsFor): fc.Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => extreme(choice, path, idsFor)));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.format === 'uuid') return idsFor(path[0], path.at(-1));

  switch (schema.type) {
    case 'object':
      return fc.record(
        mapValues(schema.properties ?? {}, (each, name) => extreme(each, [...path, name], idsFor)),
        { requiredKeys: schema.required ?? [], noNullPrototype: true },
      );
    case 'array':
      return fc
        .tuple(
          extreme(schema.items, path, idsFor),
          fc.constantFrom(schema.minItems ?? 0, 1, 1, 1, schema.maxItems ?? 2),
        )
        .map(([item, length]) => Array(length).fill(item));
    case 'string':
      return extremeText(schema, path.at(-1));
    case 'integer':
    case 'number':
      return extremeNumber(schema);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

const FILES = fc
  .tuple(
    fc.constantFrom('', 'PK\x03\x04', '\x89PNG\r\n\x1a\n', '\xff\xfe', 'Nom;SIRET\n'),
    fc.uint8Array({ minLength: 1 }),
  )
  .map(([start, rest]) => Buffer.concat([Buffer.from(start, 'latin1'), rest]));

const drawsByFile = new Map<unknown, number>();

/** Different at each call, and the same at each run, whichever files ran before. */
export function draw<Value>(values: fc.Arbitrary<Value>, numRuns: number) {
  const file = expect.getState().testPath;
  const draws = (drawsByFile.get(file) ?? 0) + 1;
  drawsByFile.set(file, draws);
  return fc.sample(values, {
    numRuns,
    unbiased: true,
    seed: fc.readConfigureGlobal().seed + draws,
  });
}

/** Up to `most` requests that pass the route's schema, and so reach its rules. */
export function validRequests(route: Route, idsFor: IdsFor, most: number) {
  if (route.body === Upload) return draw(FILES, most).map((body) => ({ body }));
  const schema = requestSchemaOf(route);
  const requests = extreme(
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
    [],
    idsFor,
  );
  const valid = [];
  for (let tries = 0; tries < 200 && valid.length < most; tries += 1) {
    valid.push(...draw(requests, most).filter((request) => schema.safeParse(request).success));
  }
  if (valid.length === 0) throw new Error(`${route.path} has a field that KNOWN_VALUES lacks`);
  return valid.slice(0, most);
}

/** Every value in a request, at any depth, with its path. Of a list, only the first item. */
export function fieldsOf(value, path = []) {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return [];
  return Object.entries(Array.isArray(value) ? value.slice(0, 1) : value).flatMap(
    ([key, inner]) => [{ path: [...path, key], value: inner }, ...fieldsOf(inner, [...path, key])],
  );
}

export const withField = (request, path, value) => set(cloneDeep(request), path, value);
