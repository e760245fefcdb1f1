import { report } from './lifetime';

/** Makes calls of a background task wait for one another. A failure is printed, not thrown. */
export function inTurn(task: () => Promise<unknown>): () => Promise<unknown> {
  let last: Promise<unknown> = Promise.resolve();
  return () => (last = last.then(task).catch(report));
}
