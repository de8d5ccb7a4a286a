import { expect, test } from 'vitest';
import { anOrder } from '../../test/example-orders';
import { LIMITS } from '../contract/limits';
import { addExtra } from './add-extra';

const PARKING = { label: 'Parking', quantity: 1, unitPrice: 4_00 };
const TOLL = { ...PARKING, id: '00000000-0000-4000-8000-0000000000e1', label: 'Péage' };

test('an extra is appended to those of the order', () => {
  expect(addExtra(anOrder({ extras: [PARKING] }), TOLL).value.extras).toEqual([PARKING, TOLL]);
});

test('adding the same extra id twice changes nothing', () => {
  const order = anOrder({ extras: [TOLL] });

  expect(addExtra(order, TOLL).value).toEqual(order);
});

test('an extra above the limit per order is rejected', () => {
  const order = anOrder({ extras: Array(LIMITS.extrasPerOrder).fill(PARKING) });

  expect(addExtra(order, TOLL).error.code).toBe('invalid_input');
});
