import type { Instant } from '@vtc/core/calendar/instant';
import type { LifecycleEvent } from '@vtc/core/platform/lifecycle';
import { XMLParser } from 'fast-xml-parser';
import { fromThrowable } from 'neverthrow';
import { z } from 'zod';

const LONGEST_COMMENT = 500;
const REPEATED = [
  'AcknowledgementDocument',
  'ReferenceReferencedDocument',
  'SpecifiedDocumentStatus',
  'Reason',
  'IncludedNote',
  'Content',
];

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  isArray: (name) => REPEATED.includes(name),
});

const Detail = z.object({
  ReasonCode: z.string().optional(),
  Reason: z.array(z.string()).default([]),
  IncludedNote: z.array(z.object({ Content: z.array(z.string()).default([]) })).default([]),
});

const Subject = z.object({
  IssuerAssignedID: z.string(),
  ProcessConditionCode: z.string().regex(/^\d+$/),
  SpecifiedDocumentStatus: z.array(Detail).default([]),
});

const Message = z.object({
  CrossDomainAcknowledgementAndResponse: z.object({
    AcknowledgementDocument: z.array(z.object({ ReferenceReferencedDocument: z.array(Subject) })),
  }),
});

const parseMessage = fromThrowable((xml: string) => Message.parse(parser.parse(xml)));

function eventOf(subject: z.infer<typeof Subject>, at: Instant): LifecycleEvent {
  const [detail] = subject.SpecifiedDocumentStatus;
  const comment = detail?.IncludedNote[0]?.Content[0] ?? detail?.Reason[0];
  return {
    documentNumber: subject.IssuerAssignedID,
    at,
    code: subject.ProcessConditionCode,
    reasonCode: detail?.ReasonCode ?? null,
    comment: comment?.slice(0, LONGEST_COMMENT) ?? null,
  };
}

/** The events of a CDAR message. One that cannot be read has none, so it holds up no other. */
export function readLifecycle(xml: string, at: Instant): LifecycleEvent[] {
  return parseMessage(xml)
    .map((message) => message.CrossDomainAcknowledgementAndResponse.AcknowledgementDocument)
    .unwrapOr([])
    .flatMap((document) => document.ReferenceReferencedDocument)
    .map((subject) => eventOf(subject, at));
}
