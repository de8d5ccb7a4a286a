import type { PriceBasis } from '@vtc/core/money/price';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useRef } from 'react';
import type { OrderForm } from './order-form';
import { usePriceBasisSetter } from './use-price-basis-setter';
import { useTypedRoute } from './use-typed-route';

interface Suggestion {
  /** An empty string clears the field. Undefined leaves it unchanged. */
  value: string | undefined;
  priceBasis?: PriceBasis;
  /** Whether `value` may replace one that was prefilled for another route. */
  replacesStalePrefill: boolean;
}

/** Keeps field `name` on the latest suggestion, unless the driver has typed another value. */
export function useSuggestion(
  form: OrderForm,
  name: 'fare' | 'distanceMeters',
  { value, priceBasis, replacesStalePrefill }: Suggestion,
): void {
  const setPriceBasis = usePriceBasisSetter(form);
  const addresses = useTypedRoute(form).map(({ address }) => address);
  const prefill = form.getValues('prefills')[name];
  const isStale = replacesStalePrefill && !isEqual(addresses, prefill.addresses);
  const current = { value, priceBasis, isStale };
  const previous = useRef(current);

  useEffect(() => {
    if (value === undefined || isEqual(current, previous.current)) return;
    const replaceableValues = ['', previous.current.value, isStale && prefill.value];
    previous.current = current;
    if (!replaceableValues.includes(form.getValues(name) ?? '')) return;

    form.setValue(name, value);
    form.setValue(`prefills.${name}`, { value, addresses });
    if (priceBasis) setPriceBasis(priceBasis);
    form.clearErrors(name);
    previous.current = { ...current, isStale: false };
  });
}
