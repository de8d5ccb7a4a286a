import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

const REPEATED =
  /^(Invoice|Transactions|TaxSub[tT]otal|SubTotals|ApplicableTradeTax|SpecifiedDocumentCharacteristic)$/;
const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  textNodeName: 'text',
  parseTagValue: false,
  htmlEntities: true,
  isArray: (name) => REPEATED.test(name),
});

export const readXml = (base64: string) => parser.parse(Buffer.from(base64, 'base64'));

const Day = z.string().regex(/^20\d{6}$/);
const Moment = z.string().regex(/^20\d{12}$/);
const Amount = z
  .string()
  .regex(/^-?\d+(\.\d{1,2})?$/)
  .transform(Number);
const Rate = z
  .string()
  .transform(Number)
  .pipe(z.literal([0, 2.1, 5.5, 8.5, 10, 20]));
const Siren = z.string().regex(/^\d{9}$/);
const Period = z
  .object({ StartDate: Day, EndDate: Day })
  .refine((period) => period.EndDate > period.StartDate);

const addsUp = (total: number, parts: number[]) =>
  Math.abs(parts.reduce((left, part) => left - part, total)) <= 0.01 * parts.length;

const party = (schemeId: string, text: z.ZodString, role: string) =>
  z.object({
    Id: z.object({ schemeId: z.literal(schemeId), text }),
    Name: z.string(),
    RoleCode: z.literal(role),
  });

const Company = z
  .object({
    CompanyId: z.object({ schemeId: z.enum(['0002', '0223', '0227']), text: z.string().max(18) }),
    TaxRegistrationId: z.object({ qualifyingId: z.literal('VAT') }).optional(),
  })
  .refine((company) => company.CompanyId.schemeId === '0227' || company.TaxRegistrationId, 'G2.33');

const TaxCategory = z.union([
  z.object({ Code: z.literal('S'), Percent: Rate }),
  z.object({
    Code: z.literal('E'),
    TaxExemptionReason: z.string(),
    TaxExemptionReasonCode: z.string(),
  }),
]);

const ReportedInvoice = z
  .object({
    ID: z.string().regex(/^[\w +/-]{1,35}$/),
    IssueDate: Day,
    TypeCode: z.enum(['380', '381', '386', '503']),
    BusinessProcess: z.object({ TypeID: z.literal('urn.cpro.gouv.fr:1p0:ereporting') }),
    ReferencedDocument: z.unknown().optional(),
    Seller: Company,
    Buyer: Company,
    MonetaryTotal: z.object({ TaxExclusiveAmount: Amount }),
    TaxSubTotal: z.array(z.object({ TaxableAmount: Amount, TaxAmount: Amount, TaxCategory })),
  })
  .refine((sale) => ['380', '386'].includes(sale.TypeCode) || sale.ReferencedDocument, 'G1.32')
  .refine(
    (sale) =>
      addsUp(
        sale.MonetaryTotal.TaxExclusiveAmount,
        sale.TaxSubTotal.map((part) => part.TaxableAmount),
      ),
    'G1.53',
  );

const DayOfSales = z
  .object({
    Date: Day,
    CategoryCode: z.enum(['TLB1', 'TPS1', 'TNT1', 'TMA1']),
    TaxExclusiveAmount: Amount,
    TaxTotal: Amount,
    TaxSubtotal: z.array(z.object({ TaxPercent: Rate, TaxableAmount: Amount, TaxTotal: Amount })),
  })
  .refine(
    (day) =>
      addsUp(
        day.TaxExclusiveAmount,
        day.TaxSubtotal.map((part) => part.TaxableAmount),
      ),
    'G1.53',
  )
  .refine(
    (day) =>
      addsUp(
        day.TaxTotal,
        day.TaxSubtotal.map((part) => part.TaxTotal),
      ),
    'G1.53',
  );

const SubTotals = z.array(z.object({ TaxPercent: Rate, Amount }));
const Payments = z.array(z.object({ Payment: z.object({ Date: Day, SubTotals }) })).optional();

const Report = z
  .object({
    ReportDocument: z.object({
      Id: z.string().regex(/^[\w +/-]{1,50}$/),
      IssueDateTime: z.object({ DateTimeString: Moment }),
      TypeCode: z.enum(['IN', 'RE']),
      Sender: party('0238', z.string().length(4), 'WK'),
      Issuer: party('0002', Siren, 'SE'),
    }),
    TransactionsReport: z
      .object({
        ReportPeriod: Period,
        Invoice: z.array(ReportedInvoice).optional(),
        Transactions: z.array(DayOfSales).optional(),
      })
      .optional(),
    PaymentsReport: z
      .object({ ReportPeriod: Period, Invoice: Payments, Transactions: Payments })
      .optional(),
  })
  .refine((report) => !report.TransactionsReport !== !report.PaymentsReport, 'G6.29');

const Collection = z.object({
  ProcessConditionCode: z.literal('212'),
  ReceiptDateTime: z.object({ DateTimeString: z.object({ text: Moment }) }),
  IssuerTradeParty: z.object({ GlobalID: z.object({ schemeID: z.literal('0002'), text: Siren }) }),
  SpecifiedDocumentStatus: z.object({
    SpecifiedDocumentCharacteristic: z.array(
      z.object({
        TypeCode: z.literal('MEN'),
        ValueAmount: z.object({ text: Amount }),
        ValuePercent: Rate,
      }),
    ),
  }),
});

const RULES: Record<string, z.ZodType> = {
  'Factur-X': z.string().refine((base64) => atob(base64).startsWith('%PDF-'), 'not a PDF'),
  FRR: z.preprocess(readXml, z.object({ Report })),
  CDAR: z.preprocess(
    readXml,
    z.object({
      CrossDomainAcknowledgementAndResponse: z.object({
        AcknowledgementDocument: z.object({ ReferenceReferencedDocument: Collection }),
      }),
    }),
  ),
};

/** The official rules that the XML schemas leave unchecked. Undefined if the file follows them. */
export function brokenRules(flowSyntax: string, base64: string): string | undefined {
  const { error } = (RULES[flowSyntax] ?? z.never()).safeParse(base64);
  return error && z.prettifyError(error);
}
