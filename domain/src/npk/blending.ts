import { foldText } from '../text';

import { usedIn } from './mix';

import type { Input, Mix } from './mix';

type Kind =
  | 'urea'
  | 'sa'
  | 'dap'
  | 'superphosphate'
  | 'fusedPhosphate'
  | 'lime'
  | 'ash'
  | 'mop'
  | 'other';

/** `useAtOnce` blends but doesn't keep; the rest shouldn't be blended at all. */
type Trouble = 'turnsSticky' | 'losesNitrogen' | 'locksPhosphate' | 'useAtOnce';

export type Clash = { trouble: Trouble; pair: [Input, Input] };

const TROUBLES: [Trouble, Kind[], Kind[]][] = [
  ['turnsSticky', ['urea'], ['superphosphate']],
  ['losesNitrogen', ['urea', 'sa'], ['lime', 'ash', 'fusedPhosphate']],
  ['locksPhosphate', ['dap', 'superphosphate'], ['lime']],
  ['useAtOnce', ['urea'], ['sa', 'dap', 'mop']],
  ['useAtOnce', ['dap'], ['superphosphate']],
];

const within = (value: number, low: number, high: number): boolean =>
  value >= low && value <= high;

/** Told by grade, so that any brand counts, and by name where grades are alike. */
export function kindOf({ name, n, p, k }: Input): Kind {
  const isNamed = (words: RegExp): boolean => n === 0 && words.test(foldText(name));
  const signs: [Kind, boolean][] = [
    ['lime', p + k < 5 && isNamed(/\b(voi|lime|dolomite?)\b/)],
    ['ash', isNamed(/\b(tro|ash)\b/)],
    ['fusedPhosphate', p > 0 && isNamed(/nung chay|van dien|ninh binh|fused|\bfmp\b/)],
    ['urea', within(n, 45, 47) && p + k === 0],
    ['sa', within(n, 20, 22) && p + k === 0],
    ['dap', within(n, 15, 21) && within(p, 42, 54) && k === 0],
    ['superphosphate', within(p, 14, 22) && n + k === 0],
    ['mop', within(k, 57, 63) && n + p === 0],
  ];
  return signs.find(([, fits]) => fits)?.[0] ?? 'other';
}

export function clashesIn(mix: Pick<Mix, 'inputs'>): Clash[] {
  const used = usedIn(mix).map(input => ({ input, kind: kindOf(input) }));
  const among = (kinds: Kind[]): Input[] =>
    used.filter(({ kind }) => kinds.includes(kind)).map(({ input }) => input);
  return TROUBLES.flatMap(([trouble, firsts, seconds]) =>
    among(firsts).flatMap(first =>
      among(seconds).map((second): Clash => ({ trouble, pair: [first, second] })),
    ),
  );
}

export function isUnblendable({ trouble }: Clash): boolean {
  return trouble !== 'useAtOnce';
}
