import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { remoteControl } from './remote-control';

const DEV_ENTRY = fileURLToPath(new URL('../../dev/main.ts', import.meta.url));

/** What `npm run dev:server` starts, as a process of its own with its jobs running. */
export async function spawnDevServer({ databaseUrl, storageDir, port = 0 }) {
  const child = spawn(process.execPath, ['--import', 'tsx', DEV_ENTRY], {
    env: { ...process.env, DATABASE_URL: databaseUrl, STORAGE_DIR: storageDir, PORT: String(port) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    exited.then(() => reject(new Error('The server stopped before it listened')));
    child.stdout.setEncoding('utf8').on('data', (text) => {
      const [, listening] = /^Server: (\S+)/m.exec(text) ?? [];
      if (listening) resolve(listening);
      if (text.startsWith('{')) process.stderr.write(text);
    });
  });

  return {
    url,
    pid: child.pid,
    ...remoteControl(url),
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
