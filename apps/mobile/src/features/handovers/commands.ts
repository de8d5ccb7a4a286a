import { routes } from '@vtc/core/contract/routes';
import type { Command } from '../../sync/command';

export const acknowledgeCommand: Command<typeof routes.acknowledgeHandover, 'handover'> = {
  route: routes.acknowledgeHandover,
  kind: 'handover',
  label: 'Avis marqué comme lu',
  apply: (handover) => handover && { ...handover, needsAttention: false },
};
