import { currentMember } from '../viewer';

import type { Filter, RowQuery } from './query';

/** The member's own documents, newest first. `owner` is the field that holds their uid. */
export function ownRows(path: string, owner: string, ...filters: Filter[]): RowQuery {
  return {
    path,
    where: [[owner, '==', currentMember().id], ...filters],
    orderBy: ['createdAt', 'desc'],
  };
}
