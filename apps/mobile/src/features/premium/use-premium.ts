import type { UseQueryResult } from '@tanstack/react-query';
import type { Problem } from '@vtc/core/contract/problems';
import { routes } from '@vtc/core/contract/routes';
import { type Entitlement, grantsPremium } from '@vtc/core/premium/entitlement';
import { useNow } from '../../data/use-now';
import { useServerQuery } from '../../data/use-server-query';
import { navigate } from '../../navigation/navigate';

interface Premium {
  isPremium: boolean;
  /** Runs `action`, or opens the paywall with `reason`, a whole sentence. */
  ifPremium(reason: string, action: () => void): void;
}

export const useEntitlement = (): UseQueryResult<Entitlement, Problem> =>
  useServerQuery(routes.getEntitlement, {}, { keep: true });

export function usePremium(): Premium {
  const { data: entitlement } = useEntitlement();
  const now = useNow();
  const isPremium = entitlement !== undefined && grantsPremium(entitlement, now);
  return {
    isPremium,
    ifPremium: (reason, action) => (isPremium ? action() : navigate('Paywall', { reason })),
  };
}
