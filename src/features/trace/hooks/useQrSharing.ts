import { labelsAddress, traceAddress } from '@duocmua/domain/trace';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useSettings } from '@/config';
import { useDevice } from '@/device';
import { useToastAction } from '@/features/shell';
import { useLanguage } from '@/i18n';

import type { Action } from '@/api';
import type { Trace } from '@duocmua/domain/trace';
import type Svg from 'react-native-svg';

type QrSharing = Record<'picture' | 'link' | 'labels', Action<[]>> & {
  address: string;
  onDrawn(drawing: Svg | null): void;
};

export function useQrSharing({ code, product }: Trace): QrSharing {
  const { t } = useTranslation();
  const language = useLanguage();
  const { share } = useDevice();
  const { publicBaseUrl } = useSettings();
  const drawn = useRef<Svg | null>(null);
  const address = traceAddress(publicBaseUrl, code);
  return {
    address,
    onDrawn(drawing) {
      drawn.current = drawing;
    },
    picture: useToastAction(async () => {
      const png = await new Promise<string>(resolve => drawn.current!.toDataURL(resolve));
      await share.file({
        name: `QR-${code}.png`,
        mimeType: 'image/png',
        // iOS may break its base64 into lines.
        content: png.replace(/\s/g, ''),
        encoding: 'base64',
      });
    }),
    link: useToastAction(() => share.text(t('trace.qr.message', { product, address }))),
    labels: useToastAction(() =>
      Linking.openURL(`${labelsAddress(publicBaseUrl, code)}?lang=${language}`),
    ),
  };
}
