import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AfnorOptions } from '../../../src/adapters/platform/afnor-platform';
import { startLocalService } from '../../support/local-service';
import { type BuyerStatus, buyerStatusXml } from './buyer-status';
import { type FlowBehaviour, mountFlowService, newFlow } from './flow-service';
import { flowStore } from './flow-store';

const CREDENTIALS = { clientId: 'example-client', clientSecret: 'example-secret' };

interface Behaviour extends FlowBehaviour {
  directory: ReturnType<typeof directoryLine>[];
  /** Whether the directory gives its total, which the standard leaves optional. */
  countsLines: boolean;
  /** While it is set, a gateway answers for both APIs, with this status and a web page. */
  gatewayStatus: number | null;
  /** The only valid one: changing it expires those already given out. */
  token: string;
  /** While it is set, both APIs answer with this status. */
  refusesWith: number | null;
  onExchange?(exchange: { request: FastifyRequest; status: number; reply: unknown }): void;
}

interface DirectorySearch {
  filters: { siren: { value: string } };
  limit: number;
  ignore: number;
}

/** From an address of the form `SIREN`, `SIREN_SIRET` or `SIREN_SIRET_routing code`. */
export function directoryLine(addressingIdentifier: string, directoryLineStatus = 'Enabled') {
  const [siren, siret] = addressingIdentifier.split('_');
  return { addressingIdentifier, siren, siret, platformType: 'WK', directoryLineStatus };
}

function mountAccess(http: FastifyInstance, behaviour: Behaviour) {
  http.addContentTypeParser(
    ['multipart/form-data', 'application/x-www-form-urlencoded'],
    { parseAs: 'buffer' },
    ({ headers }: FastifyRequest, body: Buffer) =>
      new Response(new Uint8Array(body), {
        headers: { 'content-type': String(headers['content-type']) },
      }).formData(),
  );

  http.post<{ Body: FormData }>('/token', ({ headers, body }, reply) =>
    headers.authorization === `Basic ${btoa(Object.values(CREDENTIALS).join(':'))}` &&
    body.get('grant_type') === 'client_credentials'
      ? { access_token: behaviour.token, token_type: 'Bearer', expires_in: 3_600 }
      : reply.status(401).send({ error: 'invalid_client' }),
  );

  http.addHook('preHandler', async (request, reply) => {
    if (request.url === '/token') return;
    if (behaviour.gatewayStatus)
      return reply.status(behaviour.gatewayStatus).type('text/html').send('<h1>Maintenance</h1>');
    const status =
      request.headers.authorization === `Bearer ${behaviour.token}` ? behaviour.refusesWith : 401;
    if (status) return reply.status(status).send({ errorCode: `HTTP_${status}` });
  });

  http.addHook('onSend', async (request, { statusCode: status }, reply) => {
    if (request.url !== '/token') behaviour.onExchange?.({ request, status, reply });
  });
}

/** An approved platform that follows AFNOR XP Z12-013, and keeps its flows in `folder`. */
export async function startStandInPlatform(folder: string) {
  const store = flowStore(folder);
  const behaviour: Behaviour = {
    now: () => new Date().toISOString(),
    // The example company and the hotel.
    directory: [directoryLine('123456782'), directoryLine('111222337')],
    token: randomUUID(),
    refusesWith: null,
    gatewayStatus: null,
    countsLines: false,
    pageSize: 100,
    checks: 'done',
    losesReplies: false,
  };

  const service = await startLocalService((http) => {
    http.addHook('onRoute', (route) => {
      route.bodyLimit = 100e6;
    });
    mountAccess(http, behaviour);
    mountFlowService(http, store, behaviour);
    http.post<{ Body: DirectorySearch }>(
      '/directory-service/v1/directory-line/search',
      ({ body }) => {
        const lines = behaviour.directory.filter(({ siren }) => siren === body.filters.siren.value);
        return {
          totalNumberOfResults: behaviour.countsLines ? lines.length : -1,
          results: lines.slice(body.ignore, body.ignore + Math.min(body.limit, behaviour.pageSize)),
        };
      },
    );
  });

  const options: AfnorOptions = {
    ...CREDENTIALS,
    name: 'Plateforme Exemple',
    registration: '9999',
    tokenUrl: `${service.url}/token`,
    flowUrl: `${service.url}/flow-service`,
    directoryUrl: `${service.url}/directory-service`,
  };

  return {
    service,
    behaviour,
    /** What the adapter needs to reach it. */
    options,
    /** Oldest first. */
    received: async () =>
      (await store.all())
        .filter(({ metadata }) => metadata.flowDirection === 'Out')
        .map(({ organizationId, metadata, base64 }) => ({
          driverId: organizationId,
          ...metadata,
          base64,
        })),
    answerInvoice: (driverId: string, status: BuyerStatus) =>
      store.add({
        organizationId: driverId,
        metadata: newFlow(
          { name: 'status.xml', flowSyntax: 'CDAR', flowDirection: 'In' },
          behaviour.now(),
        ),
        base64: Buffer.from(buyerStatusXml(status)).toString('base64'),
      }),
  };
}
