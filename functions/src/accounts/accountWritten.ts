import { isDeepStrictEqual } from 'node:util';

import { bylineOf, isMember } from '@duocmua/domain/accounts';

import { trigger } from '../core';
import { removePhotos } from '../photos';

import { refreshCopies } from './copies';
import { listReferral } from './referrals';
import { syncClaims } from './roles';

import type { Account } from '@duocmua/domain/accounts';

export const accountWritten = trigger<Account>(
  'users/{uid}',
  async ({ before, after }, context) => {
    if (before && after && !isDeepStrictEqual(before.roles, after.roles)) {
      await syncClaims(context, after.id);
    }
    if (!isMember(after)) {
      return;
    }
    if (!isMember(before)) {
      if (after.referredBy) {
        await listReferral(context.db, after.id);
      }
    } else if (!isDeepStrictEqual(bylineOf(before), bylineOf(after))) {
      await refreshCopies(context, after.id);
      // Last, since posts showed the old avatar until now.
      await removePhotos(context, after.id, [before.avatarUrl], {
        except: [after.avatarUrl],
      });
    }
  },
);
