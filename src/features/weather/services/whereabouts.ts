import { kmBetween, roundPoint } from '@duocmua/domain/weather';

import { changeLocal, currentViewer, loadLocal, loadSource } from '@/api';

import { forecastSource } from './forecasts';

import type { LocalValue } from '@/api';
import type { Locator, Position } from '@/device';
import type { PlaceRef } from '@duocmua/domain/places';
import type { Point } from '@duocmua/domain/weather';

type Whereabouts = { position: Point | null; picked: PlaceRef | null };

const NOWHERE: Whereabouts = { position: null, picked: null };
/** A rough fix wanders this far while the phone lies still. */
const WANDER_KM = 3;

/** Kept, so that a saved forecast needn't wait for a fix. Null until the first look. */
export const whereabouts: LocalValue<Whereabouts | null> = {
  name: 'whereabouts',
  scope: 'personal',
  initial: null,
};

export function pickPlace(picked: PlaceRef): Promise<void> {
  return changeLocal(whereabouts, () => ({ ...NOWHERE, picked }));
}

/** On the user's word, so it may prompt. A refusal leaves the place as it was. */
export async function askPosition(locator: Locator): Promise<Position['status']> {
  const { uid } = currentViewer();
  const fix = await locator.locate({ mayAsk: true });
  if (fix.status === 'found') {
    await changeLocal(
      whereabouts,
      () => ({ ...NOWHERE, position: roundPoint(fix) }),
      uid,
    );
  }
  return fix.status;
}

async function positionAfter(
  fix: Position,
  last: Whereabouts | null,
): Promise<Point | null> {
  const kept = last?.position ?? null;
  if (fix.status !== 'found') {
    return fix.status === 'denied' ? null : kept;
  }
  const point = roundPoint(fix);
  if (!last) {
    return point;
  }
  if (kept && kmBetween(kept, point) < WANDER_KM) {
    return kept;
  }
  // The forecast on screen stays until the new place has one of its own.
  return loadSource(forecastSource, point).then(
    () => point,
    () => kept,
  );
}

/** Keeps up with the phone where it has leave to, and never prompts. */
export async function followPosition(locator: Locator): Promise<void> {
  const { uid } = currentViewer();
  const last = await loadLocal(whereabouts, uid);
  if (last?.picked) {
    return;
  }
  const position = await positionAfter(await locator.locate({ mayAsk: false }), last);
  if (position !== last?.position && uid === currentViewer().uid) {
    // A choice that the user made meanwhile stands.
    await changeLocal(whereabouts, now =>
      now === last ? { ...NOWHERE, position } : now,
    );
  }
}
