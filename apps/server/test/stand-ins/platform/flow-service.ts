import { createHash, randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { brokenRules } from './flow-rules';
import type { FlowMetadata, FlowStore } from './flow-store';

export interface FlowBehaviour {
  now(): string;
  pageSize: number;
  /** `pending` keeps every flow's checks unfinished; `failing` rejects each new flow. */
  checks: 'done' | 'pending' | 'failing';
  /** Takes each posted flow, then cuts the connection. */
  losesReplies: boolean;
}

interface Search {
  limit: number;
  cursor?: string;
  where: {
    updatedAfter?: string;
    trackingId?: string;
    flowType?: string[];
    flowDirection?: string[];
  };
}

const FLOW_TYPES: Record<string, string> = {
  'Factur-X': 'CustomerInvoice',
  CDAR: 'CustomerInvoiceLC',
  FRR: 'MultiFlowReport',
};

export function newFlow(
  info: Pick<FlowMetadata, 'name' | 'flowSyntax' | 'flowDirection'>,
  now: string,
): FlowMetadata {
  const qualified = {
    flowProfile: 'Undefined',
    processingRule: 'Undefined',
    processingRuleSource: 'Computed',
  };
  return {
    ...qualified,
    ...info,
    flowId: randomUUID(),
    flowType: FLOW_TYPES[info.flowSyntax] ?? 'Undefined',
    submittedAt: now,
    updatedAt: now,
    acknowledgement: { status: 'Ok' },
  };
}

const matches = (flow: FlowMetadata, where: Search['where']) =>
  flow.updatedAt > (where.updatedAfter ?? '') &&
  flow.trackingId === (where.trackingId ?? flow.trackingId) &&
  where.flowType?.includes(flow.flowType) !== false &&
  where.flowDirection?.includes(flow.flowDirection) !== false;

export function mountFlowService(
  http: FastifyInstance,
  store: FlowStore,
  behaviour: FlowBehaviour,
) {
  const organizationOf = ({ headers }: FastifyRequest) => String(headers['organization-id']);
  const flowsOf = async (request: FastifyRequest) =>
    (await store.all()).filter((flow) => flow.organizationId === organizationOf(request));

  http.post<{ Body: FormData }>('/flow-service/v1/flows', async (request, reply) => {
    const [file, flowInfo] = [request.body.get('file'), request.body.get('flowInfo')];
    if (!(file instanceof Blob && typeof flowInfo === 'string'))
      return reply.status(400).send({ errorCode: 'MISSING_REQUIRED_FIELD' });

    const { sha256, ...info } = JSON.parse(flowInfo);
    const content = Buffer.from(await file.arrayBuffer());
    const base64 = content.toString('base64');
    const faults = {
      ChecksumMismatch:
        sha256 && sha256 !== createHash('sha256').update(content).digest('hex') && 'sha256 differs',
      InvalidSchema:
        behaviour.checks === 'failing' ? 'told to fail' : brokenRules(info.flowSyntax, base64),
    };
    const details = Object.entries(faults).flatMap(([reasonCode, reasonMessage]) =>
      reasonMessage ? { level: 'Error', item: info.name, reasonCode, reasonMessage } : [],
    );
    const metadata = newFlow({ ...info, flowDirection: 'Out' }, behaviour.now());
    if (details.length > 0) metadata.acknowledgement = { status: 'Error', details };
    await store.add({ organizationId: organizationOf(request), metadata, base64 });

    if (behaviour.losesReplies) request.socket.destroy();
    return reply
      .status(202)
      .send({ ...info, flowId: metadata.flowId, submittedAt: metadata.submittedAt });
  });

  http.post<{ Body: Search }>('/flow-service/v1/flows/search', async (request) => {
    const { where, limit, cursor = '0' } = request.body;
    const found = (await flowsOf(request))
      .map((flow) => flow.metadata)
      .filter((flow) => matches(flow, where));
    const end = Number(cursor) + Math.min(limit, behaviour.pageSize);
    return {
      limit,
      results: found.slice(Number(cursor), end),
      ...(end < found.length && { nextCursor: String(end) }),
    };
  });

  http.get<{ Params: { flowId: string }; Querystring: { docType?: string } }>(
    '/flow-service/v1/flows/:flowId',
    async (request, reply) => {
      const flow = (await flowsOf(request)).find(
        ({ metadata }) => metadata.flowId === request.params.flowId,
      );
      if (!flow) return reply.status(404).send({ errorCode: 'NOT_FOUND' });
      if (request.query.docType === 'Original') return Buffer.from(flow.base64, 'base64');
      return {
        ...flow.metadata,
        ...(behaviour.checks === 'pending' && { acknowledgement: { status: 'Pending' } }),
      };
    },
  );
}
