import { Address, splitAddressLine } from '@vtc/core/identifiers/address';
import { VatNumber } from '@vtc/core/identifiers/vat-number';
import type { Company } from '@vtc/core/lookups/company';
import { properCase } from '@vtc/core/text/proper-case';
import { compact } from 'es-toolkit';
import { z } from 'zod';

const MASK = /\[(NON-DIFFUSIBLE|PROTÉGÉ)\]/;

/** By the first digits of INSEE's « catégorie juridique ». The first match wins. */
const LEGAL_FORMS = [
  ['1', 'EI'],
  ['3', 'Société étrangère'],
  ['5202', 'SNC'],
  ['5485', 'SELARL'],
  ['54', 'SARL'],
  ['55', 'SA'],
  ['56', 'SA'],
  ['5785', 'SELAS'],
  ['57', 'SAS'],
  ['62', 'GIE'],
  ['6540', 'SCI'],
  ['65', 'Société civile'],
  ['7', 'Organisme public'],
  ['92', 'Association'],
  ['93', 'Fondation'],
] as const;

const Unmasked = z
  .string()
  .nullish()
  .transform((text) => (text && !MASK.test(text) ? text : null));

const Establishment = z.object({
  siret: Unmasked,
  adresse: Unmasked,
  /** Set for an establishment abroad, whose address may still look French. */
  libelle_pays_etranger: Unmasked,
  etat_administratif: Unmasked,
});

/** A company as the official search gives it. A local data set holds the same records. */
export const RegisterEntry = z.object({
  siren: z.string(),
  nom_complet: Unmasked,
  nom_raison_sociale: Unmasked,
  nature_juridique: Unmasked,
  etat_administratif: Unmasked,
  tva: z.array(VatNumber).catch([]),
  siege: Establishment.nullish(),
  matching_etablissements: z.array(Establishment).nullish(),
});
export type RegisterEntry = z.infer<typeof RegisterEntry>;

function addressOf(oneLine: string | null): Address | null {
  const address = Address.safeParse({ ...splitAddressLine(oneLine ?? ''), country: 'FR' }).data;
  if (!address) return null;
  return { ...address, street: properCase(address.street), city: properCase(address.city) };
}

/** The entry's establishments, each with its own address: those that matched, then the head office. */
export function establishmentsOf(entry: RegisterEntry): Company[] {
  // A sole trader has only `nom_complet`, which appends birth and trade names in brackets.
  const name = entry.nom_raison_sociale ?? entry.nom_complet?.replace(/ \(.*\)$/, '') ?? null;
  const company = {
    name: name && properCase(name),
    legalForm:
      LEGAL_FORMS.find(([start]) => entry.nature_juridique?.startsWith(start))?.[1] ?? null,
    vatNumber: entry.tva[0] ?? null,
  };
  return compact([...(entry.matching_etablissements ?? []), entry.siege]).flatMap(
    ({ siret, adresse, libelle_pays_etranger, etat_administratif }) => {
      const isClosed = etat_administratif === 'F' || entry.etat_administratif === 'C';
      const address = libelle_pays_etranger ? null : addressOf(adresse);
      return siret ? { ...company, siret, address, isClosed } : [];
    },
  );
}

/** What a search by name offers for one company. */
export const firstOpenEstablishment = (entry: RegisterEntry): Company | undefined =>
  establishmentsOf(entry).find(({ isClosed }) => !isClosed);
