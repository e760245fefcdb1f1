import { photoKey, thumbnailOf } from '@duocmua/domain/photos';
import Picture from 'lucide-react-native/icons/image';
import { useCallback, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useSettings } from '@/config';
import { colors } from '@/theme';

import { Icon } from '../basics/Icon';

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewProps, ViewStyle } from 'react-native';

type Props = {
  /** From a document, so untrusted: it is loaded only if it is one of our photos. */
  url: string | null | undefined;
  /** The whole photo in place of its thumbnail. */
  full?: boolean;
  /** What it shows. Without one, screen readers skip it. */
  label?: string;
  icon?: LucideIcon;
  /** Shown until the photo has loaded, in place of the icon. */
  placeholder?: ReactNode;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
};

export function RemotePhoto({
  url,
  full,
  label,
  icon = Picture,
  placeholder,
  fit = 'cover',
  style,
}: Props): ReactElement {
  const { photoBaseUrl } = useSettings();
  const [loadedUrl, setLoadedUrl] = useState<string | null>();
  const markLoaded = useCallback(() => setLoadedUrl(url), [url]);
  const ours = url && photoKey(url, photoBaseUrl) ? url : null;
  const isShown = ours !== null && loadedUrl === ours;
  const access: ViewProps = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };
  return (
    <View style={[styles.frame, style]} {...access}>
      {!isShown && (placeholder ?? <Icon icon={icon} size="lg" />)}
      {ours !== null && (
        <Image
          source={{ uri: full ? ours : thumbnailOf(ours) }}
          resizeMode={fit}
          onLoad={markLoaded}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.brandPale,
  },
});
