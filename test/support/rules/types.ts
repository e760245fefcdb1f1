import type { Person } from './people';
import type { Member, Role } from '@duocmua/domain/accounts';
import type { Bounds } from '@duocmua/domain/validation';
import type { Firestore, QueryConstraint } from 'firebase/firestore';

export type Fields = Record<string, unknown>;

/** Documents by path. Null stands for one that doesn't exist. */
export type Documents = Record<string, Fields | null>;

export type Operation = 'get' | 'list' | 'create' | 'update' | 'delete';

export type Database = {
  /** The client of someone who holds this member's token, or of a guest. */
  as(member: Member | null): Firestore;
  /** Writes past the rules. */
  given(documents: Documents): Promise<void>;
};

export type Table = {
  /** By default, the table's name and the id. */
  path?(owner: Member, id: string): string;
  /** The role that owning such a document takes. */
  ownerRole?: Role;
  /** Other documents that the rules look at. */
  given?(owner: Member): Documents;
  /** A valid new document. */
  doc(owner: Member): Fields;
  /** A valid update. By default, the document written again. */
  change?(owner: Member): Fields;
  /** The app's query of the collection. */
  list?(owner: Member): QueryConstraint[];
  /** Everyone who isn't named must be refused. */
  allow: Partial<Record<Operation, Person[]>>;
  /** Changes that each make the owner's valid write one to refuse. */
  forged?: Fields[];
  /** The fields that a new document may lack. */
  optional?: string[];
  /** The lengths of texts, and of lists, for which `item` makes an entry. */
  lengths?: Record<string, Bounds & { item?(position: number, owner: Member): unknown }>;
  ranges?: Record<string, Bounds>;
};
