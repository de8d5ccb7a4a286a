import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createApiClient } from '@vtc/core/contract/api-client';

/** Runs one of the built server's commands to its end. */
export function runCommand(entry: string, words: string[], env: object) {
  return new Promise<{ exitCode: number; stdout: string; stderr: string }>((resolve) =>
    execFile(process.execPath, [entry, ...words], { env }, (fault, stdout, stderr) =>
      resolve({ exitCode: fault?.code ?? 0, stdout, stderr }),
    ),
  );
}

/** The built server as a process, which inherits no variable. */
export async function startProcess(entry: string, role: string, env: object) {
  const child = spawn(process.execPath, [entry, role], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const logs = [];
  const { urls } = await new Promise((resolve, reject) => {
    exitCode.then(() => reject(new Error(`The server did not start: ${JSON.stringify(logs)}`)));
    createInterface(child.stdout).on('line', (line) => {
      logs.push(JSON.parse(line));
      if (logs.at(-1).msg === 'started') resolve(logs.at(-1));
    });
  });

  return {
    logs,
    pid: child.pid,
    call: createApiClient(urls.api, fetch),
    /** Takes a path, or a link to the public address, which it passes on as the proxy would. */
    fetch: (link: string, init?: RequestInit) =>
      fetch(urls.api + new URL(link, urls.api).pathname, init),
    metrics: async () => (await fetch(`${urls.metrics}/metrics`)).text(),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
