import { createHash } from 'node:crypto';

import { isDiscarded } from '@duocmua/domain/diagnosis';

import { fromSnapshot } from '../core';

import type { Upload } from '../photos';
import type { Diagnosis } from '@duocmua/domain/diagnosis';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';

export function diagnosisRef(db: Firestore, id: string): DocumentReference {
  return db.collection('diagnoses').doc(id);
}

export function hashOf({ bytes }: Upload): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** An unsaved result is gone after its day, whether or not the sweep has run. */
export function liveDiagnosis(snapshot: DocumentSnapshot, now: number): Diagnosis | null {
  const diagnosis = fromSnapshot<Diagnosis>(snapshot);
  return diagnosis && !isDiscarded(diagnosis, now) ? diagnosis : null;
}
