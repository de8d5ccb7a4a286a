import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json';

const output = process.argv[2] ?? 'dist';

await rm(`${output}/migrations`, { recursive: true, force: true });
await build({
  entryPoints: { main: 'src/main.ts', 'render-worker': 'src/adapters/renderer/render-worker.ts' },
  outdir: output,
  bundle: true,
  // Core is TypeScript source, so it is compiled in, with the libraries that it alone uses.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@vtc/core'),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
});
await cp('migrations', `${output}/migrations`, { recursive: true });
