import { freeInvoicesLeft } from '@vtc/core/premium/free-tier';
import { useLocalQuery } from '../../data/use-local-query';
import { usePremium } from '../premium/use-premium';
import { useToday } from '../profile/use-profile';
import { countIssuedInMonth } from './queries';

/** Null when there is no limit to speak of. */
export function useFreeInvoicesLeft(): number | null {
  const today = useToday();
  const { isPremium } = usePremium();
  const issued = useLocalQuery(['issued-in-month', today], (db) => countIssuedInMonth(db, today));
  return isPremium || issued.data === undefined ? null : freeInvoicesLeft(issued.data);
}
