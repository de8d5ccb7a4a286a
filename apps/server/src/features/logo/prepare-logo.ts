import { MOST_LOGO_MEGAPIXELS } from '@vtc/core/contract/features/logo';
import type { Refusal } from '@vtc/core/contract/problems';
import { err, type Result, ResultAsync } from 'neverthrow';
import sharp from 'sharp';

/** The letterhead's frame at 300 dots per inch. */
const FRAME = { width: 720, height: 220, fit: 'inside', withoutEnlargement: true } as const;

// A driver's file reaches these three decoders and no other: an SVG, for one, can cost any time.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadPngBuffer', 'VipsForeignLoadJpegBuffer', 'VipsForeignLoadWebpBuffer'],
});

type Unusable = Refusal<'logo_not_an_image' | 'logo_too_many_pixels' | 'logo_damaged'>;

/** A small, upright, opaque sRGB PNG with no metadata, which a PDF/A file can hold as it is. */
export async function prepareLogo(file: Uint8Array): Promise<Result<Buffer, Unusable>> {
  const image = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const size = await image.metadata().catch(() => undefined);
  if (!size) return err({ code: 'logo_not_an_image' });
  if (size.width * size.height > MOST_LOGO_MEGAPIXELS * 1e6)
    return err({ code: 'logo_too_many_pixels' });

  const png = image
    .resize(FRAME)
    .flatten({ background: 'white' })
    .png({ palette: true, effort: 4 });
  return ResultAsync.fromPromise(png.toBuffer(), (): Unusable => ({ code: 'logo_damaged' }));
}
