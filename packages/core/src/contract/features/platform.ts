import { z } from 'zod';
import { PlatformAccess, VatReturns } from '../../platform/connection';
import { Transmission } from '../../platform/transmission';
import { problemKind } from '../problem-kind';
import type { Routes } from '../route';

export const platformRoutes = {
  getPlatformAccess: {
    method: 'GET',
    path: '/v1/platform',
    summary: 'The approved e-invoicing platform on offer, and whether the driver has opted in.',
    answer: PlatformAccess,
  },
  connectPlatform: {
    method: 'PUT',
    path: '/v1/platform/connection',
    summary: 'Send what is issued or collected from now on, or change the VAT-return frequency.',
    body: z.object({ vatReturns: VatReturns }),
    answer: PlatformAccess,
  },
  disconnectPlatform: {
    method: 'DELETE',
    path: '/v1/platform/connection',
    summary: 'Opt out. What was issued or collected until now is still sent.',
    answer: PlatformAccess,
  },
  retryTransmission: {
    method: 'POST',
    path: '/v1/transmissions/:id/retry',
    summary: 'Try again after a rejection, or for a buyer who was missing from the directory.',
    answer: Transmission,
  },
} as const satisfies Routes;

export const platformProblems = {
  platform_not_offered: problemKind(422, 'Aucune plateforme agréée n’est proposée pour le moment.'),
  transmission_not_found: problemKind(404, 'Cet envoi n’existe pas.'),
  transmission_not_retryable: problemKind(422, 'Cet envoi ne peut pas être relancé.'),
  transmissions_under_way: problemKind(
    422,
    'Vos derniers envois à la plateforme agréée sont en cours. Réessayez dans quelques minutes, ou arrêtez d’abord la transmission dans «\u00a0Facturation électronique\u00a0».',
  ),
};
