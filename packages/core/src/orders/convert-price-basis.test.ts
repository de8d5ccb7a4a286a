import { expect, test } from 'vitest';
import { aRide, aSeller } from '../../test/billing-examples';
import { convertExtra } from './convert-price-basis';

test.each([
  [120, 1_25, 'net', 'gross', 165_00],
  [3, 5_00, 'gross', 'net', 13_64],
])(
  '%i × %i cents %s converts to one %s unit of %i',
  (quantity, unitPrice, priceBasis, targetBasis, expected) => {
    const extra = { label: 'Supplément', quantity, unitPrice };

    const converted = convertExtra(extra, targetBasis, aRide({ priceBasis }), aSeller());

    expect(converted).toMatchObject({ quantity: 1, unitPrice: expected });
  },
);
