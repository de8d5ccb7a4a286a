import { type ClientHttp2Session, connect, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { noop } from 'es-toolkit';
import { err, ok, type Result } from 'neverthrow';
import type { ServiceReply } from '../http';

type Post = (
  path: string,
  headers: OutgoingHttpHeaders,
  body: string,
) => Promise<Result<Pick<ServiceReply, 'status' | 'text'>, 'unavailable'>>;

/** Posts over one lasting HTTP/2 connection, which `fetch` cannot make. */
export function http2Client(origin: string, timeoutMs: number): Post {
  let kept: ClientHttp2Session | undefined;

  function openSession(): ClientHttp2Session {
    if (kept && !kept.closed && !kept.destroyed) return kept;
    // A connection's error also fails its requests, and is answered there.
    kept = connect(origin).on('error', noop);
    kept.unref();
    return kept;
  }

  return async (path, headers, body) => {
    const session = openSession();
    try {
      const signal = AbortSignal.timeout(timeoutMs);
      const stream = session.request({ ...headers, ':method': 'POST', ':path': path }, { signal });
      let status: number | undefined;
      stream.on('response', (reply) => {
        status = reply[':status'];
      });
      const replyText = await text(stream.end(body));
      // A connection that is cut can end the stream with no response and no error.
      return status ? ok({ status, text: replyText }) : err('unavailable');
    } catch {
      // A connection that a firewall has dropped still looks open, and would swallow every request.
      session.close();
      return err('unavailable');
    }
  };
}
