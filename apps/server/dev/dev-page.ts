import { APP_NAME } from '@vtc/core/app-name';
import { escape as escapeHtml } from 'es-toolkit';

/** A form that posts its fields, as JSON, to one of the controls. */
export function controlForm(
  path: string,
  action: string,
  fields: Record<string, string> = {},
): string {
  const inputs = Object.entries(fields).map(
    ([name, value]) =>
      `<label>${name} <input name="${name}" value="${escapeHtml(value)}" size="38"></label> `,
  );
  return `<form action="${path}">${inputs.join('')}<button>${action}</button> <output></output></form>`;
}

export function devPage(sections: string[]): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<meta name="color-scheme" content="light dark">
<title>${APP_NAME} dev controls</title>
<style>body { font: 16px/1.5 system-ui; max-width: 46rem; margin: 2rem auto; padding: 0 1rem } pre { white-space: pre-wrap }</style>
<h1>${APP_NAME} dev controls</h1>
${sections.join('\n')}
<script>
addEventListener('submit', async (event) => {
  event.preventDefault();
  const form = event.target;
  const body = JSON.stringify(Object.fromEntries(new FormData(form)));
  const reply = await fetch(form.action, { method: 'POST', headers: { 'content-type': 'application/json' }, body });
  form.querySelector('output').value = await reply.text();
});
</script>`;
}
