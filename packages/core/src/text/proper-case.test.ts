import { expect, test } from 'vitest';
import { properCase } from './proper-case';

test.each([
  ['KARIM EXEMPLE', 'Karim Exemple'],
  ['HOTEL DE L’ETOILE EXEMPLE', 'Hôtel de l’Étoile Exemple'],
  ["L'ATELIER D'ANAÏS", "L'Atelier d'Anaïs"],
  ['BOULOGNE-BILLANCOURT', 'Boulogne-Billancourt'],
  ['LA SEYNE-SUR-MER', 'La Seyne-sur-Mer'],
  ['12 B AVENUE GEORGE V', '12 B Avenue George V'],
  ['ZAC DU PARC 3 BIS ALLEE LOUIS XIV BAT D', 'ZAC du Parc 3 bis Allée Louis XIV Bat D'],
  ['SAS ABC VTC 2A', 'SAS ABC VTC 2A'],
  ['MINH LE', 'Minh Le'],
  ['eXemple VOYAGES', 'eXemple VOYAGES'],
])('%s is written %s', (capitals, written) => {
  expect(properCase(capitals)).toBe(written);
});
