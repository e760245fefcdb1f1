import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore';

import { LOOPBACK } from '../../../dev/ports';
import { ROOT } from '../../../dev/run/layout';
import { storedAccount } from '../../../dev/seed/accounts';
import { newMember } from '../members';
import { emptyProject, newProject } from '../projects';
import { ports } from '../stack';

import { testTable } from './table';

import type { Database, Documents, Table } from './types';
import type { MemberOptions } from '../members';
import type { Member } from '@duocmua/domain/accounts';
import type { RulesTestEnvironment } from '@firebase/rules-unit-testing';
import type { Firestore } from 'firebase/firestore';

export type Rules = Database & {
  /** Makes an account, for a test that no table can express. */
  member(options?: MemberOptions): Promise<Member>;
  table(name: string, table: Table): void;
};

/** Loads firestore.rules into a project of this test file's own. */
export function setUpRules(): Rules {
  const projectId = newProject();
  const clients = new Map<string, Firestore>();
  const unchecked = getFirestore(initializeApp({ projectId }));
  connectFirestoreEmulator(unchecked, LOOPBACK, ports.firestore, {
    mockUserToken: 'owner',
  });
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK would log each of the refusals that these tests ask for.
    setLogLevel('silent');
    const rules = readFileSync(path.join(ROOT, 'firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { host: LOOPBACK, port: ports.firestore, rules },
    });
  });

  afterAll(async () => {
    await environment?.cleanup();
    await deleteApp(unchecked.app);
    await emptyProject(projectId);
  });

  function as(member: Member | null): Firestore {
    const key = JSON.stringify([member?.id, member?.roles]);
    if (!clients.has(key)) {
      const context = member
        ? environment.authenticatedContext(member.id, { roles: member.roles })
        : environment.unauthenticatedContext();
      clients.set(key, context.firestore());
    }
    return clients.get(key)!;
  }

  function given(documents: Documents): Promise<void> {
    const batch = writeBatch(unchecked);
    for (const [place, fields] of Object.entries(documents)) {
      if (fields) {
        batch.set(doc(unchecked, place), fields);
      } else {
        batch.delete(doc(unchecked, place));
      }
    }
    return batch.commit();
  }

  return {
    as,
    given,
    table: (name, table) => testTable({ as, given }, name, table),
    async member(options) {
      const member = newMember(options);
      await given({ [`users/${member.id}`]: storedAccount(member) });
      return member;
    },
  };
}
