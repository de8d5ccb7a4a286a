import { routes } from '@vtc/core/contract/routes';
import { defaultTaxSettings } from '@vtc/core/declarations/tax-settings';
import type { Command } from '../../sync/command';

export const changeTaxSettingsCommand: Command<typeof routes.changeTaxSettings, 'taxSettings'> = {
  route: routes.changeTaxSettings,
  kind: 'taxSettings',
  label: 'Modification de votre situation fiscale',
  apply: (settings, { params, body }) => ({
    ...(settings ?? defaultTaxSettings(params.id)),
    ...body,
  }),
};

export const saveTakingsCommand: Command<typeof routes.saveOutsideTakings, 'outsideTakings'> = {
  route: routes.saveOutsideTakings,
  kind: 'outsideTakings',
  label: 'Recettes hors application',
  apply: (_, { params, body }) => ({ ...body, id: params.id }),
};

export const deleteTakingsCommand: Command<typeof routes.deleteOutsideTakings, 'outsideTakings'> = {
  route: routes.deleteOutsideTakings,
  kind: 'outsideTakings',
  label: 'Suppression de recettes hors application',
  apply: () => null,
};
