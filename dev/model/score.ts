import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type ClassifiedRow, classifyRows } from './classifyRows';
import { measure, measureCalibration } from './figures';
import { readManifest, runOnManifest } from './manifest';
import { findShortfalls } from './shortfalls';
import { calibrationTable, figuresTable, readFiguresTable } from './tables';

const DOCS = join(__dirname, '../../docs/diagnosis.md');

runOnManifest(async manifest => {
  const rows = await readManifest(manifest, ['path', 'crop', 'label', 'split']);
  const devRows = rows.filter(row => row.split === 'dev');
  if (devRows.length === 0) {
    throw new Error(`${manifest} has no rows whose split is "dev"`);
  }
  const classified: ClassifiedRow[] = [];
  for await (const row of classifyRows(devRows)) {
    classified.push(row);
  }

  const figures = measure(classified);
  console.log(figuresTable(figures));
  console.log(`\n${calibrationTable(measureCalibration(classified))}`);

  const shortfalls = findShortfalls(
    figures,
    readFiguresTable(await readFile(DOCS, 'utf8')),
  );
  if (shortfalls.length > 0) {
    throw new Error(shortfalls.join('\n'));
  }
});
