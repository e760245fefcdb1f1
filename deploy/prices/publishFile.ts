import { publishRecords, readBoardRows, reviewRecords } from '../../functions/src/prices';
import { openProject } from '../script/openProject';

import { concernLine } from './messages';
import { readRecords } from './readRecords';

/** Publishes as the app's editors do, with the operator's own credentials. */
export async function publishFile(
  file: string,
  projectId: string,
  isConfirmed: boolean,
): Promise<string> {
  const store = openProject(projectId);
  const records = readRecords(file, await readBoardRows(store.db));
  const { changes, concerns } = await reviewRecords(store, records);
  const confirmed = isConfirmed ? concerns.map(({ id }) => id) : [];
  const { unconfirmed } = await publishRecords(store, { records, confirmed });
  if (unconfirmed.length > 0) {
    const advice = 'Not published. If all of these are right, add --confirm.';
    throw new Error([...unconfirmed.map(concernLine), advice].join('\n'));
  }
  return `Published to ${projectId}: ${changes} new or changed, ${records.length - changes} unchanged.`;
}
