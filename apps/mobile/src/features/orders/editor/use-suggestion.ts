import type { PriceBasis } from '@vtc/core/money/price';
import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import type { OrderForm } from './order-form';

/** Keeps a field on the latest suggestion, unless the driver has typed something else in it. */
export function useSuggestion(
  { getValues, setValue, clearErrors }: OrderForm,
  name: 'fare' | 'distanceMeters',
  suggestion: string,
  priceBasis?: PriceBasis,
): void {
  const previous = useRef({ suggestion, priceBasis });
  useEffect(() => {
    if (suggestion === '' || isEqual({ suggestion, priceBasis }, previous.current)) return;
    const typed = getValues(name);
    if (!typed || typed === previous.current.suggestion) {
      setValue(name, suggestion);
      if (priceBasis) setValue('priceBasis', priceBasis);
      clearErrors(name);
    }
    previous.current = { suggestion, priceBasis };
  }, [suggestion, priceBasis, name, getValues, setValue, clearErrors]);
}
