import { configureStore } from '@reduxjs/toolkit';

import { readApi } from './reads/readApi';
import { viewerSlice } from './viewer';

import type { Viewer } from './viewer';
import type { Store, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

type State = { viewer: Viewer; reads: ReturnType<typeof readApi.reducer> };

export type AppStore = Store<State> & {
  dispatch: ThunkDispatch<State, undefined, UnknownAction>;
};

export function createStore(): AppStore {
  return configureStore({
    reducer: { viewer: viewerSlice.reducer, reads: readApi.reducer },
    // Both checks walk every loaded row on each action, which stalls long lists.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(
        readApi.middleware,
      ),
  });
}
