import { deleteAll } from './documents';

import type { Job } from './feature';

/** An hourly job that deletes the documents whose `discardAt` has passed. */
export function sweepJob(collection: string): Job {
  return {
    schedule: '10 * * * *',
    run: ({ db, clock }) =>
      deleteAll(
        db.collection(collection).where('discardAt', '<=', new Date(clock.now())),
      ),
  };
}
