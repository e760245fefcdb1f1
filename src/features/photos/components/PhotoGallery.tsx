import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RemotePhoto, Tappable } from '@/components/ui';

import { useOurPhotos } from '../hooks/useOurPhotos';

import { PhotoGrid } from './PhotoGrid';
import { PhotoViewer } from './PhotoViewer';

import type { ReactElement } from 'react';

type Props = {
  urls: readonly string[];
  /** One row of small tiles, as under a reply. */
  small?: boolean;
};

// Four make a square; otherwise a row holds up to three.
const columnsFor = (count: number): number => (count === 4 ? 2 : Math.min(count, 3));

export function PhotoGallery({ urls, small }: Props): ReactElement {
  const { t } = useTranslation();
  const photos = useOurPhotos(urls);
  const [opened, setOpened] = useState<string | null>(null);

  return (
    <>
      <PhotoGrid columns={small ? 4 : columnsFor(photos.length)}>
        {photos.map((url, index) => (
          <Tappable
            key={index}
            aria-label={t('photos.view', { position: index + 1, total: photos.length })}
            onPress={() => setOpened(url)}
            style={StyleSheet.absoluteFill}
          >
            <RemotePhoto url={url} style={StyleSheet.absoluteFill} />
          </Tappable>
        ))}
      </PhotoGrid>
      {opened !== null && (
        <PhotoViewer urls={photos} first={opened} onClose={() => setOpened(null)} />
      )}
    </>
  );
}
