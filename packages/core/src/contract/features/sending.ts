import { z } from 'zod';
import { Mailing, NewMailing } from '../../sending/mailing';
import { problemKind } from '../problem-kind';
import { Done, Download, type Routes } from '../route';

export const sendingRoutes = {
  createMailing: {
    method: 'POST',
    path: '/v1/mailings',
    summary: 'E-mail a document to its client, or a reminder of an invoice’s balance.',
    body: NewMailing,
    answer: Mailing,
  },
  getClientLink: {
    method: 'GET',
    path: '/v1/documents/:id/client-link',
    summary: 'The link that a client holds to a document, if there is one.',
    answer: z.object({ url: z.string().nullable() }),
  },
  createClientLink: {
    method: 'POST',
    path: '/v1/documents/:id/client-link',
    summary: 'A link to a document for its client. It stays the same until it is revoked.',
    answer: z.object({ url: z.string() }),
  },
  revokeClientLink: {
    method: 'DELETE',
    path: '/v1/documents/:id/client-link',
    summary: 'Revoke the client’s link to a document.',
    answer: Done,
  },
  openClientLink: {
    method: 'GET',
    path: '/d/:token',
    summary: 'The PDF behind a client’s link, or a page that says that the link is dead.',
    access: 'public',
    answer: Download,
  },
} as const satisfies Routes;

export const sendingProblems = {
  recipient_required: problemKind(
    422,
    'Ce client n’a pas d’adresse e-mail\u00a0: indiquez-en une.',
  ),
  nothing_to_remind: problemKind(422, 'Il ne reste rien à régler\u00a0: la relance est inutile.'),
};
