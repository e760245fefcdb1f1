import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  setLogLevel,
  where,
} from 'firebase/firestore';

import { connection, firebase } from '../connection';
import { toFailure } from '../failure';

import { fromSnapshot } from './plain';
import { PAGE_SIZE } from './query';

import type { RowQuery } from './query';
import type { Unsubscribe } from '@/device';
import type { Failure } from '@/types/loading';
import type {
  DocumentSnapshot,
  Firestore,
  QuerySnapshot,
  SnapshotMetadata,
} from 'firebase/firestore';

type OnFailure = (failure: Failure) => void;

type Observer<S> = { next(snapshot: S): void; error(error: unknown): void };

const OPTIONS = { includeMetadataChanges: true };

let started: Firestore | undefined;

function liveDb(): Firestore {
  if (!started) {
    const { connect, device } = connection();
    const db = getFirestore(firebase().app);
    setLogLevel('silent');
    connect?.liveFirestore(db);
    // On a phone the SDK can't see the link return, and would wait out its back-off.
    device.network.subscribe(isOnline =>
      isOnline ? enableNetwork(db) : disableNetwork(db),
    );
    started = db;
  }
  return started;
}

// An offline listener answers from memory, often with nothing, so only the server is heard.
function serverOnly<S extends { metadata: SnapshotMetadata }>(
  onChange: (snapshot: S) => void,
  onFailure: OnFailure,
): Observer<S> {
  return {
    next: snapshot => snapshot.metadata.fromCache || onChange(snapshot),
    error: error => onFailure(toFailure(error)),
  };
}

export function watchDoc<T>(
  path: string,
  onChange: (value: T | null) => void,
  onFailure: OnFailure,
): Unsubscribe {
  return onSnapshot(
    doc(liveDb(), path),
    OPTIONS,
    serverOnly<DocumentSnapshot>(
      snapshot => onChange(fromSnapshot<T>(snapshot)),
      onFailure,
    ),
  );
}

export function watchRows<R>(
  spec: RowQuery,
  onChange: (rows: R[]) => void,
  onFailure: OnFailure,
): Unsubscribe {
  const rows = query(
    collection(liveDb(), spec.path),
    ...(spec.where ?? []).map(filter => where(...filter)),
    ...(spec.orderBy ? [orderBy(...spec.orderBy)] : []),
    limit(spec.limit ?? PAGE_SIZE),
  );
  return onSnapshot(
    rows,
    OPTIONS,
    serverOnly<QuerySnapshot>(
      ({ docs }) => onChange(docs.map(row => fromSnapshot(row) as R)),
      onFailure,
    ),
  );
}
