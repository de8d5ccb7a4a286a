import { APP_NAME } from '@vtc/core/app-name';
import type { ServedFile } from '../../http/handlers';
import type { LegalText } from './legal-texts';

export function legalPage({ title, sections }: LegalText): ServedFile {
  const body = Object.entries(sections).map(
    ([heading, text]) => `<h2>${heading}</h2><p>${text}</p>`,
  );
  const content = `<!doctype html>
<html lang="fr">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title} · ${APP_NAME}</title>
<style>
main { font: 1.0625rem/1.5 system-ui, sans-serif; max-width: 40rem; margin: 2rem auto; padding: 0 0.75rem }
h1 { font-size: 1.6rem; line-height: 1.2 }
h2 { font-size: 1.15rem; margin: 1.75rem 0 -0.75rem }
</style>
<main><h1>${title}</h1>${body.join('\n')}</main>`;
  return { contentType: 'text/html; charset=utf-8', content };
}
