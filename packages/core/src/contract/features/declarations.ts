import { z } from 'zod';
import { OutsideTakings, TakingsFields } from '../../declarations/outside-takings';
import { TaxSettings, TaxSettingsChanges } from '../../declarations/tax-settings';
import { YearlyBook } from '../../declarations/yearly-book';
import { problemKind } from '../problem-kind';
import { Done, Download, type Routes } from '../route';

export const declarationRoutes = {
  changeTaxSettings: {
    method: 'PATCH',
    path: '/v1/tax-settings/:id',
    summary: 'Change the given tax settings. Their id is the driver’s.',
    body: TaxSettingsChanges,
    answer: TaxSettings,
  },
  saveOutsideTakings: {
    method: 'PUT',
    path: '/v1/outside-takings/:id',
    summary: 'Add or replace a total earned outside the app.',
    body: TakingsFields,
    answer: OutsideTakings,
  },
  deleteOutsideTakings: {
    method: 'DELETE',
    path: '/v1/outside-takings/:id',
    summary: 'Remove a total earned outside the app, if it is still there.',
    answer: Done,
  },
  linkToYearlyBook: {
    method: 'POST',
    path: '/v1/yearly-books',
    summary: 'A short-lived link to a year’s receipts book or ledger archive.',
    body: YearlyBook,
    answer: z.object({ url: z.string() }),
  },
  downloadYearlyBook: {
    method: 'GET',
    path: '/v1/yearly-book-files/:token',
    summary: 'The file behind a yearly book’s link.',
    access: 'public',
    isBulk: true,
    answer: Download,
  },
} as const satisfies Routes;

export const declarationProblems = {
  tax_settings_not_found: problemKind(404, 'Ces réglages ne sont pas ceux de votre compte.'),
};
