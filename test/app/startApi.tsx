import { NavigationContainer } from '@react-navigation/native';
import { Provider } from 'react-redux';

import { createStore, openConnection } from '@/api';

// The store reports closed queries on the next frame, which must come before Jest leaves.
afterAll(() => {
  jest.useRealTimers();
  return new Promise(resolve => setTimeout(resolve, 600));
});

/** Starts the data layer on a phone made of maps, for unit tests of hooks and services. */
export function startApi() {
  const disk = new Map();
  const files = new Map();
  const networkListeners = new Set();
  let isOnline = true;
  const device = {
    storage: {
      getItem: async key => disk.get(key) ?? null,
      setItem: async (key, value) => disk.set(key, value),
      removeMany: async keys => keys.forEach(key => disk.delete(key)),
      getAllKeys: async () => [...disk.keys()],
    },
    files: {
      write: async (folder, name, base64) => files.set(`${folder}/${name}`, base64),
      read: async (folder, name) => files.get(`${folder}/${name}`),
      list: async folder =>
        [...files.keys()]
          .filter(path => path.startsWith(`${folder}/`))
          .map(path => path.split('/')[1]),
      remove: async (folder, name) => files.delete(`${folder}/${name}`),
    },
    network: {
      isOnline: () => isOnline,
      subscribe(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
  };
  const mediaStore = {
    put: jest.fn(async ({ id }) => `https://photos.example/${id}`),
    remove: jest.fn(),
  };
  const store = createStore();
  openConnection({ device, mediaStore, settings: {} }, store);
  return {
    disk,
    files,
    mediaStore,
    setOnline(value) {
      isOnline = value;
      networkListeners.forEach(listener => listener(value));
    },
    wrapper: ({ children }) => (
      <Provider store={store}>
        <NavigationContainer>{children}</NavigationContainer>
      </Provider>
    ),
  };
}
