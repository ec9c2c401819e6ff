import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { io } from '@tensorflow/tfjs-core';
import type { Human } from '@vladmandic/human';

const OFF = { enabled: false };

/** Human with BlazeFace alone: the licences of its other models vary. */
export async function loadBlazeFace(): Promise<Human> {
  const require = createRequire(import.meta.url);
  const builds = dirname(require.resolve('@vladmandic/human'));
  const models = join(builds, '../models');
  // The package's exports map is malformed, so its WebAssembly build can only be loaded by path.
  const library = require(join(builds, 'human.node-wasm.js')) as { Human: typeof Human };

  const human = new library.Human({
    backend: 'wasm',
    wasmPath: `${dirname(require.resolve('@tensorflow/tfjs-backend-wasm'))}/`,
    modelBasePath: pathToFileURL(models).href,
    // Photos are not frames of one video: the result for one must never be reused for the next.
    cacheSensitivity: 0,
    filter: OFF,
    gesture: OFF,
    body: OFF,
    hand: OFF,
    face: {
      detector: { minConfidence: 0.7, maxDetected: 5 },
      mesh: OFF,
      iris: OFF,
      emotion: OFF,
      description: OFF,
    },
  });

  // Node's fetch, which TensorFlow would use, cannot read file: addresses.
  const loaders = (human.tf as { io: typeof io }).io;
  const graph = JSON.parse(await readFile(join(models, 'blazeface.json'), 'utf8')) as io.ModelJSON;
  const weights = new Uint8Array(await readFile(join(models, 'blazeface.bin'))).buffer;
  const model = loaders.getModelArtifactsForJSONSync(
    graph,
    loaders.getWeightSpecs(graph.weightsManifest),
    weights,
  );
  loaders.registerLoadRouter(() => loaders.fromMemory(model));

  await human.load();
  if (!human.models.loaded().includes('blazeface')) throw new Error('The face model did not load.');
  return human;
}
