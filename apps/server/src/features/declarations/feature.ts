import { routes } from '@vtc/core/contract/routes';
import { ok } from 'neverthrow';
import { onRead, onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { changeTaxSettings } from './change-tax-settings';
import { saveOutsideTakings } from './save-outside-takings';
import { takingsRecords, taxSettingsRecords } from './tables';
import { yearlyBookDownload } from './yearly-book-download';

export const declarationFeature: Feature = {
  handlers: [
    onWrite(routes.changeTaxSettings, (write, { params, body }) =>
      changeTaxSettings(write, params.id, body),
    ),
    onWrite(routes.saveOutsideTakings, (write, { params, body }) =>
      saveOutsideTakings(write, { ...body, id: params.id }),
    ),
    onWrite(routes.deleteOutsideTakings, async (write, { params }) => {
      await takingsRecords.delete(write, params.id);
      return ok({});
    }),
    onRead(
      routes.linkToYearlyBook,
      async (read, { body }, context) =>
        ok({ url: await yearlyBookDownload.linkTo(read, body, context) }),
      { rateLimit: 'exportsPerDriver' },
    ),
    yearlyBookDownload.handler,
  ],
  feeds: { taxSettings: taxSettingsRecords, outsideTakings: takingsRecords },
};
