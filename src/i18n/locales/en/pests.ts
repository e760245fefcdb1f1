import type { English } from '../../types';

export const pests: English<'pests'> = {
  title: 'Pest guide',
  detail: 'Compare the signs, even offline',
  search: 'Name or symptom',
  bySymptom: 'With similar symptoms',
  none: 'Nothing matches',
  noneText: 'Try other words or another crop, or ask an expert.',
  kind: { disease: 'Disease', pest: 'Pest', nutrition: 'Nutrition' },
  part: {
    symptoms: 'Symptoms',
    lookAlikes: 'Look-alikes',
    treatment: 'Treatment',
    prevention: 'Prevention',
  },
  guideOnly:
    'Photo diagnosis can’t recognise this one yet. Check for the signs in the field.',
  advisory:
    'This guide is advisory. Use only registered products, as their labels direct.',
};
