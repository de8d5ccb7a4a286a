import fastify, { type FastifyInstance } from 'fastify';

/** The ways in which any outside service can fail, whatever its contract. */
export const OUTAGES = ['hang', 'cut', 'gateway'] as const;

export interface LocalService {
  url: string;
  /** While it is set, every request meets it. */
  outage: (typeof OUTAGES)[number] | null;
  close(): Promise<void>;
}

/** A loopback HTTP server for a real adapter to talk to. `mount` adds the service's routes. */
export async function startLocalService(
  mount: (http: FastifyInstance) => unknown,
): Promise<LocalService> {
  const http = fastify({ forceCloseConnections: true });
  const service: LocalService = { url: '', outage: null, close: () => http.close() };
  http.addHook('onRequest', async (request, reply) => {
    if (service.outage === 'gateway')
      return reply.status(502).type('text/html').send('<h1>Bad Gateway</h1>');
    if (service.outage) reply.hijack();
    if (service.outage === 'cut') request.socket.destroy();
  });
  await mount(http);
  service.url = await http.listen({ host: '127.0.0.1', port: 0 });
  return service;
}
