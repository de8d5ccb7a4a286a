import { randomUUID } from 'node:crypto';
import type { Route } from '@vtc/core/contract/route';
import { routes } from '@vtc/core/contract/routes';
import { kebabCase, sortBy } from 'es-toolkit';
import fc from 'fast-check';

/** The whole contract. Deletions come last, and the account's last of all, to leave the others something to find. */
export const everyRoute: Route[] = sortBy(Object.values(routes), [
  (route) => route === routes.deleteAccount,
  (route) => route.method === 'DELETE',
]);

export const nameOf = ({ method, path }: Route) => `${method} ${path}`;

/** Sends whatever it is given, which the typed client would not, and gives the answer as text. */
export async function send(server, route: Route, request, accessToken?: string) {
  const path = route.path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(request.params?.[name]).toWellFormed()),
  );
  const query = new URLSearchParams({ ...Object(request.query) }).toString().slice(0, 8_000);
  const response = await fetch(`${server.url}${path}?${query}`, {
    method: route.method,
    headers: {
      'idempotency-key': randomUUID(),
      ...(route.body && { 'content-type': 'application/json' }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...request.headers,
    },
    body: Buffer.isBuffer(request.body) ? request.body : JSON.stringify(request.body),
  });
  return { status: response.status, text: await response.text() };
}

/** All that a driver has, with the kind of each record. */
export async function belongingsOf(driver) {
  const { changes } = await driver.must.listChanges({ query: {} });
  const { partnerships } = await driver.must.listPartnerships();
  return [
    { kind: 'driver', id: driver.id },
    ...changes.map(({ kind, id, record }) => ({ kind, id, status: record?.status })),
    ...partnerships.flatMap(({ id, partnerId }) => [
      { kind: 'partnership', id },
      { kind: 'partner', id: partnerId },
    ]),
  ];
}

/** A body's own `id` is new. Any other is of the kind that its name or its route suggests, else of any. */
export const idsAmong = (belongings, route: Route) => (part: string, field: string) => {
  if (part === 'body' && field === 'id') return fc.uuid({ version: 4 });
  const words = kebabCase(field === 'id' ? route.path : field);
  const fitting = belongings.filter(({ kind }) =>
    new RegExp(`\\b${kebabCase(kind)}s?\\b`).test(words),
  );
  const existing = fc.constantFrom(
    ...(fitting.length > 0 ? fitting : belongings).map(({ id }) => id),
  );
  return fc.oneof(
    { arbitrary: existing, weight: 6 },
    { arbitrary: fc.uuid({ version: 4 }), weight: 1 },
  );
};
