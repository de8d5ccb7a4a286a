import { z } from 'zod';
import { element, xmlDocument } from '../../../src/rendering/xml';

const NAMESPACE = 'urn:un:unece:uncefact:data:standard';
const CODES = {
  received: '202',
  approved: '205',
  disputed: '207',
  refused: '210',
  rejected: '213',
};

export const BuyerStatus = z.object({
  number: z.string(),
  status: z.enum(['received', 'approved', 'disputed', 'refused', 'rejected']),
  reasonCode: z.string().optional(),
  comment: z.string().optional(),
});
export type BuyerStatus = z.infer<typeof BuyerStatus>;

/** The CDAR message in which the buyer's side answers an invoice. */
export function buyerStatusXml({ number, status, reasonCode, comment }: BuyerStatus): string {
  const subject = element('a:ReferenceReferencedDocument', [
    element('a:IssuerAssignedID', number),
    element('a:ProcessConditionCode', CODES[status]),
    element('a:SpecifiedDocumentStatus', [
      element('a:ReasonCode', reasonCode),
      element('a:IncludedNote', element('a:Content', comment, { languageID: 'fr' })),
    ]),
  ]);
  return xmlDocument(
    element(
      'CrossDomainAcknowledgementAndResponse',
      [
        element('ExchangedDocument', element('a:ID', `${number}-${status}`)),
        element('AcknowledgementDocument', subject),
      ],
      {
        xmlns: `${NAMESPACE}:CrossDomainAcknowledgementAndResponse:100`,
        'xmlns:a': `${NAMESPACE}:ReusableAggregateBusinessInformationEntity:100`,
      },
    ),
  );
}
