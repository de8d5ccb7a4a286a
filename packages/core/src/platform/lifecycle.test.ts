import { expect, test } from 'vitest';
import { standingAfter } from './lifecycle';

const DEPOSITED = { status: 'deposited', reason: null, depositedAt: '2027-09-14T10:00:00.000Z' };
const event = (code, fields = {}) => ({ code, at: '2027-09-14T11:00:00.000Z', ...fields });

test.each([
  [['202'], 'received'],
  [['202', '207', '205'], 'approved'],
  [['205', '203'], 'approved'],
  [['210', '205'], 'refused'],
  [['213'], 'rejected'],
  [['299'], 'deposited'],
])('events %j leave an invoice %s', (codes, status) => {
  const events = codes.map((code) => event(code));
  expect(standingAfter(DEPOSITED, events).status).toBe(status);
});

test('the rejection of an earlier attempt does not mark the new one', () => {
  const earlier = event('213', { at: '2027-09-14T09:59:00.000Z' });
  expect(standingAfter(DEPOSITED, [earlier])).toEqual({ status: 'deposited', reason: null });
});

test('an unknown reason code is not shown, and the comment is', () => {
  const refusal = event('210', { reasonCode: 'AUTRE', comment: 'Course annulée' });
  expect(standingAfter(DEPOSITED, [refusal]).reason).toBe('Course annulée');
});
