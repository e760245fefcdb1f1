import { sweepJob } from '../core';

import { diagnose } from './diagnose';
import { diagnosisWritten } from './diagnosisWritten';
import { handOffDiagnosis, saveDiagnosis } from './keepPhoto';

import type { Feature } from '../core';

export const diagnosis: Feature = {
  callables: [diagnose, saveDiagnosis, handOffDiagnosis],
  triggers: { diagnosisWritten },
  jobs: { sweepDiagnoses: sweepJob('diagnoses') },
  holdings: [
    {
      collection: 'diagnoses',
      links: [{ user: 'userId', exported: true, purge: 'delete', photos: ['photoUrl'] }],
    },
  ],
};
