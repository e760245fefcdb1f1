import { findingOf } from './finding';

const finding = (outcome, scores, reason = null) =>
  findingOf(
    {
      outcome,
      reason,
      ranked: Object.entries(scores).map(([label, confidence]) => ({
        label,
        confidence,
      })),
    },
    'coffee',
  );
const scoresOf = ({ results }) =>
  results.map(({ label, confidence }) => [label, confidence]);

test('gives up to three problems with their texts, and never "healthy" among them', () => {
  const found = finding('problem', {
    rust: 0.404,
    healthy: 0.2,
    'leaf-miner': 0.17,
    'red-spider-mite': 0.13,
    'phoma-leaf-spot': 0.09,
  });
  expect(scoresOf(found)).toEqual([
    ['rust', 0.4],
    ['leaf-miner', 0.17],
    ['red-spider-mite', 0.13],
  ]);
  expect(found.results[0]).toMatchObject({
    name: { vi: 'Gỉ sắt', en: 'Coffee leaf rust' },
    symptoms: { vi: expect.any(String) },
    treatment: { en: expect.any(String) },
  });
});

test('never claims certainty, and leaves out a remote chance', () => {
  expect(scoresOf(finding('problem', { rust: 0.999, 'leaf-miner': 0.001 }))).toEqual([
    ['rust', 0.99],
  ]);
});

test('names a problem at exactly 0.3', () => {
  expect(scoresOf(finding('problem', { rust: 0.3 }))).toEqual([['rust', 0.3]]);
});

test.each([
  ['lowConfidence', 'problem', { rust: 0.2999 }, null],
  ['lowConfidence', 'problem', { rust: NaN }, null],
  ['lowConfidence', 'problem', {}, null],
  ['lowConfidence', 'problem', { 'not-in-the-guide': 0.6, rust: 0.4 }, null],
  ['lowConfidence', 'healthy', { healthy: 0.2 }, null],
  ['lowConfidence', 'unsure', { rust: 0.6 }, 'lowConfidence'],
  ['looksHealthy', 'healthy', { healthy: 0.6, rust: 0.4 }, null],
  ['tooDark', 'unsure', { rust: 0.9 }, 'tooDark'],
  ['blurred', 'unsure', { rust: 0.9 }, 'blurred'],
  ['notAPlant', 'unsure', { rust: 0.9 }, 'notAPlant'],
  ['otherCrop', 'unsure', { rust: 0.9 }, 'otherCrop'],
  ['cropNotCovered', 'unsure', {}, 'cropNotCovered'],
])('says %s and no guess for %s %j', (doubt, outcome, scores, reason) => {
  expect(finding(outcome, scores, reason)).toEqual({ doubt, results: [] });
});
