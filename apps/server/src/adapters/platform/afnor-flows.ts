import { createHash } from 'node:crypto';
import type { Instant } from '@vtc/core/calendar/instant';
import type { LifecycleEvent } from '@vtc/core/platform/lifecycle';
import { sortBy } from 'es-toolkit';
import { ok, okAsync, safeTry } from 'neverthrow';
import type { Acknowledgement, Flow, PlatformAnswer } from '../../ports/approved-platform';
import { CheckedFlow, FlowPage, PostedFlow } from './afnor-replies';
import type { AfnorService } from './afnor-service';
import { readLifecycle } from './read-lifecycle';

const PAGE_SIZE = 100;

const pathOf = (flowId: string): string => `/v1/flows/${encodeURIComponent(flowId)}`;

function search(flows: AfnorService, where: object, cursor?: string): PlatformAnswer<PostedFlow[]> {
  return flows
    .json(FlowPage, '/v1/flows/search', { limit: PAGE_SIZE, where, cursor })
    .andThen(({ results, nextCursor }) =>
      nextCursor
        ? search(flows, where, nextCursor).map((rest) => [...results, ...rest])
        : okAsync(results),
    );
}

export function postFlow(flows: AfnorService, flow: Flow): PlatformAnswer<string> {
  const { syntax, trackingId, content } = flow;
  const format = syntax === 'Factur-X' ? 'pdf' : 'xml';
  const name = `${flow.name}.${format}`;
  const sha256 = createHash('sha256').update(content).digest('hex');
  // No `processingRule`: a platform works it out from the file, and some refuse to be told.
  const info = JSON.stringify({ flowSyntax: syntax, name, trackingId, sha256 });

  const form = new FormData();
  // With no file name the part is a field, as the standard has it, and not a second upload.
  form.set('flowInfo', new Blob([info], { type: 'application/json' }), '');
  form.set('file', new Blob([new Uint8Array(content)], { type: `application/${format}` }), name);
  return flows.json(PostedFlow, '/v1/flows', form).map(({ flowId }) => flowId);
}

export function findFlow(flows: AfnorService, trackingId: string): PlatformAnswer<string | null> {
  return search(flows, { trackingId, flowDirection: ['Out'] }).map(
    ([flow]) => flow?.flowId ?? null,
  );
}

export function acknowledgementOf(
  flows: AfnorService,
  flowId: string,
): PlatformAnswer<Acknowledgement> {
  return flows.json(CheckedFlow, pathOf(flowId));
}

export function eventsAfter(
  flows: AfnorService,
  updatedAfter: Instant,
): PlatformAnswer<LifecycleEvent[]> {
  const where = { updatedAfter, flowType: ['CustomerInvoiceLC'], flowDirection: ['In'] };
  return safeTry(async function* () {
    const events: LifecycleEvent[] = [];
    for (const { flowId, submittedAt } of sortBy(yield* search(flows, where), ['submittedAt'])) {
      const file = yield* flows.call(`${pathOf(flowId)}?docType=Original`);
      events.push(...readLifecycle(file.text, submittedAt));
    }
    return ok(events);
  });
}
