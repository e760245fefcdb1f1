import { connection } from '../connection';
import { FailureError } from '../failure';
import { newId } from '../ids';
import { folderOf, loadStored, storedKeys } from '../storage/stored';
import { currentViewer } from '../viewer';

/** A photo in a form. Until it has a `url`, its bytes lie in the user's folder on the phone. */
export type DraftPhoto = {
  id: string;
  url: string | null;
  /** Set while `url` is an upload that no document is known to use. */
  uploadedAt?: number;
};

// A photo just taken may not be in a saved draft yet, and must outlive a sweep.
const keptSinceStart = new Set<string>();

const fileName = ({ id }: DraftPhoto): string => `${id}.jpg`;

function ownFolder(): string {
  const { uid } = currentViewer();
  if (!uid) {
    throw new FailureError('signedOut');
  }
  return uid;
}

/** A photo that a document already has, for the form that edits it. */
export function sentPhoto(url: string): DraftPhoto {
  return { id: url, url };
}

export async function keepPhoto(base64: string): Promise<DraftPhoto> {
  const photo = { id: newId(), url: null };
  keptSinceStart.add(fileName(photo));
  await connection().device.files.write(ownFolder(), fileName(photo), base64);
  return photo;
}

export async function photoAddress(photo: DraftPhoto): Promise<string> {
  return connection().device.files.address(ownFolder(), fileName(photo));
}

export async function readPhoto(photo: DraftPhoto): Promise<string> {
  return connection().device.files.read(ownFolder(), fileName(photo));
}

/** Removes the user's photos that no draft or queued post mentions any more. */
export async function sweepPhotos(uid: string): Promise<void> {
  const { files } = connection().device;
  const keys = await storedKeys(`${folderOf('personal', uid)}/values`);
  const unsent = JSON.stringify(await Promise.all(keys.map(loadStored)));
  const isInUse = (name: string): boolean =>
    unsent.includes(name.replace('.jpg', '')) ||
    (keptSinceStart.has(name) && currentViewer().uid === uid);
  const names = await files.list(uid);
  await Promise.all(
    names.filter(name => !isInUse(name)).map(name => files.remove(uid, name)),
  );
}
