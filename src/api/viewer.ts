import { isMember } from '@duocmua/domain/accounts';
import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { connection } from './connection';
import { FailureError } from './failure';

import type { Account, Member } from '@duocmua/domain/accounts';
import type { PayloadAction } from '@reduxjs/toolkit';

/** Who holds the phone. `account` is null for a guest, and until it first arrives. */
export type Viewer = { uid: string | null; account: Account | null };

export const GUEST: Viewer = { uid: null, account: null };

export const viewerSlice = createSlice({
  name: 'viewer',
  initialState: GUEST,
  reducers: { changed: (_state, action: PayloadAction<Viewer>) => action.payload },
});

export function setViewer(viewer: Viewer): void {
  connection().store.dispatch(viewerSlice.actions.changed(viewer));
}

export function currentViewer(): Viewer {
  return connection().store.getState().viewer;
}

/** For services that act in the member's name. */
export function currentMember(): Member {
  const { account } = currentViewer();
  if (!isMember(account)) {
    throw new FailureError('signedOut');
  }
  return account;
}

export function useViewer<T>(select: (viewer: Viewer) => T): T {
  return useSelector((state: { viewer: Viewer }) => select(state.viewer));
}
