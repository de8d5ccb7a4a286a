import { routes } from '@vtc/core/contract/routes';
import { ok } from 'neverthrow';
import { onRead, onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { asLogo, currentLogo } from './current-logo';
import { removeLogo } from './remove-logo';
import { saveLogo } from './save-logo';

export const logoFeature: Feature = {
  handlers: [
    onRead(routes.getLogo, async (read) => ok(asLogo(await currentLogo(read)))),
    onRead(routes.saveLogo, ({ caller }, { body }, context) => saveLogo(context, caller, body), {
      rateLimit: 'uploadsPerDriver',
    }),
    onWrite(routes.removeLogo, removeLogo),
  ],
};
