export { clashesIn, isUnblendable } from './blending';
export {
  BUILT_IN_FERTILIZERS,
  COMMON_GRADES,
  costOf,
  inBags,
  inUsualBags,
  isBuiltIn,
  kgDecimals,
  USUAL_BAG_KG,
} from './fertilizers';
export type { Fertilizer } from './fertilizers';
export {
  gapsOf,
  isExact,
  mixOf,
  NPK_LIMITS,
  NUTRIENTS,
  reachedBy,
  toStored,
  usedIn,
} from './mix';
export type { Grade, Mix, Portion, SavedMix } from './mix';
export { fertilizerSchema, mixSchema, previewSchema } from './schemas';
export type { MixEntry, MixValues, TypedGrade } from './schemas';
export { solveMix } from './solveMix';
