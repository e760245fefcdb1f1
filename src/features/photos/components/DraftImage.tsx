import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { photoAddress } from '@/api';
import { RemotePhoto } from '@/components/ui';

import type { DraftPhoto } from '@/api';
import type { ComponentProps, ReactElement } from 'react';

type Props = Pick<
  ComponentProps<typeof RemotePhoto>,
  'label' | 'full' | 'fit' | 'style'
> & { photo: DraftPhoto };

/** Undefined while it is looked up, and null if the file has gone. */
function useKeptAddress({ id, url }: DraftPhoto): string | null | undefined {
  const [found, setFound] = useState<Record<string, string | null>>({});
  useEffect(() => {
    if (url === null) {
      photoAddress({ id, url })
        .catch(() => null)
        .then(address => setFound({ [id]: address }));
    }
  }, [id, url]);
  return found[id];
}

/** Shows a form's photo from the phone until it has been uploaded, and then from the server. */
export function DraftImage({ photo, ...look }: Props): ReactElement {
  const uri = useKeptAddress(photo);
  const kept = uri ? (
    <Image source={{ uri }} resizeMode={look.fit} style={StyleSheet.absoluteFill} />
  ) : (
    <View />
  );
  return (
    <RemotePhoto
      {...look}
      url={photo.url}
      icon={photo.url ? undefined : ImageOff}
      placeholder={uri === null || (photo.url && !uri) ? null : kept}
    />
  );
}
