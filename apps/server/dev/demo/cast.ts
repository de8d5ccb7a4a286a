import type { NewClient } from '@vtc/core/clients/client';
import type { ProfileInput } from '@vtc/core/profile/profile';
import type { z } from 'zod';

export const DEMO_PROFILE: z.input<typeof ProfileInput> = {
  legalName: 'Exemple Transport',
  tradeName: 'Simulation, données inventées',
  legalForm: 'SASU',
  siret: '12345678200010',
  shareCapital: 1_500_00,
  rcsCity: 'Paris',
  address: { street: '1 rue Exemple', postcode: '75001', city: 'Paris', country: 'FR' },
  phone: '06 39 98 00 01',
  vtcRegistration: 'EVTC075000000',
  vatRate: 10_00,
  priceBasis: 'gross',
  perKmRate: 2_60,
  minFare: 30_00,
  hourlyRate: 75_00,
  waitingRate: 48_00,
  iban: 'FR7699999000011234567890152',
  insurance: {
    insurer: 'Assurances Exemple',
    contact: '2 rue Fictive, 79000 Niort',
    policyNumber: 'RC-000001',
    coverage: 'France',
  },
  mediator: {
    name: 'Médiation Exemple',
    address: '4 rue Fictive, 75009 Paris',
    website: 'mediation.example',
  },
  vehicle: { model: 'Berline noire', plate: 'AA-000-AA' },
};

export interface DemoClient {
  record: Omit<z.input<typeof NewClient>, 'id'>;
  /** Pickup, drop-off, kilometres and fare in euros. */
  routes: [string, string, number, number][];
  /** For a client billed once a month: how long they take to pay. The others pay in the car. */
  paysAfterDays?: number;
}

const HOTEL = '8 avenue Fictive, Paris 8e';
const ROISSY = 'Aéroport Charles-de-Gaulle, terminal 2E';
const ORLY = 'Aéroport d’Orly, terminal 3';

export const DEMO_CLIENTS: DemoClient[] = [
  {
    record: {
      type: 'company',
      name: 'Hôtel de l’Étoile Exemple',
      siret: '11122233700011',
      phone: '01 99 00 12 34',
      email: 'conciergerie@hotel.example',
      contactName: 'Conciergerie',
    },
    routes: [
      [HOTEL, ROISSY, 31, 120],
      [ORLY, HOTEL, 22, 95],
      [HOTEL, 'Gare du Nord, Paris', 5, 55],
    ],
    paysAfterDays: 20,
  },
  {
    record: {
      type: 'company',
      name: 'Agence Exemple Voyages',
      siret: '22233344500013',
      phone: '01 99 00 56 78',
      email: 'compta@agence.example',
    },
    routes: [
      [ROISSY, 'La Défense, Puteaux', 33, 115],
      ['Gare de Lyon, Paris', 'Château de Versailles', 27, 98],
    ],
    paysAfterDays: 65,
  },
  {
    record: {
      type: 'private',
      name: 'Anaïs Exemple',
      phone: '06 39 98 00 12',
      email: 'anais@client.example',
    },
    routes: [['12 rue Imaginaire, Neuilly-sur-Seine', ORLY, 26, 72]],
  },
  {
    record: { type: 'private', name: 'Marc Fictif', phone: '06 39 98 00 27' },
    routes: [['Gare Montparnasse, Paris', '5 allée Inventée, Saint-Cloud', 13, 45]],
  },
  {
    record: {
      type: 'private',
      name: 'Emily Sample',
      phone: '+44 20 7946 0000',
      email: 'emily@client.example',
      language: 'en',
    },
    routes: [
      ['Gare du Nord, Paris', 'Place Vendôme, Paris', 4, 40],
      ['Place Vendôme, Paris', ROISSY, 29, 110],
    ],
  },
];

export const DEMO_GUESTS = [
  'M. Modèle',
  'Mme Ejemplo',
  'Mr Sample',
  'Famille Beispiel',
  'Mme Esempio',
];
