import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../ports';

export const storage: KeyValueStore = createAsyncStorage('app');
