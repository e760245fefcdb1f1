import { COVERED_CROPS } from '@duocmua/domain/pests';

import { HEALTHY } from '../../functions/src/diagnosis/classifier/verdict';

import { NOT_A_CROP } from './manifest';

import type { ClassifiedRow } from './classifyRows';

export const ALL_CROPS = 'all crops';
export const OTHER_THINGS = 'other things';

export const MEASURES = [
  'Right when named',
  'Sick given a name',
  'Right when healthy',
  'Top-1',
  'Top-3',
  'Declined',
] as const;

export type Measure = (typeof MEASURES)[number];
export type Share = { hits: number; total: number };
type GroupFigures = Partial<Record<Measure, Share>>;

/** By crop, and for `ALL_CROPS` and `OTHER_THINGS`. */
export type Figures = Record<string, GroupFigures>;

export type ConfidenceBand = { from: number; to: number; mean: number; right: Share };

const BAND_EDGES = [0, 0.4, 0.6, 0.8, 0.9, 1];

export function measure(rows: ClassifiedRow[]): Figures {
  const ofCrop = (crop: string): ClassifiedRow[] => rows.filter(row => row.crop === crop);
  return {
    ...Object.fromEntries(COVERED_CROPS.map(crop => [crop, measurePlants(ofCrop(crop))])),
    [ALL_CROPS]: measurePlants(rows.filter(isPlant)),
    [OTHER_THINGS]: { Declined: share(ofCrop(NOT_A_CROP), isDeclined) },
  };
}

/** How often the first result is right at each level of confidence, whatever the outcome. */
export function measureCalibration(rows: ClassifiedRow[]): ConfidenceBand[] {
  const plants = rows.filter(isPlant);
  return BAND_EDGES.slice(1)
    .map((to, index) => {
      const from = BAND_EDGES[index];
      const band = plants.filter(
        row => confidenceOf(row) > from && confidenceOf(row) <= to,
      );
      const mean = band.reduce((sum, row) => sum + confidenceOf(row), 0) / band.length;
      return { from, to, mean, right: share(band, isWithinTop(1)) };
    })
    .filter(band => band.right.total > 0);
}

function measurePlants(rows: ClassifiedRow[]): GroupFigures {
  const sick = rows.filter(row => row.label !== HEALTHY);
  const calledHealthy = rows.filter(row => row.outcome === 'healthy');
  return {
    'Right when named': share(rows.filter(isNamed), isWithinTop(1)),
    'Sick given a name': share(sick, isNamed),
    'Right when healthy': share(calledHealthy, isWithinTop(1)),
    'Top-1': share(rows, isWithinTop(1)),
    'Top-3': share(rows, isWithinTop(3)),
    Declined: share(rows, isDeclined),
  };
}

type Test = (row: ClassifiedRow) => boolean;

const isPlant: Test = row => row.crop !== NOT_A_CROP;
const isNamed: Test = row => row.outcome === 'problem';
const isDeclined: Test = row => row.outcome === 'unsure';

function isWithinTop(count: number): Test {
  return row => row.ranked.slice(0, count).some(({ label }) => label === row.label);
}

function confidenceOf(row: ClassifiedRow): number {
  return row.ranked[0]?.confidence ?? 0;
}

function share(rows: ClassifiedRow[], test: Test): Share {
  return { hits: rows.filter(test).length, total: rows.length };
}
