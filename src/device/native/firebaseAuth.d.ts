import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package has this export on React Native but leaves it out of its default typings.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
