import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import type { Pixels } from './pixels';

/** Gives each class's logit, averaged over the views of one photo. */
export type Network = (views: Pixels[]) => Promise<number[]>;

const MAX_THREADS = 2;

export async function loadNetwork(modelDir: string): Promise<Network> {
  // The runtime reads this as it loads.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const session = await InferenceSession.create(join(modelDir, 'model.onnx'), {
    intraOpNumThreads: Math.min(MAX_THREADS, availableParallelism()),
    // Idle threads would otherwise spin on the cores that decode the next photo.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });

  return async views => {
    const runs: Float32Array[] = [];
    for (const { data, width, height } of views) {
      const pixels = new Tensor('uint8', data, [1, height, width, 3]);
      const { logits } = await session.run({ pixels });
      runs.push(logits.data as Float32Array);
    }
    return Array.from(
      runs[0],
      (_, index) => runs.reduce((sum, run) => sum + run[index], 0) / runs.length,
    );
  };
}
