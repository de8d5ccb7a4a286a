import type { ServedFile } from '../../http/handlers';
import { plainPage } from '../../http/plain-page';
import type { LegalText } from './legal-texts';

export function legalPage({ title, sections }: LegalText): ServedFile {
  const body = Object.entries(sections).map(
    ([heading, text]) => `<h2>${heading}</h2><p>${text}</p>`,
  );
  return plainPage(title, body.join('\n'));
}
