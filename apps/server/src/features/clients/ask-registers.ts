import type { Instant } from '@vtc/core/calendar/instant';
import type { Client } from '@vtc/core/clients/client';
import { siretVerification, vatVerification } from '@vtc/core/clients/verification';
import type { Company } from '@vtc/core/lookups/company';
import type { Ports } from '../../context';

/** Each answer names its question, since another device may change the client in the meantime. */
export interface Answers {
  register?: { siret: string; company: Company | null };
  vies?: { vatNumber: string; valid: boolean };
}

async function askRegister({ companyLookup }: Ports, client: Client): Promise<Answers['register']> {
  const { siret } = client;
  if (!siret || siretVerification(client) === 'confirmed') return undefined;
  const found = await companyLookup.findBySiret(siret);
  return found.isOk() ? { siret, company: found.value } : undefined;
}

async function askVies({ vatCheck }: Ports, client: Client): Promise<Answers['vies']> {
  const { vatNumber } = client;
  const verification = vatVerification(client);
  if (!vatNumber || !verification || verification === 'confirmed') return undefined;
  const checked = await vatCheck.validate(vatNumber);
  return checked.isOk() ? { vatNumber, valid: checked.value } : undefined;
}

/** Asks about whatever is not confirmed yet. A service that is down gives no answer. */
export async function askRegisters(ports: Ports, client: Client): Promise<Answers> {
  const [register, vies] = await Promise.all([askRegister(ports, client), askVies(ports, client)]);
  return { register, vies };
}

/** The register fills in what is missing, and never overrides what the driver typed. */
export function withAnswers(client: Client, { register, vies }: Answers, now: Instant): Client {
  return {
    ...client,
    ...(register?.siret === client.siret && {
      siretVerified: register.company !== null,
      siretCheckedAt: now,
      address: client.address ?? register.company?.address ?? null,
      legalForm: client.legalForm ?? register.company?.legalForm ?? null,
    }),
    ...(vies?.vatNumber === client.vatNumber && { vatValid: vies.valid }),
  };
}
