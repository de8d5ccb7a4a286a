import { z } from 'zod';
import { problemKind } from '../problem-kind';
import { type Routes, Upload } from '../route';

/** Above any phone's ordinary photograph. */
export const MOST_LOGO_MEGAPIXELS = 50;

/** The PNG that documents carry, as a `data:` URL. Null when the driver has none. */
const Logo = z.object({ image: z.string().nullable() });
export type Logo = z.infer<typeof Logo>;

export const logoRoutes = {
  getLogo: { method: 'GET', path: '/v1/logo', summary: 'The driver’s logo.', answer: Logo },
  saveLogo: {
    method: 'PUT',
    path: '/v1/logo',
    summary: 'Set the logo of future documents from a PNG, JPEG or WebP file.',
    body: Upload,
    answer: Logo,
  },
  removeLogo: {
    method: 'DELETE',
    path: '/v1/logo',
    summary: 'Remove the logo. Documents already issued keep theirs.',
    answer: Logo,
  },
} as const satisfies Routes;

export const logoProblems = {
  logo_not_an_image: problemKind(
    422,
    'Ce fichier n’est pas une image PNG, JPEG ou WebP. Choisissez-en un autre.',
  ),
  logo_damaged: problemKind(
    422,
    'Cette image est abîmée ou incomplète. Enregistrez-la de nouveau, puis réessayez.',
  ),
  logo_too_many_pixels: problemKind(
    422,
    `Cette image est trop grande : la limite est de ${MOST_LOGO_MEGAPIXELS} millions de pixels.`,
  ),
};
