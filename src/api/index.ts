export {
  endSignIn,
  renewTokenFor,
  signInAddress,
  signInWithApple,
  signInWithGoogle,
  signInWithToken,
  usesApple,
  watchUser,
} from './auth';
export { call, callWrite } from './call';
export { openConnection } from './connection';
export type { AppServices } from './connection';
export {
  keepPhoto,
  photoAddress,
  readPhoto,
  sentPhoto,
  sweepPhotos,
} from './drafts/keptPhotos';
export type { DraftPhoto } from './drafts/keptPhotos';
export { photosReady, whilePreparing } from './drafts/preparing';
export { UPLOAD_DEADLINE_MS, uploadPhotos, withdrawPhotos } from './drafts/uploadPhotos';
export { FailureError, isLinkFailure, toFailure } from './failure';
export { fetchById, fetchDoc, fetchPage } from './firestore/fetch';
export { ownRows } from './firestore/ownRows';
export { PAGE_SIZE } from './firestore/query';
export type { Filter, Page, RowQuery } from './firestore/query';
export { watchDoc, watchRows } from './firestore/watch';
export {
  changeDoc,
  createDoc,
  mergeDocs,
  removeDoc,
  saveDoc,
  serverTime,
} from './firestore/write';
export { newId } from './ids';
export { defineSource } from './reads/sources';
export {
  loadSource,
  patchRow,
  patchValue,
  putRow,
  putValue,
  refreshSources,
  savedValue,
} from './reads/updates';
export { useList } from './reads/useList';
export { useRead } from './reads/useRead';
export { useIsSavedContentDrawn } from './storage/drawn';
export { clearAfter } from './storage/leave';
export { changeLocal, clearLocal, loadLocal, useLocal } from './storage/localValue';
export type { LocalValue } from './storage/localValue';
export { indexStored } from './storage/stored';
export { createStore } from './store';
export { useAction } from './useAction';
export type { Action } from './useAction';
export { currentMember, currentViewer, GUEST, setViewer, useViewer } from './viewer';
export type { Viewer } from './viewer';
export { onWake } from './wake';
