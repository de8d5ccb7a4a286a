import { z } from 'zod';
import type { DayRange } from '../../calendar/calendar-day';
import { formatDay } from '../../calendar/format-dates';
import { ExportRequest } from '../../exports/export-request';
import { problemKind } from '../problem-kind';
import { Download, type Routes } from '../route';

/** A ZIP is made as it is downloaded, so its size can only be estimated. */
export const ZipLink = z.object({ url: z.string(), estimatedBytes: z.int() });
export type ZipLink = z.infer<typeof ZipLink>;

export const exportRoutes = {
  createExport: {
    method: 'POST',
    path: '/v1/exports',
    summary: 'A short-lived link to the invoices, credit notes and journals of a period.',
    access: 'premium',
    body: ExportRequest,
    answer: ZipLink,
  },
  downloadExport: {
    method: 'GET',
    path: '/v1/export-files/:token',
    summary: 'The ZIP behind an export’s link.',
    access: 'public',
    answer: Download,
  },
} as const satisfies Routes;

export const exportProblems = {
  nothing_to_export: problemKind(
    422,
    ({ from, to, hasPayments }: DayRange & { hasPayments: boolean }) => {
      const advice = hasPayments
        ? 'Cochez «\u00a0Journal des encaissements\u00a0» pour exporter les paiements de cette période.'
        : 'Choisissez une autre période.';
      return `Aucune facture ni aucun avoir du ${formatDay(from)} au ${formatDay(to)}. ${advice}`;
    },
  ),
};
