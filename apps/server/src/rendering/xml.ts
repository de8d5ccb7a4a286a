import { cleanParagraphs } from '@vtc/core/text/clean-text';
import { escape as escapeMarkup } from 'es-toolkit';

/** Markup that is safe to write as it is. A plain string is always text, and gets escaped. */
export interface Xml {
  readonly markup: string;
}

/** What is false, null, undefined or empty is left out, so `value && element(…)` reads naturally. */
export type XmlContent = Xml | string | false | null | undefined | readonly XmlContent[];

/** Most values are codes and figures, with nothing to clean or escape. */
const PLAIN = /^[\w.:-]*$/;

const escapeXml = (text: string): string =>
  PLAIN.test(text) ? text : escapeMarkup(cleanParagraphs(text));

function markupOf(content: XmlContent): string {
  if (!content) return '';
  if (typeof content === 'string') return escapeXml(content);
  return 'markup' in content
    ? content.markup
    : content.reduce<string>((markup, part) => markup + markupOf(part), '');
}

/** An element with nothing in it is not written: e-invoicing rules forbid empty elements. */
export function element(
  name: string,
  content: XmlContent,
  attributes: Record<string, string> = {},
): Xml {
  const inner = markupOf(content);
  let opening = name;
  for (const key in attributes) opening += ` ${key}="${markupOf(attributes[key])}"`;
  return { markup: inner && `<${opening}>${inner}</${name}>` };
}

export const xmlDocument = (root: Xml): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n${root.markup}\n`;
