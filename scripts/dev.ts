import { parseArgs } from 'node:util';
import { DEV_PORT, startFromEnvironment } from '@vtc/server/dev/start-from-environment';
import { execa } from 'execa';
import getPort from 'get-port';
import { internalIpV4 } from 'internal-ip';
import invariant from 'tiny-invariant';
import { folderOf, QUIET_EXPO } from './expo';

const { live, phone } = parseArgs({
  options: { live: { type: 'boolean' }, phone: { type: 'boolean' } },
}).values;

// A real phone reaches this machine over the local network. Otherwise nothing leaves loopback.
const host = phone ? await internalIpV4() : '127.0.0.1';
invariant(host, '--phone needs an IPv4 address on a local network');
const server = await startFromEnvironment({ live, host, port: await getPort({ port: DEV_PORT }) });

const appPort = String(await getPort({ port: Number(process.env.APP_PORT || 8081) }));
const target = phone ? ['--dev-client', '--lan'] : ['--web', '--localhost'];
const expo = execa('expo', ['start', ...target, '--port', appPort], {
  cwd: folderOf(phone ? 'dev-phone' : 'dev-web'),
  env: { ...(!phone && QUIET_EXPO), EXPO_PUBLIC_SERVER_URL: server.url },
  preferLocal: true,
  stdio: 'inherit',
  reject: false,
});

const demo = await server.http.inject({ method: 'POST', url: '/dev/demo' });

console.log(`
  App:           http://${phone ? host : 'localhost'}:${appPort}
  Dev controls:  ${server.url}/dev
  Demo driver:   ${demo.json().email} (invented data)
  Sign-in codes are printed here as they are sent.
`);

const { exitCode } = await expo;
await server.close();
process.exitCode = exitCode;
