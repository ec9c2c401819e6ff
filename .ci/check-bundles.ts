import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

const exportDirectory = process.argv[2] ?? assert.fail('Usage: check-bundles.ts EXPORT_DIRECTORY');

const readJson = async (file: string): Promise<unknown> =>
  JSON.parse(await readFile(path.join(exportDirectory, file), 'utf8'));

const { fileMetadata } = (await readJson('metadata.json')) as ExportMetadata;

for (const platform of ['ios', 'android'] as const) {
  const { sources } = (await readJson(`${fileMetadata[platform].bundle}.map`)) as { sources: string[] };
  // The check below relies on source paths being relative to the repository root.
  assert(sources.includes('/mobile/index.ts'), `The ${platform} source map does not list /mobile/index.ts.`);
  const devSources = sources.filter((source) => /^\/(dev|test|bench)\//.test(source));
  assert.deepEqual(devSources, [], `The ${platform} release bundle contains ${devSources.join(', ')}.`);
  console.log(`${platform} release bundle: ${sources.length} modules, none from dev/, test/ or bench/`);
}
