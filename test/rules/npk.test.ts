import {
  BUILT_IN_FERTILIZERS,
  NPK_LIMITS,
  solveMix,
  toStored,
} from '@duocmua/domain/npk';
import { orderBy, serverTimestamp, where } from 'firebase/firestore';

import { setUpRules, THEMSELVES } from '../support/rules';

const mix = toStored(
  solveMix({ target: { n: 16, p: 16, k: 8 }, totalKg: 1, inputs: BUILT_IN_FERTILIZERS }),
);
const [portion] = mix.inputs;

setUpRules().table('mixes', {
  doc: owner => ({ ...mix, userId: owner.id, createdAt: serverTimestamp() }),
  list: owner => [where('userId', '==', owner.id), orderBy('createdAt', 'desc')],
  allow: { get: THEMSELVES, list: THEMSELVES, create: ['owner'], delete: ['owner'] },
  forged: [
    { userId: 'other' },
    { createdAt: new Date(0) },
    { targetN: 60, targetP: 40, targetK: 1 },
    { fillerKg: -1 },
    { fillerKg: 2 },
    { inputs: [{ ...portion, kg: -1 }] },
    { inputs: [portion, { ...portion, note: 'extra' }] },
    { inputs: [{ ...portion, name: 'x'.repeat(NPK_LIMITS.name.max + 1) }] },
  ],
  lengths: {
    inputs: {
      ...NPK_LIMITS.savedInputs,
      item: () => ({ ...portion, name: 'x'.repeat(NPK_LIMITS.name.max) }),
    },
  },
  ranges: {
    targetN: NPK_LIMITS.target,
    targetP: NPK_LIMITS.target,
    targetK: NPK_LIMITS.target,
    totalKg: NPK_LIMITS.totalKg,
  },
});
