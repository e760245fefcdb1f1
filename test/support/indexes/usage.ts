import { firestoreEmulator } from '../stack';

import { describeIndex, withoutImpliedId } from './coverage';

import type { Index } from './coverage';

/** Each index that queries would have used in production, by its description. */
export type Usage = Map<string, { index: Index; queries: number }>;

export async function readUsage(projectIds: string[]): Promise<Usage> {
  const usage: Usage = new Map();
  for (const id of projectIds) {
    const response = await fetch(
      firestoreEmulator(`${id}:indexUsage?database=projects/${id}/databases/(default)`),
    );
    if (!response.ok) {
      throw new Error(`The emulator gave no index report: ${await response.text()}`);
    }
    const { reports = [] } = await response.json();
    for (const report of reports) {
      const index = withoutImpliedId({
        collectionGroup: /collectionGroups\/([^/]*)/.exec(report.index.name)[1],
        queryScope: report.index.queryScope,
        fields: report.index.fields ?? [],
      });
      const key = describeIndex(index);
      const queries = (usage.get(key)?.queries ?? 0) + Number(report.numQueries);
      usage.set(key, { index, queries });
    }
  }
  return usage;
}
