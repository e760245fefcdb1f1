import { COVERED_CROPS } from '@duocmua/domain/pests';

import {
  ALL_CROPS,
  type Figures,
  type Measure,
  OTHER_THINGS,
  type Share,
} from './figures';
import { formatShare, percent } from './tables';

type Floor = { group: string; measure: Measure; least: number };

const REQUIRED: Floor[] = [
  { group: ALL_CROPS, measure: 'Right when named', least: 0.85 },
  ...COVERED_CROPS.map((group): Floor => ({
    group,
    measure: 'Right when named',
    least: 0.7,
  })),
  { group: OTHER_THINGS, measure: 'Declined', least: 0.95 },
];

// Processors round differently, which can tip a photo that lies on a threshold.
const DOCUMENTED_SLACK_PHOTOS = 2;

/** A line for each figure that is below what is required, or below what the docs say. */
export function findShortfalls(measured: Figures, documented: Figures): string[] {
  function check(floors: Floor[], source: string, slack: number): string[] {
    return floors.flatMap(({ group, measure, least }) => {
      const share: Share = measured[group]?.[measure] ?? { hits: 0, total: 0 };
      return share.total > 0 && (share.hits + slack) / share.total >= least
        ? []
        : `${group}, ${measure}: ${formatShare(share)} is below the ${source} ${percent(least)}`;
    });
  }

  return [
    ...check(REQUIRED, 'required', 0),
    ...check(floorsOf(documented), 'documented', DOCUMENTED_SLACK_PHOTOS),
  ];
}

function floorsOf(figures: Figures): Floor[] {
  return Object.entries(figures).flatMap(([group, shares]) =>
    Object.entries(shares).map(([measure, { hits, total }]) => ({
      group,
      measure: measure as Measure,
      least: hits / total,
    })),
  );
}
