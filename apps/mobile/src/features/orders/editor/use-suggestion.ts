import type { PriceBasis } from '@vtc/core/money/price';
import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import type { OrderForm } from './order-form';

interface Suggestion {
  /** An empty string clears the field. Undefined leaves it unchanged. */
  value: string | undefined;
  priceBasis?: PriceBasis;
  /** A value copied from another ride, which `value` may replace. */
  staleValue?: string | null;
}

/** Keeps field `name` on the latest suggestion, unless the driver has typed another value. */
export function useSuggestion(
  { getValues, setValue, clearErrors }: OrderForm,
  name: 'fare' | 'distanceMeters',
  { value, priceBasis, staleValue }: Suggestion,
): void {
  const previous = useRef({ value, priceBasis, staleValue });
  useEffect(() => {
    if (value === undefined || isEqual({ value, priceBasis, staleValue }, previous.current)) return;
    const fieldValue = getValues(name);
    if (!fieldValue || fieldValue === previous.current.value || fieldValue === staleValue) {
      setValue(name, value);
      if (priceBasis) setValue('priceBasis', priceBasis);
      clearErrors(name);
    }
    previous.current = { value, priceBasis, staleValue };
  }, [value, priceBasis, staleValue, name, getValues, setValue, clearErrors]);
}
