import { reachVerdict } from './verdict';

const RICE = {
  labels: { blast: 0, healthy: 1, tungro: 2 },
  temperature: 1,
  thresholds: { blast: 0.7, healthy: 0.8, tungro: 0.98 },
};
const NOT_A_PLANT = 4;

const judge = (
  { blast = 0, healthy = 0, tungro = 0, maize = 0, thing = 0 },
  crop = RICE,
) =>
  reachVerdict(
    [blast, healthy, tungro, maize, thing].map(share => Math.log(share + 1e-9)),
    crop,
    NOT_A_PLANT,
  );

it.each([
  [{ blast: 0.75, tungro: 0.25 }, 'problem', null],
  [{ blast: 0.65, tungro: 0.35 }, 'unsure', 'lowConfidence'],
  [{ tungro: 0.9, blast: 0.1 }, 'unsure', 'lowConfidence'],
  [{ healthy: 0.85, blast: 0.15 }, 'healthy', null],
  [{ healthy: 0.75, blast: 0.25 }, 'unsure', 'lowConfidence'],
  [{ blast: 0.6, maize: 0.4 }, 'unsure', 'lowConfidence'],
  [{ blast: 0.1, maize: 0.9 }, 'unsure', 'otherCrop'],
  [{ blast: 0.1, thing: 0.9 }, 'unsure', 'notAPlant'],
])('answers %j with %s (%s)', (shares, outcome, reason) => {
  expect(judge(shares)).toMatchObject({ outcome, reason });
});

it("ranks only the chosen crop's labels, best first, even when it declines", () => {
  expect(judge({ tungro: 0.06, blast: 0.03, healthy: 0.01, maize: 0.9 }).ranked).toEqual([
    { label: 'tungro', confidence: expect.closeTo(0.6) },
    { label: 'blast', confidence: expect.closeTo(0.3) },
    { label: 'healthy', confidence: expect.closeTo(0.1) },
  ]);
});

it("softens confidence by the crop's temperature before applying the threshold", () => {
  const { outcome, ranked } = judge(
    { blast: 0.8, tungro: 0.2 },
    { ...RICE, temperature: 2 },
  );
  expect(ranked[0].confidence).toBeCloseTo(2 / 3);
  expect(outcome).toBe('unsure');
});
