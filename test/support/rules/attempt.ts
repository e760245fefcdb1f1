import {
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { storedAccount } from '../../../dev/seed/accounts';
import { uniqueId } from '../unique';

import type { Scene } from './people';
import type { Database, Documents, Fields, Operation, Table } from './types';

/** Answers whether the rules allow it. A write sends `fields` in place of the valid ones. */
export type Attempt = (
  operation: Operation,
  scene: Scene,
  fields?: Fields,
) => Promise<boolean>;

export function validWrite(table: Table, operation: Operation, { owner }: Scene): Fields {
  return (operation === 'update' && table.change?.(owner)) || table.doc(owner);
}

function accountsOf({ caller, record, owner }: Scene): Documents {
  return {
    [`users/${owner.id}`]: storedAccount(owner),
    ...(caller && { [`users/${caller.id}`]: record && storedAccount(record) }),
  };
}

export function attemptsOn(database: Database, name: string, table: Table): Attempt {
  return async (operation, scene, fields = validWrite(table, operation, scene)) => {
    const { caller, owner } = scene;
    const path = table.path?.(owner, uniqueId()) ?? `${name}/${uniqueId()}`;
    await database.given({
      ...table.given?.(owner),
      [path]: table.doc(owner),
      ...accountsOf(scene),
      ...(operation === 'create' && { [path]: null }),
    });
    const target = doc(database.as(caller), path);
    const requests = {
      get: () => getDoc(target),
      list: () => getDocs(query(target.parent, ...(table.list?.(owner) ?? []))),
      create: () => setDoc(target, fields),
      update: () => updateDoc(target, fields),
      delete: () => deleteDoc(target),
    };
    try {
      await requests[operation]();
      return true;
    } catch (error) {
      if (error.code !== 'permission-denied') {
        throw error;
      }
      return false;
    }
  };
}

/** Tries the cases one after another, since each arranges the same accounts anew. */
export async function whichPass<T>(
  cases: readonly T[],
  passes: (one: T) => Promise<boolean>,
): Promise<T[]> {
  const passed = [];
  for (const one of cases) {
    if (await passes(one)) {
      passed.push(one);
    }
  }
  return passed;
}
