import { z } from 'zod';
import { problemKind } from '../problem-kind';
import { Download, type Routes } from '../route';

/** A booking proof has no Factur-X file. */
const DocumentLinks = z.object({ pdf: z.string(), facturx: z.string().optional() });
export type DocumentLinks = z.infer<typeof DocumentLinks>;

export const documentRoutes = {
  getDocumentLinks: {
    method: 'GET',
    path: '/v1/documents/:id/links',
    summary: 'Short-lived links to the files of an invoice, a credit note or an order’s proof.',
    answer: DocumentLinks,
  },
  downloadDocument: {
    method: 'GET',
    path: '/v1/document-files/:token',
    summary: 'The PDF or the Factur-X XML behind a signed link.',
    access: 'public',
    answer: Download,
  },
  getPaidCopyLink: {
    method: 'GET',
    path: '/v1/invoices/:id/paid-copy',
    summary: 'A short-lived link to a duplicate of a paid invoice that states its last payment.',
    answer: DocumentLinks,
  },
  downloadPaidCopy: {
    method: 'GET',
    path: '/v1/paid-copies/:token',
    summary: 'The PDF of a paid copy behind a signed link.',
    access: 'public',
    answer: Download,
  },
} as const satisfies Routes;

export const documentProblems = {
  document_not_found: problemKind(404, 'Ce document est introuvable.'),
  invoice_not_paid: problemKind(422, 'Seule une facture payée en totalité peut être acquittée.'),
};
