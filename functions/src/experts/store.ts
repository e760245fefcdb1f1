import { fromSnapshot } from '../core';

import type { Question } from '@duocmua/domain/experts';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

export function questionRef(db: Firestore, id: string): DocumentReference {
  return db.collection('questions').doc(id);
}

/** A question's fields as Firestore keeps them. Each number among them is a time. */
export function storedFields(fields: Partial<Question>): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([field]) => field !== 'id')
      .map(([field, value]) => [
        field,
        typeof value === 'number' ? new Date(value) : value,
      ]),
  );
}

/** In a transaction, so of many experts who claim at once only one finds it open. */
export function changeQuestion(
  ref: DocumentReference,
  change: (stored: Question) => Question,
): Promise<Question | null> {
  return ref.firestore.runTransaction(async transaction => {
    const before = fromSnapshot<Question>(await transaction.get(ref));
    if (!before) {
      return null;
    }
    const after = change(before);
    const changes = Object.entries(after).filter(
      ([field, value]) => value !== before[field as keyof Question],
    );
    if (changes.length > 0) {
      transaction.update(ref, storedFields(Object.fromEntries(changes)));
    }
    return after;
  });
}
