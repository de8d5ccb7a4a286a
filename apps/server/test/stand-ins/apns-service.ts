import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Http2ServerRequest, type ServerHttp2Session } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Clock } from '@vtc/core/calendar/clock';
import { jwtVerify } from 'jose';

/** Apple's push service on loopback: HTTP/2 only, with its checks and its reasons. */
export async function startApnsService(clock: Clock) {
  const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentials = {
    teamId: 'TEAM000001',
    keyId: 'KEY0000001',
    privateKey: String(keys.privateKey.export({ type: 'pkcs8', format: 'pem' })),
    bundleId: 'example.vtc',
  };
  const sessions: ServerHttp2Session[] = [];
  const delivered: { token: string; authorization?: string; payload: unknown }[] = [];
  /** Each meets one request, in order. */
  const mishaps: ('hang' | 'cut' | [status: number, reason: string])[] = [];

  async function judge(request: Http2ServerRequest): Promise<[number, string?]> {
    const { authorization, 'apns-topic': topic, 'apns-push-type': pushType } = request.headers;
    const body = await buffer(request);
    const signed = await jwtVerify(authorization?.replace(/^bearer /, '') ?? '', keys.publicKey, {
      issuer: credentials.teamId,
      algorithms: ['ES256'],
      maxTokenAge: '1h',
      currentDate: new Date(clock.now()),
    }).catch(() => undefined);
    const token = /^\/3\/device\/([\da-f]{64})$/.exec(request.url)?.[1];

    if (request.method !== 'POST') return [405, 'MethodNotAllowed'];
    if (signed?.protectedHeader.kid !== credentials.keyId) return [403, 'InvalidProviderToken'];
    if (!token) return [400, 'BadDeviceToken'];
    if (topic !== credentials.bundleId) return [400, 'DeviceTokenNotForTopic'];
    if (pushType !== 'alert') return [400, 'InvalidPushType'];
    if (body.length > 4_096) return [413, 'PayloadTooLarge'];
    delivered.push({ token, authorization, payload: JSON.parse(String(body)) });
    return [200];
  }

  const server = createServer(async (request, response) => {
    const mishap = mishaps.shift();
    if (mishap === 'hang') return;
    if (mishap === 'cut') return request.stream.session?.destroy();
    const [status, reason] = mishap ?? (await judge(request));
    response.writeHead(status).end(reason ? JSON.stringify({ reason }) : '');
  });
  server.on('session', (session) => sessions.push(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    options: { ...credentials, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` },
    sessions,
    delivered,
    mishaps,
    close() {
      for (const session of sessions) session.destroy();
      server.close();
    },
  };
}
