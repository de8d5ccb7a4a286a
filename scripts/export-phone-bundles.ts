import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { type ExpoProject, folderOf, QUIET_EXPO } from './expo';

const DEV_ONLY = /\/(apps\/(dev-web|dev-phone|server)|(apps\/mobile|packages\/core)\/test)\//;

/** Each brings in a whole library, or a second build of one. Import single functions and icons. */
const REDUNDANT_MODULE =
  /\/(es-toolkit\/dist\/(\w+\/)?index|lucide-react-native\.mjs$|react-hook-form\/dist\/index\.cjs)/;

/** About 10 % above the release bundles, so that a large new dependency is a deliberate choice. */
const MAX_BUNDLE_BYTES = 5_500_000;

/** Compiles one entry for one platform, and lists the dev-only files that went into the bundle. */
async function devFilesIn(project: ExpoProject, platform: 'ios' | 'android'): Promise<string[]> {
  const output = await mkdtemp(join(tmpdir(), 'vtc-bundle-'));
  // On Linux, the Hermes compiler is published for x86-64 alone.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await execa(
    'expo',
    ['export', '--platform', platform, '--source-maps', '--output-dir', output, ...bytecode],
    {
      cwd: folderOf(project),
      env: { ...QUIET_EXPO, CI: '1', EXPO_PUBLIC_SERVER_URL: 'https://api.example' },
      preferLocal: true,
    },
  );

  const map = (await readdir(output, { recursive: true })).find((file) => file.endsWith('.map'));
  if (!map) throw new Error(`The ${platform} export of ${project} has no source map`);
  const { sources }: { sources: string[] } = JSON.parse(await readFile(join(output, map), 'utf8'));
  const { size } = await stat(join(output, map.replace(/\.map$/, '')));
  await rm(output, { recursive: true });

  console.log(`${project}, ${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(1)} MB`);
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(
      `The ${platform} bundle of ${project} has ${size} bytes, above ${MAX_BUNDLE_BYTES}`,
    );
  const redundantModule = sources.find((source) => REDUNDANT_MODULE.test(source));
  if (redundantModule)
    throw new Error(`The ${platform} bundle of ${project} must not include ${redundantModule}`);
  return sources.filter((source) => DEV_ONLY.test(source));
}

for (const platform of ['ios', 'android'] as const) {
  const intruders = await devFilesIn('mobile', platform);
  if (intruders.length > 0)
    throw new Error(`The ${platform} release holds:\n${intruders.join('\n')}`);
}

// The dev entry must bundle too, and its stand-ins show that the check above can see one.
if (!(await devFilesIn('dev-phone', 'android')).some((source) => source.includes('/stand-ins/'))) {
  throw new Error('No stand-in was found in the dev bundle, so the check on releases is blind');
}
