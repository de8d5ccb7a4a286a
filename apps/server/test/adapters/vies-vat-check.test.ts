import { err, ok } from 'neverthrow';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { viesVatCheck } from '../../src/adapters/vat-check/vies-vat-check';
import { OUTAGES, startLocalService } from '../support/local-service';

/** The numbers of the Commission's own test service. */
const ERRORS = {
  201: 'INVALID_INPUT',
  301: 'MS_UNAVAILABLE',
  401: 'IP_BLOCKED',
  600: 'MS_MAX_CONCURRENT_REQ',
};
let requests: object[];
let warnings: string[];

const vies = await startLocalService((http) =>
  http.post('/check-vat-number', ({ body }) => {
    requests.push(body);
    const error = ERRORS[body.vatNumber];
    return error
      ? { actionSucceed: false, errorWrappers: [{ error }] }
      : { ...body, valid: body.vatNumber === '100', name: '---' };
  }),
);
const aCheck = (timeoutMs?: number) =>
  viesVatCheck({ baseUrl: vies.url, timeoutMs, warn: (message) => warnings.push(message) });

beforeEach(() => {
  [requests, warnings, vies.outage] = [[], [], null];
});
afterAll(() => vies.close());

test.each([
  ['DE100', ok(true), []],
  ['DE200', ok(false), []],
  ['DE201', ok(false), []],
  ['DE301', err('unavailable'), []],
  ['DE600', err('unavailable'), []],
  ['DE401', err('unavailable'), ['VIES answered IP_BLOCKED']],
])('%s gives %j', async (vatNumber, answer, warned) => {
  expect(await aCheck().validate(vatNumber)).toEqual(answer);
  expect(warnings).toEqual(warned);
});

test('a number is sent apart from its prefix, and only once', async () => {
  const check = aCheck();
  await check.validate('EL100');
  await check.validate('EL100');
  expect(requests).toEqual([{ countryCode: 'EL', vatNumber: '100' }]);
});

test.each(OUTAGES)('an outage (%s) is not an answer', async (outage) => {
  vies.outage = outage;
  expect(await aCheck(100).validate('DE100')).toEqual(err('unavailable'));
});
