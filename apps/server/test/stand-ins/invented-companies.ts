/** In the format of the official company search. None of them exists. */
export const INVENTED_COMPANIES = [
  {
    siren: '123456782',
    nom_complet: 'EXEMPLE TRANSPORT',
    nature_juridique: '5710',
    tva: ['FR11123456782'],
    siege: { siret: '12345678200010', adresse: '1 RUE EXEMPLE 75001 PARIS' },
    matching_etablissements: [
      { siret: '12345678200010', adresse: '1 RUE EXEMPLE 75001 PARIS' },
      { siret: '12345678200028', adresse: '8 QUAI FICTIF 69002 LYON' },
    ],
  },
  {
    siren: '111222337',
    nom_complet: 'HOTEL DE L’ETOILE EXEMPLE',
    nature_juridique: '5710',
    tva: ['FR21111222337'],
    siege: { siret: '11122233700011', adresse: '8 AVENUE FICTIVE 75008 PARIS' },
  },
  {
    siren: '222333445',
    nom_complet: 'AGENCE EXEMPLE VOYAGES',
    nature_juridique: '5499',
    tva: ['FR23222333445'],
    siege: {
      siret: '22233344500013',
      adresse: '14 BOULEVARD IMAGINAIRE 92100 BOULOGNE-BILLANCOURT',
    },
  },
  {
    siren: '333444552',
    nom_complet: 'KARIM EXEMPLE',
    nature_juridique: '1000',
    siege: { siret: '33344455200017', adresse: '3 ALLEE INVENTEE 93100 MONTREUIL' },
  },
  {
    siren: '444555668',
    nom_complet: 'ATELIER EXEMPLE FERME',
    nature_juridique: '5499',
    etat_administratif: 'C',
    siege: {
      siret: '44455566800011',
      adresse: '5 RUE SUPPOSEE 59000 LILLE',
      etat_administratif: 'F',
    },
  },
  {
    siren: '555666775',
    nom_complet: '[NON-DIFFUSIBLE]',
    nature_juridique: '1000',
    siege: { siret: '55566677500013', adresse: '[NON-DIFFUSIBLE]' },
  },
];

/** Well formed, and in no register. */
export const UNKNOWN_SIRET = '98765432400019';
