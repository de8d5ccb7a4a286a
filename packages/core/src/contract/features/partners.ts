import { z } from 'zod';
import { Invitation, Partnership } from '../../partners/partnership';
import { problemKind } from '../problem-kind';
import { Done, type Routes } from '../route';

export const partnerRoutes = {
  listPartnerships: {
    method: 'GET',
    path: '/v1/partnerships',
    summary: 'The driver’s partners, and the invitations sent and received.',
    answer: z.object({ partnerships: z.array(Partnership) }),
  },
  invitePartner: {
    method: 'POST',
    path: '/v1/partnerships',
    summary: 'Invite the driver registered under an e-mail address, or accept their invitation.',
    access: 'premium',
    body: Invitation,
    answer: Partnership,
  },
  acceptPartnership: {
    method: 'POST',
    path: '/v1/partnerships/:id/accept',
    summary: 'Accept an invitation.',
    answer: Partnership,
  },
  removePartnership: {
    method: 'DELETE',
    path: '/v1/partnerships/:id',
    summary: 'Decline or withdraw an invitation, or end a partnership. Accepted rides stand.',
    answer: Done,
  },
} as const satisfies Routes;

export const partnerProblems = {
  partner_not_found: problemKind(
    404,
    'Aucun chauffeur n’est inscrit avec cette adresse. Demandez à votre confrère celle de son compte.',
  ),
  partnership_not_found: problemKind(404, 'Cette invitation ou ce partenariat n’existe plus.'),
  self_invitation: problemKind(422, 'C’est votre propre adresse : indiquez celle d’un confrère.'),
  already_invited: problemKind(422, 'Vous avez déjà invité ce chauffeur.'),
  already_partners: problemKind(422, 'Ce chauffeur est déjà votre partenaire.'),
};
