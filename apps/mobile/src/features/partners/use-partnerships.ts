import type { UseQueryResult } from '@tanstack/react-query';
import type { Problem } from '@vtc/core/contract/problems';
import { routes } from '@vtc/core/contract/routes';
import type { Partnership } from '@vtc/core/partners/partnership';
import { useServerQuery } from '../../data/use-server-query';

export const CHECK_PAPERS =
  'Vérifiez la carte professionnelle, l’assurance et l’inscription au registre VTC de votre partenaire.';

export const usePartnerships = (): UseQueryResult<{ partnerships: Partnership[] }, Problem> =>
  useServerQuery(routes.listPartnerships, {}, { keep: true });

export const partnerName = ({ business, email }: Partnership): string => business?.name ?? email;

export const awaitsMyAnswer = ({ status, invitedBy }: Partnership): boolean =>
  status === 'invited' && invitedBy === 'partner';
