import { useEffect, useRef } from 'react';
import type { OrderForm } from './order-form';

/** Keeps a field on the latest suggestion, unless the driver has typed something else in it. */
export function useSuggestion(
  { getValues, setValue, clearErrors }: OrderForm,
  name: 'fare' | 'distanceMeters',
  suggestion: string,
): void {
  const previous = useRef(suggestion);
  useEffect(() => {
    if (suggestion === '' || suggestion === previous.current) return;
    const typed = getValues(name);
    if (!typed || typed === previous.current) {
      setValue(name, suggestion);
      clearErrors(name);
    }
    previous.current = suggestion;
  }, [suggestion, name, getValues, setValue, clearErrors]);
}
