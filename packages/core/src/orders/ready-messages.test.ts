import { expect, test } from 'vitest';
import { anOrder } from '../../test/example-orders';
import { readyMessage } from './ready-messages';

const profile = {
  legalName: 'Exemple Transport',
  tradeName: null,
  timeZone: 'Europe/Paris',
  vehicle: { model: 'Berline noire', plate: 'AA-000-AA' },
};

test('a confirmation in English spells out the month, and names the car and its plate', () => {
  expect(
    readyMessage('confirmed', { order: anOrder(), profile, language: 'en' }).split('\n'),
  ).toEqual([
    'Hello, your ride on 15 March 2027 at 10:00 is confirmed.',
    'Pickup: Gare de Lyon, Paris',
    'Car: Berline noire, AA-000-AA',
    'Exemple Transport',
  ]);
});

test('a message leaves out the car when the profile has none', () => {
  const facts = { order: anOrder(), profile: { ...profile, vehicle: null }, language: 'fr' };
  expect(readyMessage('arrived', facts).split('\n')).toEqual([
    'Bonjour, je suis sur place et je vous attends.',
    'Lieu : Gare de Lyon, Paris',
    'Exemple Transport',
  ]);
});
