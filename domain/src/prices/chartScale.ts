export const CHART_SECTIONS = 4;

const ROUND_STEPS = [1, 2, 5, 10, 20];

/** An axis in round steps that holds both prices, with the lower one clear of its foot. */
export function chartScale(
  lowest: number,
  highest: number,
): { floor: number; step: number } {
  // A price that has hardly moved must not be drawn as a cliff.
  const span = Math.max(highest - lowest, highest / 25);
  const magnitude = 10 ** Math.floor(Math.log10(span / CHART_SECTIONS));
  const [scale] = ROUND_STEPS.map(round => {
    const step = round * magnitude;
    const spare = step * CHART_SECTIONS - (highest - lowest);
    const centred = Math.round((lowest - spare / 2) / step);
    return {
      step,
      floor: Math.max(0, Math.min(centred, Math.ceil(lowest / step) - 1)) * step,
    };
  }).filter(({ floor, step }) => floor + step * CHART_SECTIONS >= highest);
  return scale;
}
