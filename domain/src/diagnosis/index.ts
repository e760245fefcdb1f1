export type { Diagnose, HandOffDiagnosis, SaveDiagnosis } from './calls';
export { DIAGNOSIS_LIMITS, isDiscarded, likelihoodOf, summaryOf } from './diagnosis';
export type {
  Diagnosis,
  DiagnosisSummary,
  Doubt,
  Finding,
  HandOff,
  Likelihood,
  Match,
} from './diagnosis';
