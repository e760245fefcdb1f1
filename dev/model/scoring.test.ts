import { COVERED_CROPS } from '@duocmua/domain/pests';

import { measure, measureCalibration } from './figures';
import { findShortfalls } from './shortfalls';
import { figuresTable, readFiguresTable } from './tables';

const rows = (count, crop, label, outcome, ...ranked) =>
  Array(count).fill({
    crop,
    label,
    outcome,
    ranked: ranked.map((name, index) => ({
      label: name,
      confidence: index ? 0.1 : 0.75,
    })),
  });

const PERFECT = [
  ...COVERED_CROPS.flatMap(crop => rows(10, crop, 'rust', 'problem', 'rust')),
  ...rows(20, 'other', 'object', 'unsure', 'rust'),
];

describe('measure', () => {
  const mixed = [
    ...rows(3, 'rice', 'blast', 'problem', 'blast'),
    ...rows(1, 'rice', 'healthy', 'problem', 'blast', 'healthy'),
    ...rows(2, 'rice', 'blast', 'unsure', 'tungro', 'hispa', 'healthy', 'blast'),
    ...rows(1, 'rice', 'blast', 'healthy', 'healthy', 'blast'),
    ...rows(1, 'other', 'soil', 'healthy', 'healthy'),
  ];

  it('counts a problem named on a healthy plant as wrong', () => {
    expect(measure(mixed).rice).toEqual({
      'Right when named': { hits: 3, total: 4 },
      'Sick given a name': { hits: 3, total: 6 },
      'Right when healthy': { hits: 0, total: 1 },
      'Top-1': { hits: 3, total: 7 },
      'Top-3': { hits: 5, total: 7 },
      Declined: { hits: 2, total: 7 },
    });
  });

  it("doesn't count soil called healthy as declined", () => {
    expect(measure(mixed)['other things'].Declined).toEqual({ hits: 0, total: 1 });
  });

  it('sets confidence beside how often it was right', () => {
    expect(measureCalibration(mixed)).toEqual([
      { from: 0.6, to: 0.8, mean: 0.75, right: { hits: 3, total: 7 } },
    ]);
  });
});

describe('findShortfalls', () => {
  const documented = readFiguresTable(
    `# Title\n\n${figuresTable(measure(PERFECT))}\n\nText.`,
  );
  const withWrongRice = count =>
    measure([...PERFECT, ...rows(count, 'rice', 'blast', 'problem', 'rust', 'blast')]);

  it('passes a model that does what the docs say', () => {
    expect(findShortfalls(measure(PERFECT), documented)).toEqual([]);
  });

  it('fails one weak crop, however good the rest', () => {
    expect(findShortfalls(withWrongRice(5), {})).toEqual([
      'rice, Right when named: 67% (10/15) is below the required 70%',
    ]);
  });

  it('fails a figure that meets the requirement but not the docs', () => {
    expect(findShortfalls(withWrongRice(3), documented)).toContain(
      'rice, Right when named: 77% (10/13) is below the documented 100%',
    );
  });

  it('fails a crop for which nothing is ever named', () => {
    const silent = PERFECT.map(row =>
      row.crop === 'bean' ? { ...row, outcome: 'unsure' } : row,
    );
    expect(findShortfalls(measure(silent), {})).toEqual([
      'bean, Right when named: none is below the required 70%',
    ]);
  });

  it('refuses docs that have lost their table', () => {
    expect(() => readFiguresTable('# Title')).toThrow('no table');
  });
});
