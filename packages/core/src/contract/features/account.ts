import { LegalArchive } from '../../account/legal-archive';
import { Done, Download, type Routes } from '../route';
import { ZipLink } from './exports';

export const FULL_COPY_FILE_NAME = 'copie-de-mes-donnees.zip';

export const accountRoutes = {
  createFullCopy: {
    method: 'POST',
    path: '/v1/account/copies',
    summary:
      'A short-lived link to all of the driver’s records and documents. It needs no Premium.',
    answer: ZipLink,
  },
  downloadFullCopy: {
    method: 'GET',
    path: '/v1/account/copy-files/:token',
    summary: 'The ZIP behind a full copy’s link.',
    access: 'public',
    answer: Download,
  },
  getLegalArchive: {
    method: 'GET',
    path: '/v1/account/archive',
    summary: 'What would be kept, and until when, if the account were deleted.',
    answer: LegalArchive,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/v1/account',
    summary: 'Erases all but the legal archive. It is safe to repeat.',
    answer: Done,
  },
} as const satisfies Routes;

export const accountProblems = {};
