import { Instant } from '@vtc/core/calendar/instant';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Acknowledgement, PlatformFailure } from '../../ports/approved-platform';
import { readJson, type ServiceReply } from '../http';

export const UNAVAILABLE: PlatformFailure = { code: 'unavailable' };

const NOT_COMPLIANT = 'Le fichier n’a pas passé les contrôles de la plateforme';
const TOO_LARGE = 'Le fichier est trop volumineux';

// Error codes and messages are each platform's own, and often English, so the status decides.
const FINAL_STATUSES = new Map([
  [400, NOT_COMPLIANT],
  [403, 'Votre entreprise n’est pas encore inscrite auprès de la plateforme'],
  [404, 'La plateforme ne retrouve pas votre entreprise ou cet envoi'],
  [413, TOO_LARGE],
  [422, NOT_COMPLIANT],
]);

const REASONS = new Map([
  ['AlreadyExistingFlow', 'La plateforme a déjà reçu ce fichier'],
  ['ChecksumMismatch', 'Le fichier a été abîmé pendant l’envoi'],
  ['FileSizeExceeded', TOO_LARGE],
  ['InvalidSchema', 'Le format du fichier n’est pas accepté'],
  ['InvoiceLCAmountError', 'Le montant encaissé ne correspond pas à la facture'],
]);

const GATEWAY_STATUSES = [403, 404];
const PlatformError = z.object({ errorCode: z.string() });

/** A firewall's or a gateway's page, or a maintenance notice, says nothing about the request. */
function isFromPlatform(reply: ServiceReply): boolean {
  if (reply.status < 300) return !reply.headers.get('content-type')?.startsWith('text/html');
  return !GATEWAY_STATUSES.includes(reply.status) || readJson(reply, PlatformError).isOk();
}

export function failureOf(reply: ServiceReply): PlatformFailure | null {
  if (!isFromPlatform(reply)) return UNAVAILABLE;
  if (reply.status < 300) return null;
  const reason = FINAL_STATUSES.get(reply.status);
  return reason ? { code: 'denied', reason } : UNAVAILABLE;
}

export const PostedFlow = z.object({ flowId: z.string(), submittedAt: Instant });
export type PostedFlow = z.infer<typeof PostedFlow>;

export const FlowPage = z.object({
  results: z.array(PostedFlow).default([]),
  nextCursor: z.string().nullish(),
});

export const CheckedFlow = PostedFlow.extend({
  acknowledgement: z.object({
    status: z.enum(['Pending', 'Ok', 'Error']),
    details: z.array(z.object({ reasonCode: z.string() })).default([]),
  }),
}).transform(({ submittedAt, acknowledgement: { status, details } }): Acknowledgement => {
  if (status === 'Pending') return { code: 'pending' };
  if (status === 'Ok') return { code: 'accepted', submittedAt };
  const reasons = uniq(details.flatMap(({ reasonCode }) => REASONS.get(reasonCode) ?? []));
  return { code: 'rejected', reason: reasons.join(' – ') || NOT_COMPLIANT };
});

const DirectoryLine = z.object({
  addressingIdentifier: z.string(),
  siret: z.string().nullish(),
  directoryLineStatus: z.string().nullish(),
});
export type DirectoryLine = z.infer<typeof DirectoryLine>;

export const DirectoryPage = z.object({
  results: z.array(DirectoryLine).default([]),
  /** -1 when the platform has not counted. */
  totalNumberOfResults: z.number().default(-1),
});
