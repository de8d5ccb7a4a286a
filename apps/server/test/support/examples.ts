/** 10:00 in Paris. */
export const A_MONDAY_MORNING = '2027-03-15T09:00:00.000Z';

export const A_COMPANY_PROFILE = {
  legalName: 'Exemple Transport',
  legalForm: 'SASU',
  siret: '12345678200010',
  shareCapital: 1_000_00,
  rcsCity: 'Paris',
  address: { street: '1 rue Exemple', postcode: '75001', city: 'Paris', country: 'FR' },
  phone: '06 39 98 00 01',
  vtcRegistration: 'EVTC075270001',
  vatRate: 10_00,
  perKmRate: 2_00,
  minFare: 25_00,
  iban: 'FR7699999000011234567890152',
  insurance: {
    insurer: 'Assurances Exemple',
    contact: '2 rue Fictive, 79000 Niort',
    policyNumber: 'RC-0001',
    coverage: 'France',
  },
} as const;

export const A_PASSENGER = {
  type: 'private',
  name: 'Anaïs Exemple',
  phone: '06 39 98 00 12',
} as const;

export const A_HOTEL = {
  type: 'company',
  name: 'Hôtel de l’Étoile Exemple',
  siret: '11122233700011',
  address: { street: '8 avenue Fictive', postcode: '75008', city: 'Paris', country: 'FR' },
  phone: '01 99 00 12 34',
  email: 'conciergerie@hotel.example',
} as const;
