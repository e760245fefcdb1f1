import ScanSearch from 'lucide-react-native/icons/scan-search';

import { DiagnoseScreen } from './screens/DiagnoseScreen';
import { HistoryScreen } from './screens/HistoryScreen';
import { ResultScreen } from './screens/ResultScreen';

import type { AppFeature, Gate } from '@/types/routes';

type DiagnosisRoutes = {
  Diagnose: undefined;
  Diagnosis: { diagnosisId: string };
  DiagnosisHistory: undefined;
};

declare module '@/types/routes' {
  interface Routes extends DiagnosisRoutes {}
}

const gate: Gate = {
  needs: 'member',
  title: 'diagnosis.title',
  reason: 'diagnosis.signInReason',
};

export const diagnosis: AppFeature<DiagnosisRoutes> = {
  screens: {
    Diagnose: { screen: () => DiagnoseScreen, path: 'diagnose', gate },
    Diagnosis: { screen: () => ResultScreen, path: 'diagnoses/:diagnosisId', gate },
    DiagnosisHistory: {
      screen: () => HistoryScreen,
      path: 'diagnoses',
      gate,
      menu: { section: 'mine', label: 'diagnosis.history.title', icon: ScanSearch },
    },
  },
};
