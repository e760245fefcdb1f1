import { DEFAULT_BASE_PORT, originOf } from '../../dev/ports';
import { layoutOf } from '../../dev/run/layout';

/** The tests' own stack, clear of the one that `npm run dev` starts. */
export const layout = layoutOf('test', DEFAULT_BASE_PORT + 100);

export const { ports } = layout;

/** An address of the Firestore emulator's own API. */
export function firestoreEmulator(route: string): string {
  return `${originOf(ports.firestore)}/emulator/v1/projects/${route}`;
}
