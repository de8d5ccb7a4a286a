import { expect, test } from 'vitest';
import { z } from 'zod';
import { createSchemaResolver } from './schema-resolver';

const Label = z.string().trim().min(1, 'Libellé manquant.').min(3, 'Libellé trop court.');
const resolver = createSchemaResolver(z.object({ extras: z.array(z.object({ label: Label })) }));
const resolveLabels = (...labels) =>
  resolver({ extras: labels.map((label) => ({ label })) }, undefined, { fields: {} });

test('valid values are returned as the schema outputs them', () => {
  expect(resolveLabels(' Péage ')).toEqual({
    values: { extras: [{ label: 'Péage' }] },
    errors: {},
  });
});

test('a nested field gets its first error', () => {
  expect(resolveLabels('Péage', '').errors.extras[1].label.message).toBe('Libellé manquant.');
});
