import QrCode from 'lucide-react-native/icons/qr-code';

import { BatchQrScreen } from './screens/BatchQrScreen';
import { BatchScreen } from './screens/BatchScreen';
import { EditBatchScreen } from './screens/EditBatchScreen';
import { EventScreen } from './screens/EventScreen';
import { MyBatchesScreen } from './screens/MyBatchesScreen';
import { NewBatchScreen } from './screens/NewBatchScreen';
import { ScanScreen } from './screens/ScanScreen';
import { TraceScreen } from './screens/TraceScreen';

import type { AppFeature, Gate } from '@/types/routes';

type TraceRoutes = {
  Trace: undefined;
  Scan: undefined;
  Batch: { code: string };
  BatchQr: { code: string };
  MyBatches: undefined;
  NewBatch: undefined;
  EditBatch: { code: string };
  BatchEvent: { code: string; eventId?: string };
};

declare module '@/types/routes' {
  interface Routes extends TraceRoutes {}
}

const gate: Gate = {
  needs: 'member',
  title: 'trace.myBatches',
  reason: 'trace.signInReason',
};

export const trace: AppFeature<TraceRoutes> = {
  screens: {
    Trace: { screen: () => TraceScreen, path: 'trace' },
    Scan: { screen: () => ScanScreen, path: 'trace/scan' },
    Batch: { screen: () => BatchScreen, path: 't/:code' },
    BatchQr: { screen: () => BatchQrScreen, path: 't/:code/qr' },
    MyBatches: {
      screen: () => MyBatchesScreen,
      path: 'batches',
      gate,
      menu: { section: 'mine', label: 'trace.myBatches', icon: QrCode },
    },
    NewBatch: { screen: () => NewBatchScreen, path: 'batches/new', gate },
    EditBatch: { screen: () => EditBatchScreen, path: 't/:code/edit', gate },
    BatchEvent: { screen: () => EventScreen, path: 't/:code/event', gate },
  },
};
