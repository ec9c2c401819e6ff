import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json';

const outdir = join(import.meta.dirname, 'dist');

await rm(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/adapters/subprocess/media-subprocess-entry.ts'],
  entryNames: '[name]',
  outdir,
  bundle: true,
  // The contract is TypeScript source, which Node cannot load.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@second-take/contract'),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
});
