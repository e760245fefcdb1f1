import { writeRestriction } from '@duocmua/domain/accounts';
import { fault } from '@duocmua/domain/faults';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import {
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore/lite';

import { attempt, withRetries } from '../attempts';
import { firebase } from '../connection';
import { FailureError, toFailure } from '../failure';
import { currentViewer } from '../viewer';

import { fetchGuardedDoc } from './fetch';

import type {
  DocumentData,
  DocumentReference,
  FieldValue,
} from 'firebase/firestore/lite';

/** A field's value that the server replaces with its own time. */
export function serverTime(): FieldValue {
  return serverTimestamp();
}

function restriction(): string | undefined {
  const { account } = currentViewer();
  return (account && writeRestriction(account, Date.now())) ?? undefined;
}

/** The rules refuse a repeat of a write that landed, so `hasLanded` judges each refusal. */
function write(
  path: string,
  send: (ref: DocumentReference) => Promise<void>,
  hasLanded?: () => Promise<boolean>,
): Promise<void> {
  return withRetries(async () => {
    try {
      await attempt(() => send(doc(firebase().db, path)));
    } catch (error) {
      if (toFailure(error).kind !== 'denied') {
        throw error;
      }
      if (!(await hasLanded?.())) {
        throw new FailureError('denied', restriction());
      }
    }
  });
}

/** Writes a whole document that its owner may write any number of times. */
export function saveDoc(path: string, data: DocumentData): Promise<void> {
  return write(path, ref => setDoc(ref, data));
}

export function changeDoc(path: string, changes: DocumentData): Promise<void> {
  return write(path, ref => updateDoc(ref, changes));
}

/** Sets these fields in several documents, given by path: all of them or none. */
export function mergeDocs(documents: Record<string, DocumentData>): Promise<void> {
  const paths = Object.keys(documents);
  return write(paths[0], ({ firestore }) => {
    const batch = writeBatch(firestore);
    paths.forEach(path =>
      batch.set(doc(firestore, path), documents[path], { merge: true }),
    );
    return batch.commit();
  });
}

export function removeDoc(path: string): Promise<void> {
  return write(
    path,
    deleteDoc,
    async () => !restriction() && !(await fetchGuardedDoc(path)),
  );
}

/** Makes a document once: `content` is what the user gave, `fixed` its byline, times and counters. */
export function createDoc(
  path: string,
  content: DocumentData,
  fixed: DocumentData,
): Promise<void> {
  return write(
    path,
    ref => setDoc(ref, { ...content, ...fixed }),
    async () => {
      const landed = await fetchGuardedDoc<DocumentData>(path);
      // An earlier try got through unnoticed, and the user has changed the draft since.
      if (
        landed &&
        copyWithStructuralSharing(landed, { ...landed, ...content }) !== landed
      ) {
        await attempt(() => updateDoc(doc(firebase().db, path), content)).catch(error => {
          throw toFailure(error).kind === 'denied'
            ? new FailureError('conflict', fault('forms.alreadySent'))
            : error;
        });
      }
      return landed !== null;
    },
  );
}
