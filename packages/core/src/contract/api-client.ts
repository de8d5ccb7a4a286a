import { err, ok, type Result } from 'neverthrow';
import { isProblem, type Problem, toProblem } from './problems';
import { type AnswerOf, type RequestOf, type Route, Upload } from './route';

const TIMEOUT_MS = 15_000;
const LONG_TIMEOUT_MS = 120_000;

interface CallOptions {
  accessToken?: string;
  idempotencyKey?: string;
}

export type ApiClient = <R extends Route>(
  route: R,
  request: RequestOf<R>,
  options?: CallOptions,
) => Promise<Result<AnswerOf<R>, Problem>>;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

interface AnyRequest {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

function pathOf(route: Route, { params = {}, query = {} }: AnyRequest): string {
  const path = route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name] ?? ''));
  const pairs = Object.entries(query)
    .filter(([, value]) => value != null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

function headersOf(route: Route, options: CallOptions): Record<string, string> {
  const contentType = route.body === Upload ? 'application/octet-stream' : 'application/json';
  return {
    ...(route.body && { 'content-type': contentType }),
    ...(options.accessToken && { authorization: `Bearer ${options.accessToken}` }),
    ...(options.idempotencyKey && { 'idempotency-key': options.idempotencyKey }),
  };
}

/**
 * Never throws. Silence, a cut connection and an answer that is not ours (a proxy's error page, a
 * hotel's Wi-Fi portal) are all `unreachable`: the request may or may not have been carried out.
 */
export function createApiClient(serverUrl: string, fetch: Fetch): ApiClient {
  return async (route, request, options = {}) => {
    const { body } = request as AnyRequest;
    const isUpload = route.body === Upload;
    const abort = new AbortController();
    const timeoutMs = isUpload || route.isBulk ? LONG_TIMEOUT_MS : TIMEOUT_MS;
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    try {
      const response = await fetch(serverUrl + pathOf(route, request as AnyRequest), {
        method: route.method,
        headers: headersOf(route, options),
        body: isUpload ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
        signal: abort.signal,
      });
      const answer = await response.json();
      if (response.ok) return ok(answer as AnswerOf<typeof route>);
      return err(isProblem(answer) ? answer : toProblem({ code: 'unreachable' }));
    } catch {
      return err(toProblem({ code: 'unreachable' }));
    } finally {
      clearTimeout(timer);
    }
  };
}
