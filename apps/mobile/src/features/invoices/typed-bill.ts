import { type Refusal, toProblem } from '@vtc/core/contract/problems';
import type { Bill } from '@vtc/core/invoices/invoice';
import type { Cents } from '@vtc/core/money/cents';
import { Price } from '@vtc/core/money/price';
import type { Result } from 'neverthrow';
import { z } from 'zod';
import { typedAmount } from '../../forms/typed-values';

/** A money field judged by the server's own rule, and refused in the server's own words. */
export function typedBill(rule: (gross: Cents) => Result<Bill, Refusal>): z.ZodType<Bill, string> {
  return typedAmount(Price).transform((gross, check) => {
    const bill = rule(gross);
    if (bill.isOk()) return bill.value;
    check.addIssue(toProblem(bill.error).detail);
    return z.NEVER;
  });
}
