import { toByteArray } from 'base64-js';

import { addFromTemplate } from './page';

import type { SharedFile, ShareSheet } from '@/device';

const NOTE_MS = 3_000;

async function shareOr(
  data: ShareData,
  instead: () => Promise<void> | void,
): Promise<void> {
  if (!navigator.canShare?.(data)) {
    return instead();
  }
  await navigator.share(data).catch((error: Error) => {
    if (error.name !== 'AbortError') {
      throw error;
    }
  });
}

async function copyAndSay(message: string): Promise<void> {
  await navigator.clipboard.writeText(message);
  const note = addFromTemplate('share-note');
  note.showPopover();
  setTimeout(() => note.remove(), NOTE_MS);
}

function toFile({ name, mimeType, content, encoding }: SharedFile): File {
  const part = encoding === 'base64' ? new Uint8Array(toByteArray(content)) : content;
  return new File([part], name, { type: mimeType });
}

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  URL.revokeObjectURL(href);
}

export const share: ShareSheet = {
  text: text => shareOr({ text }, () => copyAndSay(text)),
  file: shared => {
    const file = toFile(shared);
    return shareOr({ files: [file] }, () => download(file));
  },
};
