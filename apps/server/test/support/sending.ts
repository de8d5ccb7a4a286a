import { randomUUID } from 'node:crypto';
import { err } from 'neverthrow';
import { vi } from 'vitest';

export const anAddress = (domain = 'client.example') => `${randomUUID()}@${domain}`;

export const mail = (driver, document, fields = {}) =>
  driver.api.createMailing({ body: { id: randomUUID(), documentId: document.id, ...fields } });

export async function runJobsWithRelayDown({ context: { mailer }, runJobs }) {
  const outage = vi.spyOn(mailer, 'send').mockResolvedValue(err('unavailable'));
  await runJobs();
  outage.mockRestore();
}
