import { originOf } from '../ports';

import { Problem } from './lifetime';

import type { Ports } from '../ports';

async function ask(ports: Ports, route: string, init: RequestInit): Promise<void> {
  const response = await fetch(`${originOf(ports.hub)}${route}`, init);
  const answer = await response.text();
  if (!response.ok) {
    throw new Problem(`The emulators refused ${route}: ${answer}`);
  }
}

export function pauseTriggers(ports: Ports): Promise<void> {
  return ask(ports, '/functions/disableBackgroundTriggers', { method: 'PUT' });
}

/** Loads the functions anew from their bundle, with triggers on. */
export function reloadFunctions(ports: Ports): Promise<void> {
  return ask(ports, '/functions/enableBackgroundTriggers', { method: 'PUT' });
}

/** What `firebase emulators:export` asks for, without starting a second CLI. */
export function exportData(ports: Ports, path: string): Promise<void> {
  return ask(ports, '/_admin/export', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ path }),
  });
}
