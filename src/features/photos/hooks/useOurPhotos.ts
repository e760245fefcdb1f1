import { photoKey } from '@duocmua/domain/photos';

import { useSettings } from '@/config';

/** A document's photo addresses are untrusted: these are the ones in our own bucket. */
export function useOurPhotos(urls: readonly string[]): string[] {
  const { photoBaseUrl } = useSettings();
  return urls.filter(url => photoKey(url, photoBaseUrl));
}
