import { classifyRows } from './classifyRows';
import { readManifest, runOnManifest } from './manifest';

runOnManifest(async manifest => {
  const rows = await readManifest(manifest, ['path', 'crop']);
  for await (const { path, outcome, ranked } of classifyRows(rows)) {
    console.log(JSON.stringify({ path, outcome, ranked }));
  }
});
