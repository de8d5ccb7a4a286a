import type { Instant } from '@vtc/core/calendar/instant';
import type { Pdf } from '../text/face';
import { element, type Xml, type XmlContent } from '../xml';

const FILE_NAME = 'factur-x.xml';
const NAMESPACE = 'urn:factur-x:pdfa:CrossIndustryDocument:invoice:1p0#';
const PROPERTIES = {
  DocumentType: 'INVOICE',
  DocumentFileName: FILE_NAME,
  Version: '1.0',
  ConformanceLevel: 'EN 16931',
};

const resource = (...content: XmlContent[]): Xml =>
  element('rdf:li', content, { 'rdf:parseType': 'Resource' });

const declaration = (property: string): Xml =>
  resource(
    element('pdfaProperty:name', property),
    element('pdfaProperty:valueType', 'Text'),
    element('pdfaProperty:category', 'external'),
    element('pdfaProperty:description', `The ${property} of the embedded invoice`),
  );

const SCHEMA = resource(
  element('pdfaSchema:schema', 'Factur-X PDFA Extension Schema'),
  element('pdfaSchema:namespaceURI', NAMESPACE),
  element('pdfaSchema:prefix', 'fx'),
  element('pdfaSchema:property', element('rdf:Seq', Object.keys(PROPERTIES).map(declaration))),
);

/** The Factur-X properties, and their schema: PDF/A accepts no metadata that is not declared. */
const METADATA = [
  element(
    'rdf:Description',
    Object.entries(PROPERTIES).map(([property, value]) => element(`fx:${property}`, value)),
    { 'rdf:about': '', 'xmlns:fx': NAMESPACE },
  ),
  element('rdf:Description', element('pdfaExtension:schemas', element('rdf:Bag', SCHEMA)), {
    'rdf:about': '',
    'xmlns:pdfaExtension': 'http://www.aiim.org/pdfa/ns/extension/',
    'xmlns:pdfaSchema': 'http://www.aiim.org/pdfa/ns/schema#',
    'xmlns:pdfaProperty': 'http://www.aiim.org/pdfa/ns/property#',
  }),
];

export function attachFacturX(pdf: Pdf, xml: Buffer, issuedAt: Instant): void {
  const attachment = {
    name: FILE_NAME,
    type: 'text/xml',
    relationship: 'Alternative' as const,
    description: 'Factur-X',
    creationDate: new Date(issuedAt),
    modifiedDate: new Date(issuedAt),
  };
  pdf.file(xml, attachment);
  for (const { markup } of METADATA) pdf.appendXML(markup);
}
