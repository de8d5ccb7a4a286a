import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { SERVER_QUERIES } from '../../data/query-client';
import { type Action, useAction } from '../../data/use-action';
import { usePorts, useWorkspace } from '../../session/contexts';
import { useToast } from '../../ui/toast';
import { purchaseFlows } from './purchase-flows';

export function useMonthlyPrice(): UseQueryResult<string> {
  return useQuery({ queryKey: ['monthly-price'], queryFn: usePorts().purchases.monthlyPrice });
}

export function usePurchase(
  flow: 'subscribe' | 'restore',
  onSubscribed?: () => void,
): Action & { awaitsApproval: boolean } {
  const { session, queryClient } = useWorkspace();
  const toast = useToast();
  const [awaitsApproval, setAwaitsApproval] = useState(false);
  const action = useAction(purchaseFlows(usePorts().purchases, session)[flow], {
    async onDone(outcome) {
      setAwaitsApproval(outcome === 'pending');
      if (outcome !== 'subscribed') return;
      await queryClient.invalidateQueries({ queryKey: [SERVER_QUERIES] });
      toast('Premium est activé.');
      onSubscribed?.();
    },
  });
  return { ...action, awaitsApproval };
}
