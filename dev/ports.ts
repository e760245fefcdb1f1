/** The "demo-" prefix makes the Firebase CLI and SDKs refuse to reach any real project. */
export const PROJECT_ID = 'demo-duocmua';
export const LOOPBACK = '127.0.0.1';
export const DEFAULT_BASE_PORT = 8090;

const OFFSETS = {
  app: 0,
  auth: 1,
  firestore: 2,
  functions: 3,
  standIns: 4,
  smtp: 5,
  firestoreSocket: 6,
  hub: 7,
  logging: 8,
  eventarc: 9,
  tasks: 10,
  inspector: 11,
};

export type Ports = Record<keyof typeof OFFSETS, number>;

/** Every port of one local stack follows from the app's, so several stacks can run side by side. */
export function portsFrom(base: number): Ports {
  const entries = Object.entries(OFFSETS).map(([name, offset]) => [name, base + offset]);
  return Object.fromEntries(entries) as Ports;
}

export function originOf(port: number): string {
  return `http://${LOOPBACK}:${port}`;
}
