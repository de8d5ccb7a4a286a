import { Handover, type HandoverStatus, NewHandover } from '../../handovers/handover';
import { problemKind } from '../problem-kind';
import type { Routes } from '../route';

export const handoverRoutes = {
  handOver: {
    method: 'POST',
    path: '/v1/handovers',
    summary: 'Offer a ride to one partner, named by their driver id.',
    access: 'premium',
    body: NewHandover,
    answer: Handover,
  },
  acceptHandover: {
    method: 'POST',
    path: '/v1/handovers/:id/accept',
    summary: 'Take an offered ride. The answer’s `orderId` is the partner’s own copy.',
    answer: Handover,
  },
  refuseHandover: {
    method: 'POST',
    path: '/v1/handovers/:id/refuse',
    summary: 'Turn down an offered ride.',
    answer: Handover,
  },
  withdrawHandover: {
    method: 'POST',
    path: '/v1/handovers/:id/withdraw',
    summary: 'Take back an offer that has had no answer.',
    answer: Handover,
  },
  acknowledgeHandover: {
    method: 'POST',
    path: '/v1/handovers/:id/acknowledge',
    summary: 'Say that the driver has seen what became of a handover.',
    answer: Handover,
  },
} as const satisfies Routes;

type Closed = Exclude<HandoverStatus, 'pending'>;

const WHY_CLOSED: Record<Closed, string> = {
  accepted: 'Cette course a déjà été acceptée.',
  refused: 'Cette course a déjà été refusée.',
  withdrawn: 'Cette proposition a été retirée.',
  expired: 'Cette proposition a expiré.',
  cancelled: 'Cette course a été annulée.',
  returned: 'Cette course a été acceptée, puis rendue.',
};

export const handoverProblems = {
  handover_not_found: problemKind(404, 'Cette proposition n’existe plus.'),
  handover_closed: problemKind(
    422,
    ({ handoverStatus }: { handoverStatus: Closed }) => WHY_CLOSED[handoverStatus],
  ),
  partnership_required: problemKind(422, 'Ce chauffeur ne fait pas partie de vos partenaires.'),
  ride_already_started: problemKind(
    422,
    'L’heure de cette course est passée : elle ne peut plus être confiée.',
  ),
  ride_already_handed: problemKind(
    422,
    'Cette course vous a été confiée : si vous ne pouvez plus l’assurer, annulez-la pour la rendre.',
  ),
  deposit_prevents_transfer: problemKind(
    422,
    'Un acompte a été facturé pour cette course : choisissez « Je garde le client », ou annulez l’acompte par un avoir.',
  ),
};
